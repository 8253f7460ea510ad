/** Storage for JPEG files. A `photoKey` is unique within one account only. */
export interface PhotoStore {
  /** Replaces any photo with the same key. Resolves once the data is durable. */
  writePhoto(accountId: string, photoKey: string, jpeg: Buffer): Promise<void>;
  readPhoto(accountId: string, photoKey: string): Promise<Buffer | undefined>;
  deletePhoto(accountId: string, photoKey: string): Promise<void>;
  deleteAccountPhotos(accountId: string): Promise<void>;
}
