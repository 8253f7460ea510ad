import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Platform } from 'react-native';
import { usePhotoOutput } from 'react-native-vision-camera';
import { cropper } from '../../app/src/device/cropper';
import { gallery } from '../../app/src/device/gallery';
import { Viewfinder } from '../../app/src/device/Viewfinder';
import { storedFiles } from './support/fakeFileSystem';
import { nativeModules } from './support/nativeModules';
import { describePlatform } from './support/platform';

describe('Viewfinder', () => {
  function renderViewfinder() {
    const ref = createRef();
    render(<Viewfinder ref={ref} isActive onError={jest.fn()} />);
    return ref.current;
  }

  test('returns a URI for the plain path of a capture', async () => {
    expect((await renderViewfinder().capturePhoto()).uri).toBe('file:///tmp/capture.jpg');
  });

  test('captures JPEG rather than the native format', () => {
    renderViewfinder();
    expect(usePhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
  });
});

describe('gallery', () => {
  function pickPhoto(response) {
    nativeModules.ImagePicker.launchImageLibrary.mockImplementation((_options, callback) =>
      callback(response),
    );
    return gallery.pickPhoto();
  }

  test('returns the chosen photo', async () => {
    const photo = await pickPhoto({ assets: [{ uri: 'file:///tmp/a.png', type: 'image/png' }] });
    expect(photo).toEqual({ uri: 'file:///tmp/a.png', mimeType: 'image/png' });
  });

  describePlatform('ios', () => {
    afterEach(() => jest.useRealTimers());

    test('withholds the photo while the picker is closing', async () => {
      jest.useFakeTimers();
      const onPicked = jest.fn();
      void pickPhoto({ assets: [{ uri: 'file:///tmp/a.png' }] }).then(onPicked);
      await jest.advanceTimersByTimeAsync(500);
      expect(onPicked).not.toHaveBeenCalled();
    });
  });

  test('returns undefined on cancellation', async () => {
    expect(await pickPhoto({ didCancel: true })).toBeUndefined();
  });

  test('rejects when the response holds an error code', async () => {
    await expect(pickPhoto({ errorCode: 'others' })).rejects.toThrow('others');
  });
});

describe('cropper', () => {
  const { clean, openCropper } = nativeModules.RNCImageCropPicker;
  const photo = { uri: 'file:///tmp/capture.jpg', mimeType: 'image/jpeg' };

  beforeEach(() => {
    storedFiles.set('/tmp/capture.jpg', 'photo');
    jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 3000, height: 4000 });
    openCropper.mockResolvedValue({
      path: Platform.select({ ios: '/tmp/crop.jpg', android: 'file:///tmp/crop.jpg' }),
    });
  });

  test('returns the crop as a JPEG URI', async () => {
    expect(await cropper.cropPhoto(photo)).toEqual({
      uri: 'file:///tmp/crop.jpg',
      mimeType: 'image/jpeg',
    });
  });

  test('deletes the uncropped photo', async () => {
    await cropper.cropPhoto(photo);
    expect(storedFiles.has('/tmp/capture.jpg')).toBe(false);
  });

  test('returns undefined on cancellation', async () => {
    openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });
    expect(await cropper.cropPhoto(photo)).toBeUndefined();
  });

  test('rejects on any other error', async () => {
    openCropper.mockRejectedValue({ code: 'E_NO_IMAGE_DATA_FOUND' });
    await expect(cropper.cropPhoto(photo)).rejects.toEqual({ code: 'E_NO_IMAGE_DATA_FOUND' });
  });

  test('empties the library directory only where the result is stored elsewhere', async () => {
    await cropper.cropPhoto(photo);
    expect(clean).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
  });

  describePlatform('ios', () => {
    test('opens on the whole photo and fits it into 1280 px', async () => {
      await cropper.cropPhoto(photo);
      expect(openCropper.mock.lastCall[0]).toMatchObject({ width: 960, height: 1280 });
    });
  });

  describePlatform('android', () => {
    test('bounds the size without the exact size that stretches a free crop', async () => {
      await cropper.cropPhoto(photo);
      const [options] = openCropper.mock.lastCall;
      expect(options).toMatchObject({ compressImageMaxWidth: 1280, compressImageMaxHeight: 1280 });
      expect(options).not.toHaveProperty('width');
    });
  });
});
