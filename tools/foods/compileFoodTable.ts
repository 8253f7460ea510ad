import type { Food, FoodCategory, FoodContent, StoredRecipe } from '@katori/core/foods/food.types';
import { FOOD_CONTENTS } from '@katori/core/foods/food.types';
import { UNIT_VOLUMES_ML } from '@katori/core/foods/unitVolumes';
import { roundNumber } from '@katori/core/numbers/roundNumber';
import type { Diet } from '@katori/core/schemas/common.schemas';
import type { Nutrients } from '@katori/core/schemas/meal.schemas';
import { assignAliases } from './aliases';
import type { Ingredient } from './composition';
import type { FoodData } from './foodData';
import type { FoodDefinition } from './foodDefinition.schemas';
import { findPlausibilityErrors } from './plausibility';
import type { ResolvedFood } from './resolveFoods';
import { resolveFoods } from './resolveFoods';
import type { UsdaTable } from './usdaTable';
import { getUsdaRow } from './usdaTable';
import { linkVariants } from './variants';

export interface FoodTable {
  foods: Food[];
  recipes: Record<string, StoredRecipe>;
}

const NONVEG_CONTENTS: FoodContent[] = ['fish', 'shellfish', 'chicken', 'mutton', 'beef', 'pork'];
const OIL_LEVEL_CATEGORIES: FoodCategory[] = [
  'bread',
  'rice',
  'dal',
  'sabzi',
  'curry',
  'paneer',
  'egg',
  'chicken',
  'meat',
  'seafood',
  'breakfast',
  'combination',
];
const MIN_ADJUSTABLE_FAT_PERCENT = 0.5;

/** Computes and validates every food. Throws an error that lists each rejected food. */
export function compileFoodTable(data: FoodData, usdaTable: UsdaTable): FoodTable {
  const aliasesByFoodId = assignAliases(data);
  const variantIdsByFoodId = linkVariants([...data.definitions.values()]);
  const table: FoodTable = { foods: [], recipes: {} };
  const errors: string[] = [];
  for (const resolvedFood of resolveFoods(data, usdaTable)) {
    const { definition, composition, recipe } = resolvedFood;
    if (definition.ingredientOnly) {
      continue;
    }
    const food: Food = {
      id: definition.id,
      name: definition.name,
      aliases: aliasesByFoodId.get(definition.id) ?? [],
      category: definition.category,
      cuisine: definition.cuisine,
      diet: getDiet(composition.contents),
      contains: FOOD_CONTENTS.filter(content => composition.contents.has(content)),
      mealTypes: definition.meals,
      popularity: definition.popularity,
      per100g: roundNutrients(composition.nutrients),
      portions: definition.portions,
      servingQuantity: definition.serving,
      gramsPerMl: definition.density ?? deriveDensity(definition),
      variantIds: variantIdsByFoodId.get(definition.id) ?? {},
      source: describeSource(definition, usdaTable),
    };
    errors.push(...findPlausibilityErrors(food, resolvedFood));
    table.foods.push(food);
    if (recipe && definition.derivation === undefined) {
      table.recipes[food.id] = {
        gramsByIngredientName: sumGramsByName(recipe.ingredients),
        yieldGrams: recipe.yieldGrams,
        cookingFat: findAdjustableFat(resolvedFood),
      };
    }
  }
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
  return table;
}

function getDiet(contents: Set<FoodContent>): Diet {
  if (NONVEG_CONTENTS.some(content => contents.has(content))) {
    return 'nonveg';
  }
  return contents.has('egg') ? 'egg' : 'veg';
}

/** Uses the first portion with a fixed volume. A plate's volume depends on the dish. */
function deriveDensity({ portions }: FoodDefinition): number | undefined {
  for (const { unit, grams } of portions) {
    const volumeMl = UNIT_VOLUMES_ML[unit];
    if (volumeMl !== undefined && unit !== 'plate') {
      return roundValue(grams / volumeMl);
    }
  }
  return undefined;
}

function describeSource(definition: FoodDefinition, usdaTable: UsdaTable): string {
  const { usda, usdaFallback, derivation, note } = definition;
  const sentences: string[] = [];
  if (usda !== undefined) {
    const { description } = getUsdaRow(usdaTable, usda);
    sentences.push(`USDA SR28 no. ${String(usda).padStart(5, '0')}: ${description}.`);
  } else if (derivation !== undefined) {
    sentences.push('Calculated from USDA SR28.', derivation);
  } else {
    sentences.push("Katori's recipe, calculated from USDA SR28.");
  }
  if (usdaFallback !== undefined) {
    sentences.push('Sugar or fiber is estimated from a similar food.');
  }
  if (note !== undefined) {
    sentences.push(note);
  }
  return sentences.join(' ');
}

/** A restaurant version has no oil levels, because its recipe already has the extra fat. */
function findAdjustableFat({ definition, composition }: ResolvedFood): StoredRecipe['cookingFat'] {
  const { grams, kcal, fatG } = composition.cookingFat;
  const isAdjustable =
    OIL_LEVEL_CATEGORIES.includes(definition.category) &&
    definition.home === undefined &&
    grams >= MIN_ADJUSTABLE_FAT_PERCENT;
  return isAdjustable
    ? { grams: roundValue(grams), kcal: roundValue(kcal), fatG: roundValue(fatG) }
    : undefined;
}

function sumGramsByName(ingredients: Ingredient[]): Record<string, number> {
  const gramsByName = new Map<string, number>();
  for (const { name, grams } of ingredients) {
    gramsByName.set(name, (gramsByName.get(name) ?? 0) + grams);
  }
  const entries = [...gramsByName].sort(([, gramsA], [, gramsB]) => gramsB - gramsA);
  return Object.fromEntries(entries.map(([name, grams]) => [name, roundValue(grams)]));
}

function roundNutrients(nutrients: Nutrients): Nutrients {
  const { carbsG, sugarG } = nutrients;
  const roundNullable = (value: number | null): number | null =>
    value === null ? null : roundValue(value);
  return {
    kcal: roundValue(nutrients.kcal),
    proteinG: roundNullable(nutrients.proteinG),
    carbsG: roundNullable(carbsG),
    fatG: roundNullable(nutrients.fatG),
    fiberG: roundNullable(nutrients.fiberG),
    // SR28 measures sugar but computes carbohydrate by difference, so milk's sugar exceeds it.
    sugarG: sugarG === null ? null : roundValue(Math.min(sugarG, carbsG ?? sugarG)),
    sodiumMg: roundNullable(nutrients.sodiumMg),
  };
}

function roundValue(value: number): number {
  return roundNumber(value, 2);
}
