import { documentPicker } from '../../app/src/device/documentPicker';
import { photoFiles } from '../../app/src/device/photoFiles';
import { shareSheet } from '../../app/src/device/shareSheet';
import { readStoredFile, storedFiles } from './support/fakeFileSystem';
import { nativeModules } from './support/nativeModules';

const CONTENTS = '{"name":"दाल"}';

describe('share sheet', () => {
  const { open } = nativeModules.RNShare;
  const file = { fileName: 'diary.json', mimeType: 'application/json', contents: CONTENTS };

  test('shares a UTF-8 file from the caches directory', async () => {
    await shareSheet.shareFile(file);
    const [{ url, urls }] = open.mock.lastCall;
    const uri = url ?? urls[0];
    expect(uri).toMatch(/^file:\/\/\/caches\/.*diary\.json$/);
    expect(readStoredFile({ uri })).toBe(CONTENTS);
  });

  test('resolves on cancellation', async () => {
    open.mockResolvedValueOnce({ success: false });
    await expect(shareSheet.shareFile(file)).resolves.toBeUndefined();
  });

  test('leaves no file once the cache is cleared at sign-out', async () => {
    await shareSheet.shareFile(file);
    await photoFiles.clearCache();
    expect(storedFiles.size).toBe(0);
  });
});

describe('document picker', () => {
  const { pick, keepLocalCopy } = nativeModules.RNDocumentPicker;

  async function readPickedDocument() {
    return (await documentPicker.pickDocument())!.readText();
  }

  beforeEach(() => {
    pick.mockResolvedValue([
      { uri: 'content://a/1', name: 'a.json', size: 20, type: 'text/plain' },
    ]);
    keepLocalCopy.mockImplementation(async () => {
      storedFiles.set('/caches/copy', CONTENTS);
      return [{ status: 'success', localUri: 'file:///caches/copy' }];
    });
  });

  test('reports the name and size before it copies anything', async () => {
    expect(await documentPicker.pickDocument()).toMatchObject({
      fileName: 'a.json',
      byteCount: 20,
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('reads the document as UTF-8', async () => {
    expect(await readPickedDocument()).toBe(CONTENTS);
  });

  test('deletes its copy', async () => {
    await readPickedDocument();
    expect(storedFiles.size).toBe(0);
  });

  test('rejects when the copy fails, which the library reports as success', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);
    await expect(readPickedDocument()).rejects.toThrow('No space left');
  });

  test('returns undefined on cancellation', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await documentPicker.pickDocument()).toBeUndefined();
  });
});
