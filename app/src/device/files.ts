import { CachesDirectoryPath, exists, unlink } from 'react-native-fs';
import type { Files, LocalFile } from '../types/device.types';

/** Holds downloaded photos, recordings and shared exports. It is deleted on sign-out. */
export const ACCOUNT_CACHE_DIRECTORY = `${CachesDirectoryPath}/account`;

/** Native libraries return plain paths on one platform and `file://` URIs on the other. */
export function getFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith('file://') ? pathOrUri : `file://${pathOrUri}`;
}

export function createJpegFile(pathOrUri: string): LocalFile {
  return { uri: getFileUri(pathOrUri), mimeType: 'image/jpeg' };
}

/** Deletes a file or a directory tree. A missing `path` is not an error. */
export async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // The error code of a missing file differs by platform.
    if (await exists(path)) {
      throw error;
    }
  }
}

export const files: Files = {
  async appendToFormData(formData, fieldName, file) {
    // React Native streams the part from `uri`. Android rejects a part without `type`.
    formData.append(fieldName, { uri: file.uri, type: file.mimeType, name: fieldName });
  },
  deleteFile: file => deletePath(file.uri),
};
