import { DeviceEventEmitter } from 'react-native';
import FormData from 'react-native/Libraries/Network/FormData';
import { files } from '../../app/src/device/files';
import { photoFiles } from '../../app/src/device/photoFiles';
import { fakeFileSystem, readStoredFile, storedFiles } from './support/fakeFileSystem';

const DOWNLOAD = { photoKey: 'key-1', url: 'https://katori.test/photos/key-1', token: 'secret' };

function queuePhoto(contents = 'photo') {
  storedFiles.set('/tmp/crop.jpg', contents);
  return photoFiles.saveQueuedPhoto('meal-1', {
    uri: 'file:///tmp/crop.jpg',
    mimeType: 'image/jpeg',
  });
}

describe('queued photos', () => {
  test('move from the temporary directory to the documents directory', async () => {
    await queuePhoto();
    expect([...storedFiles.keys()]).toEqual(['/documents/queuedPhotos/meal-1.jpg']);
  });

  test('are replaced by a later photo with the same id', async () => {
    await queuePhoto('first');
    await queuePhoto('second');
    expect(readStoredFile(await photoFiles.findQueuedPhoto('meal-1'))).toBe('second');
  });

  test('can be deleted twice', async () => {
    await queuePhoto();
    await photoFiles.deleteQueuedPhoto('meal-1');
    await photoFiles.deleteQueuedPhoto('meal-1');
    expect(await photoFiles.findQueuedPhoto('meal-1')).toBeUndefined();
  });

  test('need no download after they are cached', async () => {
    await queuePhoto();
    await photoFiles.cacheQueuedPhoto('meal-1', DOWNLOAD.photoKey);
    expect(readStoredFile(await photoFiles.loadServerPhoto(DOWNLOAD))).toBe('photo');
  });

  test('are the only files left after the cache is cleared', async () => {
    await queuePhoto();
    await photoFiles.loadServerPhoto(DOWNLOAD);
    await photoFiles.clearCache();
    expect([...storedFiles.values()]).toEqual(['photo']);
  });
});

describe('server photos', () => {
  test('are requested with the bearer token', async () => {
    await photoFiles.loadServerPhoto(DOWNLOAD);
    expect(fakeFileSystem.downloadFile.mock.lastCall[0]).toMatchObject({
      fromUrl: DOWNLOAD.url,
      headers: { Authorization: 'Bearer secret' },
    });
  });

  test('are downloaded once for concurrent and later requests', async () => {
    await Promise.all([photoFiles.loadServerPhoto(DOWNLOAD), photoFiles.loadServerPhoto(DOWNLOAD)]);
    await photoFiles.loadServerPhoto(DOWNLOAD);
    expect(fakeFileSystem.downloadFile).toHaveBeenCalledTimes(1);
  });

  test('reject on an error status, which the library reports as success', async () => {
    fakeFileSystem.downloadFile.mockResolvedValueOnce({ statusCode: 404 });
    await expect(photoFiles.loadServerPhoto(DOWNLOAD)).rejects.toThrow('status 404');
  });

  test('reject when the library waits for an interrupted download to be resumed', async () => {
    fakeFileSystem.downloadFile.mockImplementationOnce(({ jobId }) => {
      DeviceEventEmitter.emit('DownloadResumable', { jobId });
      return new Promise(() => {});
    });
    await expect(photoFiles.loadServerPhoto(DOWNLOAD)).rejects.toThrow('interrupted');
  });

  test('are downloaded again after a partial download', async () => {
    fakeFileSystem.downloadFile.mockImplementationOnce(async ({ toFile }) => {
      storedFiles.set(toFile, 'downl');
      throw new Error('Connection reset');
    });
    await expect(photoFiles.loadServerPhoto(DOWNLOAD)).rejects.toThrow('Connection reset');
    expect(readStoredFile(await photoFiles.loadServerPhoto(DOWNLOAD))).toBe('downloaded photo');
  });
});

test('a local file becomes a multipart part with a file name and content type', async () => {
  const formData = new FormData();
  await files.appendToFormData(formData, 'photo', { uri: 'file:///a.jpg', mimeType: 'image/jpeg' });
  expect(formData.getParts()).toMatchObject([
    {
      uri: 'file:///a.jpg',
      headers: {
        'content-disposition': 'form-data; name="photo"; filename="photo"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});
