import type { Nutrients } from '@katori/core/schemas/meal.schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radii } from '../../constants/layout';
import { MACROS } from '../../constants/nutrients';
import { formatNutrientTotal, NO_BREAK_SPACE } from '../../helpers/meal.helper';
import { AppText } from '../AppText';
import { Row } from '../Row';

export function MacroTotals({ items }: { items: Nutrients[] }): ReactElement {
  return (
    <Row gap="xxs" justify="space-between">
      {MACROS.map(({ key, label, color }) => (
        <Row key={key} gap="xxs" style={styles.macro}>
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <AppText variant="caption">
            {label}{' '}
            <AppText variant="caption" weight="bold">
              {formatNutrientTotal(items, key).replace(' ', NO_BREAK_SPACE)}
            </AppText>
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  macro: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
