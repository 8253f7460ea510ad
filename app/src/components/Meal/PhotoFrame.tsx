import { clampNumber } from '@katori/core/numbers/clampNumber';
import type { NumberRange } from '@katori/core/schemas/limits';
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
  /** Width divided by height. Omit this to show the whole photo. */
  aspectRatio?: number;
  /** The crop is centred on this part of the photo's height, and grows up to a limit to show it. */
  visibleRange?: NumberRange;
  kcalLabel?: string;
  /** Laid over the whole photo, including any part that is cropped. */
  children?: ReactNode;
}

const MIN_GROWN_ASPECT_RATIO = 1.25;

/** `heightRatio` is the height of the photo divided by that of the frame. */
function getPhotoTop({ min, max }: NumberRange, heightRatio: number): `${number}%` {
  const centre = ((min + max) / 2) * heightRatio;
  return `${-100 * clampNumber(centre - 0.5, 0, heightRatio - 1)}%`;
}

export function PhotoFrame({
  meal,
  aspectRatio = 0,
  visibleRange = { min: 0.5, max: 0.5 },
  kcalLabel,
  children,
}: PhotoFrameProps): ReactElement {
  const { uri, hasError } = useMealPhoto(meal);
  const [photoAspectRatio, setPhotoAspectRatio] = useState(1);
  const grownAspectRatio = Math.max(
    photoAspectRatio / (visibleRange.max - visibleRange.min),
    MIN_GROWN_ASPECT_RATIO,
  );
  const frameAspectRatio = Math.max(Math.min(aspectRatio, grownAspectRatio), photoAspectRatio);
  const top = getPhotoTop(visibleRange, frameAspectRatio / photoAspectRatio);

  useEffect(() => {
    if (uri !== undefined) {
      Image.getSize(uri, (width, height) => setPhotoAspectRatio(width / height));
    }
  }, [uri]);

  return (
    <View style={[styles.frame, { aspectRatio: frameAspectRatio }]}>
      {uri !== undefined && (
        <View style={[styles.photo, { top, aspectRatio: photoAspectRatio }]}>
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
        <ActivityIndicator color={colors.accent} accessibilityLabel="Loading the photo" />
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
  photo: { position: 'absolute', width: '100%' },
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
