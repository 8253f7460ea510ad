import type { Food } from '@katori/core/foods/food.types';
import { findFood } from '@katori/core/foods/foodTable';
import { convertUserFood } from '@katori/core/userFoods/convertUserFood';
import { useCallback } from 'react';
import { useUserFoods } from './useUserFoods';

/** Returns a look-up over the user's foods and the food table. */
export function useFindFood(): (foodId: string | null) => Food | undefined {
  const userFoods = useUserFoods();
  return useCallback(
    foodId => {
      const userFood = userFoods.find(({ id }) => id === foodId);
      return userFood ? convertUserFood(userFood) : findFood(foodId ?? '');
    },
    [userFoods],
  );
}
