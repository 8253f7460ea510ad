import { randomUUID } from 'node:crypto';
import { parseMeal } from '@katori/core/parser/parseMeal';
import type { ParseTextResponse } from '@katori/core/schemas/analysis.schemas';
import { getFoodIndex } from '@katori/core/search/foodIndex';
import { convertUserFood } from '@katori/core/userFoods/convertUserFood';
import type { UserContext } from '../diary/userContext';

/** Parses `text` with the account's own foods and portion sizes. */
export function parseMealForAccount(
  text: string,
  { profile, userFoods }: UserContext,
): ParseTextResponse {
  const { items, unmatched } = parseMeal(text, {
    index: getFoodIndex(userFoods.map(convertUserFood)),
    portionSizes: profile?.portionSizes,
  });
  return {
    items: items.map(({ span, hasStatedAmount, ...item }) => ({
      ...item,
      id: randomUUID(),
      edited: false,
    })),
    unmatched,
  };
}
