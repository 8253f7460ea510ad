import type { Nutrients } from '../schemas/meal.schemas';

/** Multiplies each nutrient by `factor`. An unknown nutrient stays unknown. */
export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  const scaleValue = (value: number | null): number | null =>
    value === null ? null : value * factor;
  return {
    kcal: nutrients.kcal * factor,
    proteinG: scaleValue(nutrients.proteinG),
    carbsG: scaleValue(nutrients.carbsG),
    fatG: scaleValue(nutrients.fatG),
    fiberG: scaleValue(nutrients.fiberG),
    sugarG: scaleValue(nutrients.sugarG),
    sodiumMg: scaleValue(nutrients.sodiumMg),
  };
}
