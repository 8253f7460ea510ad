import { createMeal } from '@katori/core/meals/createMeal';
import { getMealSlot } from '@katori/core/meals/mealTime';
import { sumMeals } from '@katori/core/nutrition/totals';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { FoodAmount, Meal } from '@katori/core/schemas/meal.schemas';
import { useRef } from 'react';
import { MEAL_TYPES } from '../constants/mealTypes';
import { createId } from '../helpers/createId';
import { formatCount, formatKcal } from '../helpers/number.helper';
import { showUndoToast } from '../helpers/toast.helper';
import { deleteMeals, saveMeals } from '../store/diaryThunks';
import { useAppDispatch } from './useAppDispatch';
import { useDiaryClock } from './useDiaryClock';
import { useMainNavigation } from './useMainNavigation';
import { useToday } from './useToday';

interface MealActions {
  /**
   * Saves new meals of one date, offers to undo that, and shows their day. Resolves to false when
   * the write failed, and for the second call of a double tap.
   */
  addMeals: (meals: Meal[], onUndo?: () => void) => Promise<boolean>;
  /** Adds `amounts` as one meal. The date and type default to those of the current time. */
  logFoods: (
    amounts: FoodAmount[],
    slot?: Partial<Pick<Meal, 'date' | 'type'>>,
  ) => Promise<boolean>;
  showDay: (date: LocalDate) => void;
}

const DOUBLE_TAP_INTERVAL_MS = 400;

export function useMealActions(): MealActions {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const today = useToday();
  const readClock = useDiaryClock();
  const isSavingRef = useRef(false);

  function showDay(date: LocalDate): void {
    if (date === today) {
      navigation.popTo('Tabs', { screen: 'Today' });
    } else if (navigation.getParent()) {
      // From a tab, `popTo` would replace the tabs with Day and leave nothing to go back to.
      navigation.navigate('Day', { date });
    } else {
      navigation.popTo('Day', { date });
    }
  }

  async function addMeals(meals: Meal[], onUndo?: () => void): Promise<boolean> {
    const [firstMeal] = meals;
    if (!firstMeal || isSavingRef.current) {
      return false;
    }
    isSavingRef.current = true;
    const isSaved = await dispatch(saveMeals(meals));
    setTimeout(() => {
      isSavingRef.current = false;
    }, DOUBLE_TAP_INTERVAL_MS);
    if (!isSaved) {
      return false;
    }
    const subject =
      meals.length === 1 ? MEAL_TYPES[firstMeal.type].label : formatCount(meals.length, 'meal');
    showUndoToast(`${subject} saved · ${formatKcal(sumMeals(meals).kcal)}`, () => {
      void dispatch(deleteMeals(meals.map(meal => meal.id)));
      onUndo?.();
    });
    showDay(firstMeal.date);
    return true;
  }

  const logFoods: MealActions['logFoods'] = (amounts, { date, type } = {}) =>
    addMeals([createMeal(amounts, getMealSlot(readClock(), date, type), createId)]);

  return { addMeals, logFoods, showDay };
}
