import { type ReactElement, useImperativeHandle } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PHOTO_JPEG_QUALITY } from '../../../app/src/constants/photo';
import { getUploadSize } from '../../../app/src/helpers/photoSize.helper';
import type {
  Camera,
  Cropper,
  Gallery,
  ViewfinderProps,
} from '../../../app/src/types/device.types';
import { chooseFile, createLocalFile, files, readBlob } from './files';
import { createFakePermission } from './permissions';

export const gallery: Gallery = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    return file && createLocalFile(file);
  },
};

/** Keeps the whole image, resized as on a phone. */
export const cropper: Cropper = {
  async cropPhoto(photo) {
    const image = await createImageBitmap(await readBlob(photo));
    await files.deleteFile(photo);
    const { width, height } = getUploadSize(image);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) {
      throw new Error('OffscreenCanvas has no 2d context.');
    }
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    return createLocalFile(
      await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY }),
    );
  },
};

function FakeViewfinder({ ref }: ViewfinderProps): ReactElement {
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const photo = await gallery.pickPhoto();
      if (!photo) {
        throw new Error('The file chooser was cancelled.');
      }
      return photo;
    },
  }));
  return (
    <View style={[StyleSheet.absoluteFill, styles.viewfinder]}>
      <Text style={styles.hint}>Preview camera: the shutter asks for an image file.</Text>
    </View>
  );
}

export const camera: Camera = { ...createFakePermission('camera'), Viewfinder: FakeViewfinder };

const styles = StyleSheet.create({
  viewfinder: { justifyContent: 'center', padding: 32, backgroundColor: '#334155' },
  hint: { color: '#FFFFFF', textAlign: 'center' },
});
