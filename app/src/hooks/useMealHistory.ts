import { addDaysToDate } from '@katori/core/days/localDate';
import { HISTORY_DAY_COUNT } from '@katori/core/meals/mealHistory';
import { getMealSlot, type MealSlot } from '@katori/core/meals/mealTime';
import { refreshAmount } from '@katori/core/meals/refreshAmount';
import type { FoodAmount, Meal } from '@katori/core/schemas/meal.schemas';
import { useCallback, useMemo } from 'react';
import { useCurrentTime } from './useCurrentTime';
import { useFindFood } from './useFindFood';
import { useMeals } from './useMeals';
import { useProfile } from './useProfile';

interface MealHistory {
  meals: Meal[];
  /** The date, time and type of a meal that is logged now. */
  slot: MealSlot;
  /** Applies the current food data and portion sizes to an earlier amount. */
  repeatAmount: (amount: FoodAmount) => FoodAmount;
}

/** Loads what usual meals and recent foods are derived from. */
export function useMealHistory(): MealHistory {
  const now = useCurrentTime();
  const { dayStartHour, portionSizes } = useProfile();
  const findFood = useFindFood();
  const slot = useMemo(() => getMealSlot({ now, dayStartHour }), [now, dayStartHour]);
  const { meals } = useMeals(addDaysToDate(slot.date, -HISTORY_DAY_COUNT), slot.date);
  const repeatAmount = useCallback(
    (amount: FoodAmount) => refreshAmount(amount, findFood(amount.foodId), portionSizes),
    [findFood, portionSizes],
  );
  return { meals, slot, repeatAmount };
}
