import { type MealType, mealTypeSchema } from '@katori/core/schemas/common.schemas';
import type { ReactElement } from 'react';
import { MEAL_TYPES } from '../../constants/mealTypes';
import { ChipGroup } from './ChipGroup';

interface MealTypeChipsProps {
  value: MealType;
  onChange: (type: MealType) => void;
}

const OPTIONS = mealTypeSchema.options.map(value => ({ value, label: MEAL_TYPES[value].label }));

export function MealTypeChips({ value, onChange }: MealTypeChipsProps): ReactElement {
  return (
    <ChipGroup label="Meal type" options={OPTIONS} selectedValue={value} onChange={onChange} />
  );
}
