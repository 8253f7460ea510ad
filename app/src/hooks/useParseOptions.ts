import type { ParseOptions } from '@katori/core/parser/parser.types';
import type { UserFood } from '@katori/core/schemas/userFood.schemas';
import { getFoodIndex } from '@katori/core/search/foodIndex';
import { convertUserFood } from '@katori/core/userFoods/convertUserFood';
import { useMemo } from 'react';
import { useProfile } from './useProfile';
import { useUserFoods } from './useUserFoods';

/** Gives parsing and search the user's foods and measures. The first use builds the food index. */
export function useParseOptions(userFoodKind?: UserFood['kind']): ParseOptions {
  const userFoods = useUserFoods();
  const { portionSizes } = useProfile();
  return useMemo(() => {
    const foods = userFoods.filter(({ kind }) => !userFoodKind || kind === userFoodKind);
    return { index: getFoodIndex(foods.map(convertUserFood)), portionSizes };
  }, [userFoods, userFoodKind, portionSizes]);
}
