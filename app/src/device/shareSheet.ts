import { mkdir, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { ShareSheet } from '../types/device.types';
import { ACCOUNT_CACHE_DIRECTORY, getFileUri } from './files';

export const shareSheet: ShareSheet = {
  async shareFile({ fileName, mimeType, contents }) {
    // Android shares only from the cache directory. The file is not deleted here, because the
    // receiving app may read it after `Share.open` resolves.
    const path = `${ACCOUNT_CACHE_DIRECTORY}/${fileName}`;
    await mkdir(ACCOUNT_CACHE_DIRECTORY);
    await writeFile(path, contents, 'utf8');
    await Share.open({ url: getFileUri(path), type: mimeType, failOnCancel: false });
  },
};
