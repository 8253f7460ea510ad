import type { Food } from '@katori/core/foods/food.types';
import type { FoodDefinition } from './foodDefinition.schemas';

const RELATIONS = [
  ['raw', 'cooked'],
  ['home', 'restaurant'],
] as const;

/**
 * Returns the `raw` and `home` links of each food id, with their inverses. When several foods
 * link to one target, the inverse points to the most popular.
 */
export function linkVariants(definitions: FoodDefinition[]): Map<string, Food['variantIds']> {
  const variantIdsByFoodId = new Map<string, Food['variantIds']>(
    definitions.map(({ id, raw, home }) => [id, { raw, home }]),
  );
  for (const definition of definitions.toSorted((a, b) => b.popularity - a.popularity)) {
    for (const [relation, inverseRelation] of RELATIONS) {
      const targetId = definition[relation];
      if (targetId === undefined) {
        continue;
      }
      const targetVariantIds = variantIdsByFoodId.get(targetId);
      if (!targetVariantIds) {
        throw new Error(`${definition.id}: unknown ${relation} variant "${targetId}"`);
      }
      targetVariantIds[inverseRelation] ??= definition.id;
    }
  }
  return variantIdsByFoodId;
}
