import { sumMeals } from '@katori/core/nutrition/totals';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { Meal } from '@katori/core/schemas/meal.schemas';
import { useRef } from 'react';
import { MEAL_TYPES } from '../constants/mealTypes';
import { formatCount, formatKcal } from '../helpers/number.helper';
import { showUndoToast } from '../helpers/toast.helper';
import { deleteMeals, saveMeals } from '../store/diaryThunks';
import { useAppDispatch } from './useAppDispatch';
import { useMainNavigation } from './useMainNavigation';
import { useToday } from './useToday';

interface MealActions {
  /**
   * Saves new meals of one date, offers to undo that, and shows their day. Resolves to false when
   * the write failed or an earlier one is still running, as after a double tap.
   */
  addMeals: (meals: Meal[], onUndo?: () => void) => Promise<boolean>;
  showDay: (date: LocalDate) => void;
}

export function useMealActions(): MealActions {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const today = useToday();
  const isSavingRef = useRef(false);

  function showDay(date: LocalDate): void {
    if (date === today) {
      navigation.popTo('Tabs', { screen: 'Today' });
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
    isSavingRef.current = false;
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

  return { addMeals, showDay };
}
