import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import type { PhotoOwner } from '../../helpers/photo.helper';
import { useMealPhoto } from '../../hooks/useMealPhoto';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Row } from '../Row';

interface PhotoFrameProps {
  meal: PhotoOwner;
  /** Width divided by height. The photo is cropped about its centre; omit this to show all of it. */
  aspectRatio?: number;
  /** The frame grows, up to a limit, to show this fraction of the photo's height. */
  visibleHeightFraction?: number;
  kcalLabel?: string;
  /** Laid over the whole photo, including any part that is cropped. */
  children?: ReactNode;
}

const MIN_GROWN_ASPECT_RATIO = 1.25;

export function PhotoFrame({
  meal,
  aspectRatio = 0,
  visibleHeightFraction = 0,
  kcalLabel,
  children,
}: PhotoFrameProps): ReactElement {
  const { uri, hasError } = useMealPhoto(meal);
  const [photoAspectRatio, setPhotoAspectRatio] = useState(1);
  const grownAspectRatio = Math.max(
    photoAspectRatio / visibleHeightFraction,
    MIN_GROWN_ASPECT_RATIO,
  );
  const frameAspectRatio = Math.max(Math.min(aspectRatio, grownAspectRatio), photoAspectRatio);

  useEffect(() => {
    if (uri !== undefined) {
      Image.getSize(uri, (width, height) => setPhotoAspectRatio(width / height));
    }
  }, [uri]);

  return (
    <View style={[styles.frame, { aspectRatio: frameAspectRatio }]}>
      {uri !== undefined && (
        <View style={[styles.photo, { aspectRatio: photoAspectRatio }]}>
          <Image
            source={{ uri }}
            accessible
            aria-label="Photo of the meal"
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      )}
      {uri === undefined && !hasError && (
        <ActivityIndicator color={colors.accent} aria-label="Loading the photo" />
      )}
      {hasError && (
        <Column gap="xxs" align="center">
          <Icon name="image-off-outline" size={28} color="textSecondary" />
          <AppText variant="detail" color="textSecondary">
            The photo isn’t available right now
          </AppText>
        </Column>
      )}
      {kcalLabel !== undefined && (
        <Row gap="xxs" style={styles.badge}>
          <Icon name="fire" size={16} color="textOnFill" />
          <AppText variant="label" color="textOnFill">
            {kcalLabel}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    justifyContent: 'center',
    borderRadius: radii.photo,
    overflow: 'hidden',
    backgroundColor: colors.neutralSurface,
  },
  photo: { width: '100%' },
  badge: {
    position: 'absolute',
    left: 10,
    bottom: 10,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
});
