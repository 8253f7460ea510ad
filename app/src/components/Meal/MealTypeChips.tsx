import { type MealType, mealTypeSchema } from '@katori/core/schemas/common.schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { MEAL_TYPES } from '../../constants/mealTypes';
import { Chip } from '../Chip';
import { Row } from '../Row';

interface MealTypeChipsProps {
  value: MealType;
  onChange: (type: MealType) => void;
}

export function MealTypeChips({ value, onChange }: MealTypeChipsProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Meal type" gap="xs" wrap>
      {mealTypeSchema.options.map(type => (
        <Chip
          key={type}
          label={MEAL_TYPES[type].label}
          isSelected={type === value}
          onPress={() => onChange(type)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
