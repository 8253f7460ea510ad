import { CONFIDENCE_THRESHOLD } from '@katori/core/schemas/meal.schemas';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '../../constants/colors';
import { radii } from '../../constants/layout';
import { AppText } from '../AppText';

export const MARKER_SIZE = 24;

interface ItemMarkerProps {
  number: number;
  confidence: number;
  style?: StyleProp<ViewStyle>;
}

/** The number that links an item to its region of the photo. */
export function ItemMarker({ number, confidence, style }: ItemMarkerProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.marker, confidence < CONFIDENCE_THRESHOLD && styles.flagged, style]}
    >
      <AppText variant="caption" weight="bold" color="textOnFill" allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.darkCard,
    pointerEvents: 'none',
  },
  flagged: { backgroundColor: colors.warning },
});
