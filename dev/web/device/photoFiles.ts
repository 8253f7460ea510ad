import type { LocalFile, PhotoFiles } from '../../../app/src/types/device.types';
import { createLocalFile, files, readBlob } from './files';

const QUEUE_CACHE_NAME = 'queuedPhotos';
const SERVER_CACHE_NAME = 'serverPhotos';

async function savePhoto(cacheName: string, key: string, photo: Blob): Promise<LocalFile> {
  await (await caches.open(cacheName)).put(`/${key}`, new Response(photo));
  return createLocalFile(photo);
}

async function findPhoto(cacheName: string, key: string): Promise<LocalFile | undefined> {
  const response = await caches.match(`/${key}`, { cacheName });
  return response && createLocalFile(await response.blob());
}

/** Keeps photos in Cache Storage, which survives a page reload. */
export const photoFiles: PhotoFiles = {
  async saveQueuedPhoto(photoId, photo) {
    const queuedPhoto = await savePhoto(QUEUE_CACHE_NAME, photoId, await readBlob(photo));
    await files.deleteFile(photo);
    return queuedPhoto;
  },
  findQueuedPhoto: photoId => findPhoto(QUEUE_CACHE_NAME, photoId),
  async deleteQueuedPhoto(photoId) {
    await (await caches.open(QUEUE_CACHE_NAME)).delete(`/${photoId}`);
  },
  async cacheQueuedPhoto(photoId, photoKey) {
    const photo = await findPhoto(QUEUE_CACHE_NAME, photoId);
    if (photo) {
      await savePhoto(SERVER_CACHE_NAME, photoKey, await readBlob(photo));
      await photoFiles.deleteQueuedPhoto(photoId);
    }
  },
  async loadServerPhoto({ photoKey, url, token }) {
    const cachedPhoto = await findPhoto(SERVER_CACHE_NAME, photoKey);
    if (cachedPhoto) {
      return cachedPhoto;
    }
    const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
    if (response.status !== 200) {
      throw new Error(`Download of photo ${photoKey} failed with status ${response.status}.`);
    }
    return savePhoto(SERVER_CACHE_NAME, photoKey, await response.blob());
  },
  async clearCache() {
    await caches.delete(SERVER_CACHE_NAME);
  },
};
