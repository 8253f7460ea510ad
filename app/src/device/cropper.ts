import { Image, Platform } from 'react-native';
import { clean as deleteCropperFiles, openCropper } from 'react-native-image-crop-picker';
import { colors } from '../constants/colors';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PIXELS } from '../constants/photo';
import { getUploadSize } from '../helpers/photoSize.helper';
import type { Cropper, LocalFile } from '../types/device.types';
import { createJpegFile, files } from './files';
import { hasErrorCode } from './nativeError';

/**
 * `width` and `height` differ by platform. iOS fits the crop inside them, defaults them to 200,
 * and opens with their aspect ratio. Android stretches the crop to exactly that size, so it gets
 * only the upper bounds.
 */
async function getSizeOptions(photo: LocalFile) {
  if (Platform.OS === 'ios') {
    return getUploadSize(await Image.getSize(photo.uri));
  }
  return {
    compressImageMaxWidth: PHOTO_LONG_EDGE_PIXELS,
    compressImageMaxHeight: PHOTO_LONG_EDGE_PIXELS,
  };
}

export const cropper: Cropper = {
  async cropPhoto(photo) {
    try {
      const image = await openCropper({
        path: photo.uri,
        mediaType: 'photo',
        ...(await getSizeOptions(photo)),
        freeStyleCropEnabled: true,
        forceJpg: true,
        compressImageQuality: PHOTO_JPEG_QUALITY,
        cropperToolbarTitle: 'Frame your meal',
        cropperChooseText: 'Use photo',
        cropperChooseColor: colors.brand,
        cropperActiveWidgetColor: colors.brand,
      });
      if (Platform.OS === 'android') {
        // Deletes the full-size intermediate crop. On iOS this would delete the result.
        await deleteCropperFiles();
      }
      return createJpegFile(image.path);
    } catch (error) {
      if (hasErrorCode(error, 'E_PICKER_CANCELLED')) {
        return undefined;
      }
      throw error;
    } finally {
      await files.deleteFile(photo);
    }
  },
};
