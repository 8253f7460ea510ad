import { launchImageLibrary } from 'react-native-image-picker';
import type { Gallery } from '../types/device.types';

export const gallery: Gallery = {
  async pickPhoto() {
    const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
    if (response.didCancel) {
      return undefined;
    }
    // The promise also resolves on failure, with `errorCode` in place of `assets`.
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      throw new Error(`launchImageLibrary failed: ${response.errorMessage ?? response.errorCode}`);
    }
    return { uri: asset.uri, mimeType: asset.type ?? 'image/jpeg' };
  },
};
