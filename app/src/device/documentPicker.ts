import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { readFile } from 'react-native-fs';
import type { DocumentPicker } from '../types/device.types';
import { deletePath } from './files';
import { hasErrorCode } from './nativeError';

/** Reads through a copy: `uri` is percent-encoded on iOS and a `content://` URI on Android. */
async function readDocument(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  try {
    return await readFile(copy.localUri, 'utf8');
  } finally {
    await deletePath(copy.localUri);
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: Android providers often label JSON files `application/octet-stream`.
      const [{ uri, name, size }] = await pick();
      return { fileName: name ?? '', byteCount: size ?? 0, readText: () => readDocument(uri) };
    } catch (error) {
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
        return undefined;
      }
      throw error;
    }
  },
};
