import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { writeFileAtomically } from '../writeFileAtomically';
import type { PhotoStore } from './photoStore.types';

/** Only a UUID becomes a path segment. */
const pathSegmentSchema = z.uuid().toLowerCase();

/** Stores photos as `<rootDirectory>/<accountId>/<photoKey>.jpg`. Replicas may share the directory. */
export class FilePhotoStore implements PhotoStore {
  constructor(private readonly rootDirectory: string) {}

  async writePhoto(accountId: string, photoKey: string, jpeg: Buffer): Promise<void> {
    await mkdir(this.getAccountDirectory(accountId), { recursive: true, mode: 0o700 });
    await writeFileAtomically(this.getPhotoPath(accountId, photoKey), jpeg);
  }

  async readPhoto(accountId: string, photoKey: string): Promise<Buffer | undefined> {
    try {
      return await readFile(this.getPhotoPath(accountId, photoKey));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
        return undefined;
      }
      throw error;
    }
  }

  async deletePhoto(accountId: string, photoKey: string): Promise<void> {
    await rm(this.getPhotoPath(accountId, photoKey), { force: true });
  }

  async deleteAccountPhotos(accountId: string): Promise<void> {
    await rm(this.getAccountDirectory(accountId), { recursive: true, force: true });
  }

  private getAccountDirectory(accountId: string): string {
    return path.join(this.rootDirectory, pathSegmentSchema.parse(accountId));
  }

  private getPhotoPath(accountId: string, photoKey: string): string {
    return path.join(
      this.getAccountDirectory(accountId),
      `${pathSegmentSchema.parse(photoKey)}.jpg`,
    );
  }
}
