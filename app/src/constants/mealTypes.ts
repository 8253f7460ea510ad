import type { MealType } from '@katori/core/schemas/common.schemas';
import type { IconName } from '../components/Icon';

export const MEAL_TYPES: Record<MealType, { label: string; icon: IconName }> = {
  breakfast: { label: 'Breakfast', icon: 'coffee' },
  lunch: { label: 'Lunch', icon: 'silverware-fork-knife' },
  snack: { label: 'Snack', icon: 'food-apple' },
  dinner: { label: 'Dinner', icon: 'weather-night' },
};
