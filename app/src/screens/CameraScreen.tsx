import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { Row } from '../components/Row';
import { Touchable } from '../components/Touchable';
import { colors } from '../constants/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../constants/layout';
import { type PhotoSource, usePhotoDrafts } from '../hooks/usePhotoDrafts';
import { useServices } from '../hooks/useServices';
import type { MainScreenProps } from '../navigation/navigation.types';
import type { ViewfinderHandle } from '../types/device.types';

export function CameraScreen({ navigation, route }: MainScreenProps<'Camera'>): ReactElement {
  const { camera, gallery } = useServices().device;
  const isFocused = useIsFocused();
  const { isQueueing, queuePhoto } = usePhotoDrafts();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const handleCameraError = useCallback(() => setHasCameraFailed(true), []);

  async function submitPhoto(getPhoto: PhotoSource): Promise<void> {
    if ((await queuePhoto(getPhoto, route.params)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <SafeAreaView style={styles.page}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Row style={styles.header}>
        <IconButton
          icon="close"
          label="Close camera"
          color="textOnDark"
          onPress={() => navigation.goBack()}
        />
        <AppText role="heading" variant="rowTitle" color="textOnDark" align="center" fill>
          Fit the whole plate in the frame
        </AppText>
        <View style={styles.spacer} />
      </Row>
      <View style={styles.viewfinder}>
        {hasCameraFailed ? (
          <View style={styles.failure}>
            <Notice
              tone="error"
              message="The camera didn’t start. Choose a photo from your gallery, or try again."
              action={{ label: 'Try again', onPress: () => setHasCameraFailed(false) }}
            />
          </View>
        ) : (
          <camera.Viewfinder ref={viewfinderRef} isActive={isFocused} onError={handleCameraError} />
        )}
      </View>
      <Row justify="space-around" style={styles.controls}>
        <IconButton
          icon="image-outline"
          label="Choose from gallery"
          color="textOnDark"
          disabled={isQueueing}
          onPress={() => submitPhoto(gallery.pickPhoto)}
          style={styles.galleryButton}
        />
        <Touchable
          aria-label="Take photo"
          disabled={isQueueing || hasCameraFailed}
          onPress={() => submitPhoto(async () => viewfinderRef.current?.capturePhoto())}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
        <View style={styles.spacer} />
      </Row>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.darkTrack },
  header: { padding: spacing.sm },
  spacer: { width: MIN_TOUCH_SIZE },
  viewfinder: { flex: 1, justifyContent: 'center', borderRadius: radii.photo, overflow: 'hidden' },
  failure: { padding: spacing.lg },
  controls: { paddingVertical: spacing.xl },
  galleryButton: { backgroundColor: colors.darkTile },
  shutterRing: {
    padding: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.brand,
  },
  shutter: { width: 60, height: 60, borderRadius: radii.pill, backgroundColor: colors.card },
});
