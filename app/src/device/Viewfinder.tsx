import { type ReactElement, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { ViewfinderProps } from '../types/device.types';
import { createJpegFile } from './files';

export function Viewfinder({ ref, isActive, onError }: ViewfinderProps): ReactElement {
  const photoOutput = usePhotoOutput({
    // iOS defaults to HEIC.
    containerFormat: 'jpeg',
    // Twice the uploaded size leaves room to crop, and is quicker than the sensor's full size.
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return createJpegFile(filePath);
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      device="back"
      outputs={[photoOutput]}
      // The accelerometer gives an arbitrary orientation while the phone is flat above a plate.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      isActive={isActive}
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}
