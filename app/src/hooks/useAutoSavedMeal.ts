import { createMeal, createMealItem } from '@katori/core/meals/createMeal';
import { changeMealType, getMealSlot } from '@katori/core/meals/mealTime';
import type { LocalDate, MealType } from '@katori/core/schemas/common.schemas';
import type { FoodAmount, Meal, MealItem } from '@katori/core/schemas/meal.schemas';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { createId } from '../helpers/createId';
import { deleteMeals, saveMeals } from '../store/diaryThunks';
import { useAppDispatch } from './useAppDispatch';
import { useDiaryClock } from './useDiaryClock';

export interface AutoSavedMeal {
  /** Undefined until a food is added, and again after the screen or the app is left. */
  meal: Meal | undefined;
  addFood: (amount: FoodAmount) => void;
  replaceItem: (item: MealItem) => void;
  removeItem: (item: MealItem) => void;
  changeType: (type: MealType) => void;
  deleteMeal: () => void;
}

/** Builds one meal from foods that are tapped in a list. Every change is saved without Review. */
export function useAutoSavedMeal(date: LocalDate | undefined): AutoSavedMeal {
  const dispatch = useAppDispatch();
  const readClock = useDiaryClock();
  const [meal, setMeal] = useState<Meal>();
  const items = meal?.items ?? [];

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'background') {
          setMeal(undefined);
        }
      });
      return () => {
        subscription.remove();
        setMeal(undefined);
      };
    }, []),
  );

  async function updateMeal(changes: Partial<Meal>): Promise<void> {
    const changedMeal = {
      ...(meal ?? createMeal([], getMealSlot(readClock(), date), createId)),
      ...changes,
    };
    const isEmpty = changedMeal.items.length === 0;
    setMeal(isEmpty ? undefined : changedMeal);
    const isStored = await dispatch(
      isEmpty ? deleteMeals([changedMeal.id]) : saveMeals([changedMeal]),
    );
    if (!isStored) {
      setMeal(meal);
    }
  }

  return {
    meal,
    addFood: amount => updateMeal({ items: [...items, createMealItem(amount, createId())] }),
    replaceItem: item => updateMeal({ items: items.map(old => (old.id === item.id ? item : old)) }),
    removeItem: item => updateMeal({ items: items.filter(({ id }) => id !== item.id) }),
    changeType: type => meal && updateMeal(changeMealType(meal, type, readClock())),
    deleteMeal: () => updateMeal({ items: [] }),
  };
}
