import type { Meal } from '@katori/core/schemas/meal.schemas';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radii } from '../../constants/layout';
import type { PhotoOwner } from '../../helpers/photo.helper';
import { useMealPhoto } from '../../hooks/useMealPhoto';
import { Icon } from '../Icon';

function ThumbnailPhoto({ meal }: { meal: PhotoOwner }): ReactElement | null {
  const { uri } = useMealPhoto(meal);
  if (uri === undefined) {
    return null;
  }
  return (
    <Image
      source={{ uri }}
      resizeMethod="resize"
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  );
}

export function MealThumbnail({ meal }: { meal: PhotoOwner & Pick<Meal, 'source'> }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Icon name="bowl-mix-outline" size={24} />
      {meal.source === 'photo' && <ThumbnailPhoto key={meal.id} meal={meal} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.primarySurface,
  },
});
