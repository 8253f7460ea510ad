import type { NutrientTotals } from '../schemas/diary.schemas';
import type { Nutrients } from '../schemas/meal.schemas';

type TrackedNutrients = Pick<Nutrients, keyof NutrientTotals>;

/** Sums the tracked nutrients without rounding. An unknown value adds nothing. */
export function sumNutrients(items: readonly TrackedNutrients[]): NutrientTotals {
  const totals = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0, fiberG: 0 };
  for (const item of items) {
    totals.kcal += item.kcal;
    totals.proteinG += item.proteinG ?? 0;
    totals.carbsG += item.carbsG ?? 0;
    totals.fatG += item.fatG ?? 0;
    totals.fiberG += item.fiberG ?? 0;
  }
  return totals;
}

export function sumMeals(meals: readonly { items: readonly TrackedNutrients[] }[]): NutrientTotals {
  return sumNutrients(meals.flatMap(meal => meal.items));
}

/** Returns the mean of each nutrient, or `undefined` when `days` is empty. */
export function averageNutrients(days: readonly NutrientTotals[]): NutrientTotals | undefined {
  if (days.length === 0) {
    return undefined;
  }
  const totals = sumNutrients(days);
  return {
    kcal: totals.kcal / days.length,
    proteinG: totals.proteinG / days.length,
    carbsG: totals.carbsG / days.length,
    fatG: totals.fatG / days.length,
    fiberG: totals.fiberG / days.length,
  };
}
