import { DocumentDirectoryPath, downloadFile, exists, mkdir, moveFile } from 'react-native-fs';
import type { LocalFile, PhotoDownload, PhotoFiles } from '../types/device.types';
import { ACCOUNT_CACHE_DIRECTORY, createJpegFile, deletePath } from './files';

// The system may empty the caches directory at any time, so queued photos are documents.
const QUEUE_DIRECTORY = `${DocumentDirectoryPath}/queuedPhotos`;

const activeDownloads = new Map<string, Promise<LocalFile>>();

function getPhotoPath(directory: string, name: string): string {
  return `${directory}/${name.replace(/[^\w-]/g, '_')}.jpg`;
}

async function findPhoto(directory: string, name: string): Promise<LocalFile | undefined> {
  const path = getPhotoPath(directory, name);
  return (await exists(path)) ? createJpegFile(path) : undefined;
}

async function movePhoto(sourcePath: string, directory: string, name: string): Promise<LocalFile> {
  const path = getPhotoPath(directory, name);
  await mkdir(directory);
  // On iOS, `moveFile` fails if the destination exists.
  await deletePath(path);
  await moveFile(sourcePath, path);
  return createJpegFile(path);
}

async function downloadPhoto({ photoKey, url, token }: PhotoDownload): Promise<LocalFile> {
  // Android writes to the destination as bytes arrive, so a failure would leave half a photo.
  const partialPath = `${getPhotoPath(ACCOUNT_CACHE_DIRECTORY, photoKey)}.partial`;
  await mkdir(ACCOUNT_CACHE_DIRECTORY);
  const statusCode = await new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: partialPath,
      headers: { Authorization: `Bearer ${token}` },
      // On iOS, an interrupted download calls `resumable` and never settles its promise.
      resumable: () => reject(new Error(`Download of photo ${photoKey} was interrupted.`)),
    }).promise.then(result => resolve(result.statusCode), reject);
  });
  if (statusCode !== 200) {
    throw new Error(`Download of photo ${photoKey} failed with status ${statusCode}.`);
  }
  return movePhoto(partialPath, ACCOUNT_CACHE_DIRECTORY, photoKey);
}

/** Concurrent calls for one `photoKey` share a download. */
function downloadPhotoOnce(download: PhotoDownload): Promise<LocalFile> {
  const { photoKey } = download;
  const activeDownload =
    activeDownloads.get(photoKey) ??
    downloadPhoto(download).finally(() => activeDownloads.delete(photoKey));
  activeDownloads.set(photoKey, activeDownload);
  return activeDownload;
}

export const photoFiles: PhotoFiles = {
  saveQueuedPhoto: (photoId, photo) => movePhoto(photo.uri, QUEUE_DIRECTORY, photoId),
  findQueuedPhoto: photoId => findPhoto(QUEUE_DIRECTORY, photoId),
  deleteQueuedPhoto: photoId => deletePath(getPhotoPath(QUEUE_DIRECTORY, photoId)),
  async cacheQueuedPhoto(photoId, photoKey) {
    const photo = await findPhoto(QUEUE_DIRECTORY, photoId);
    if (photo) {
      await movePhoto(photo.uri, ACCOUNT_CACHE_DIRECTORY, photoKey);
    }
  },
  async loadServerPhoto(download) {
    const cachedPhoto = await findPhoto(ACCOUNT_CACHE_DIRECTORY, download.photoKey);
    return cachedPhoto ?? downloadPhotoOnce(download);
  },
  clearCache: () => deletePath(ACCOUNT_CACHE_DIRECTORY),
};
