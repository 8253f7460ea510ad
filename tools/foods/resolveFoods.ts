import type { Composition, Ingredient } from './composition';
import { combineIngredients, createUsdaComposition } from './composition';
import type { FoodData } from './foodData';
import type { FoodDefinition, WeightList } from './foodDefinition.schemas';
import type { UsdaTable } from './usdaTable';
import { getUsdaRow } from './usdaTable';

export interface ResolvedFood {
  definition: FoodDefinition;
  composition: Composition;
  recipe?: { ingredients: Ingredient[]; yieldGrams: number };
}

const SALT_SODIUM_MG_PER_GRAM = 387.58;
const MIN_ADDED_SALT_GRAMS = 0.05;

/** Computes the composition of every definition. Any food may be an ingredient of another. */
export function resolveFoods(data: FoodData, usdaTable: UsdaTable): ResolvedFood[] {
  function resolveFood(definition: FoodDefinition, parentIds: string[]): ResolvedFood {
    const { id, usda, usdaFallback, saltPercent } = definition;
    if (usda !== undefined) {
      const row = getUsdaRow(usdaTable, usda);
      const fallbackRow = usdaFallback ? getUsdaRow(usdaTable, usdaFallback) : undefined;
      return { definition, composition: createUsdaComposition(definition, row, fallbackRow) };
    }
    const idPath = [...parentIds, id];
    if (parentIds.includes(id)) {
      throw new Error(`${idPath.join(' > ')}: circular recipe`);
    }
    const yieldGrams = definition.yield ?? definition.portions[0].grams;
    const ingredients = expandMixes(definition.recipe ?? [], data.mixes).map(item =>
      resolveIngredient(item.id, item.grams, idPath),
    );
    const saltGrams = getMissingSaltGrams(ingredients, (yieldGrams * saltPercent) / 100);
    if (saltGrams >= MIN_ADDED_SALT_GRAMS) {
      ingredients.push(resolveIngredient('salt', saltGrams, idPath));
    }
    const composition = combineIngredients(ingredients, yieldGrams);
    return { definition, composition, recipe: { ingredients, yieldGrams } };
  }

  function resolveIngredient(id: string, grams: number, parentIds: string[]): Ingredient {
    const definition = data.definitions.get(id);
    if (!definition) {
      throw new Error(`${parentIds.join(' > ')}: unknown ingredient "${id}"`);
    }
    const { composition } = resolveFood(definition, parentIds);
    return { name: definition.name, grams, composition };
  }

  return [...data.definitions.values()].map(definition => resolveFood(definition, []));
}

function expandMixes(items: WeightList, mixes: FoodData['mixes']): WeightList {
  return items.flatMap(item => {
    const parts = mixes[item.id];
    if (!parts) {
      return [item];
    }
    const factor = item.grams / parts.reduce((sum, part) => sum + part.grams, 0);
    const scaledParts = parts.map(part => ({ id: part.id, grams: part.grams * factor }));
    return expandMixes(scaledParts, mixes);
  });
}

/** Cooks salt to taste, so the sodium already in `ingredients` counts towards `targetGrams`. */
function getMissingSaltGrams(ingredients: Ingredient[], targetGrams: number): number {
  const sodiumMg = ingredients.reduce(
    (sum, item) => sum + ((item.composition.nutrients.sodiumMg ?? 0) * item.grams) / 100,
    0,
  );
  return targetGrams - sodiumMg / SALT_SODIUM_MG_PER_GRAM;
}
