import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { Gallery } from '../types/device.types';

/** iOS reports the photo while its picker is still closing, when the cropper cannot open yet. */
const IOS_DISMISSAL_DURATION_MS = 700;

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
    if (Platform.OS === 'ios') {
      await new Promise<void>(resolve => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
    }
    return { uri: asset.uri, mimeType: asset.type ?? 'image/jpeg' };
  },
};
