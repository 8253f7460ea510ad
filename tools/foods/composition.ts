import type { FoodContent } from '@katori/core/foods/food.types';
import type { Nutrients } from '@katori/core/schemas/meal.schemas';
import type { FoodDefinition } from './foodDefinition.schemas';
import type { UsdaRow } from './usdaTable';

/** What 100 g of a food consists of. */
export interface Composition {
  nutrients: Nutrients;
  dryMatterG: number;
  alcoholG: number;
  cookingFat: { grams: number; kcal: number; fatG: number };
  contents: Set<FoodContent>;
}

export interface Ingredient {
  name: string;
  /** Negative for a part that is removed, such as whey from paneer. */
  grams: number;
  composition: Composition;
}

/** A nutrient is unknown when ingredients without a value exceed this share of the dry matter. */
const MAX_UNKNOWN_DRY_MATTER_FRACTION = 0.05;
const TRACE_CARBS_G = 0.1;

export function createUsdaComposition(
  definition: FoodDefinition,
  row: UsdaRow,
  fallbackRow?: UsdaRow,
): Composition {
  const { kcal, proteinG, carbsG, fatG } = row.per100g;
  const dryMatterG = 100 - row.waterG;
  // The abbreviated SR28 file has no alcohol column, so alcohol is computed by difference.
  const remainderG = dryMatterG - row.ashG - (proteinG ?? 0) - (carbsG ?? 0) - (fatG ?? 0);
  return {
    nutrients: fillMissingNutrients(row.per100g, fallbackRow?.per100g),
    dryMatterG,
    alcoholG: definition.contains.includes('alcohol') ? remainderG : 0,
    cookingFat: definition.cookingFat
      ? { grams: 100, kcal, fatG: fatG ?? 0 }
      : { grams: 0, kcal: 0, fatG: 0 },
    contents: new Set(definition.contains),
  };
}

/** Sums `ingredients` over `yieldGrams`; the difference in weight is water gained or lost. */
export function combineIngredients(ingredients: Ingredient[], yieldGrams: number): Composition {
  const sumValues = (getValue: (composition: Composition) => number): number =>
    ingredients.reduce((sum, item) => sum + getValue(item.composition) * item.grams, 0) /
    yieldGrams;
  const dryMatterG = sumValues(item => item.dryMatterG);
  const sumNutrient = (key: keyof Nutrients): number | null => {
    const unknownG = sumValues(item => (item.nutrients[key] === null ? item.dryMatterG : 0));
    const isUnknown = unknownG > dryMatterG * MAX_UNKNOWN_DRY_MATTER_FRACTION;
    return isUnknown ? null : sumValues(item => item.nutrients[key] ?? 0);
  };
  return {
    nutrients: {
      kcal: sumValues(item => item.nutrients.kcal),
      proteinG: sumNutrient('proteinG'),
      carbsG: sumNutrient('carbsG'),
      fatG: sumNutrient('fatG'),
      fiberG: sumNutrient('fiberG'),
      sugarG: sumNutrient('sugarG'),
      sodiumMg: sumNutrient('sodiumMg'),
    },
    dryMatterG,
    alcoholG: sumValues(item => item.alcoholG),
    cookingFat: {
      grams: sumValues(item => item.cookingFat.grams),
      kcal: sumValues(item => item.cookingFat.kcal),
      fatG: sumValues(item => item.cookingFat.fatG),
    },
    contents: new Set(ingredients.flatMap(item => [...item.composition.contents])),
  };
}

/** Missing fiber and sugar take the share of carbohydrate that they have in `fallback`. */
function fillMissingNutrients(nutrients: Nutrients, fallback?: Nutrients): Nutrients {
  const carbsG = nutrients.carbsG ?? 0;
  const estimateValue = (key: 'fiberG' | 'sugarG'): number | null => {
    if (carbsG < TRACE_CARBS_G) {
      return 0;
    }
    const fallbackValue = fallback?.[key] ?? null;
    return fallbackValue !== null && fallback?.carbsG
      ? (fallbackValue * carbsG) / fallback.carbsG
      : null;
  };
  return {
    ...nutrients,
    fiberG: nutrients.fiberG ?? estimateValue('fiberG'),
    sugarG: nutrients.sugarG ?? estimateValue('sugarG'),
  };
}
