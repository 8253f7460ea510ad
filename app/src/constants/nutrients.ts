import type { NutrientTotals } from '@katori/core/schemas/diary.schemas';
import type { ColorName } from './colors';

interface Macro {
  key: Exclude<keyof NutrientTotals, 'kcal'>;
  label: string;
  color: ColorName;
}

export const MACROS: readonly Macro[] = [
  { key: 'proteinG', label: 'Protein', color: 'protein' },
  { key: 'carbsG', label: 'Carbs', color: 'carbs' },
  { key: 'fatG', label: 'Fat', color: 'fat' },
  { key: 'fiberG', label: 'Fiber', color: 'fiber' },
];
