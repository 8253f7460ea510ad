import type { UserFood } from '@katori/core/schemas/userFood.schemas';
import { useEffect, useState } from 'react';
import { createId } from '../helpers/createId';
import { showToast, showUndoToast } from '../helpers/toast.helper';
import { deleteUserFood, saveUserFood } from '../store/diaryThunks';
import { useAppDispatch } from './useAppDispatch';
import { useMainNavigation } from './useMainNavigation';
import { useUserFoods } from './useUserFoods';

export interface UserFoodEditor {
  id: string;
  /** Undefined for a new food. */
  savedFood: UserFood | undefined;
  otherFoods: UserFood[];
  /** True once the food is saved or deleted. The screen then closes without a question. */
  isFinished: boolean;
  saveFood: (food: UserFood) => Promise<void>;
  deleteFood: (food: UserFood) => Promise<void>;
}

export function useUserFoodEditor(userFoodId: string | undefined): UserFoodEditor {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const userFoods = useUserFoods();
  const [id] = useState(userFoodId ?? createId);
  const [savedFood] = useState(() => userFoods.find(food => food.id === id));
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  async function saveFood(food: UserFood): Promise<void> {
    if (await dispatch(saveUserFood(food))) {
      showToast({ tone: 'success', message: `${food.name} saved to My foods` });
      setIsFinished(true);
    }
  }

  async function deleteFood(food: UserFood): Promise<void> {
    if (await dispatch(deleteUserFood(food.id))) {
      showUndoToast(`${food.name} deleted`, () => dispatch(saveUserFood(food)));
      setIsFinished(true);
    }
  }

  const otherFoods = userFoods.filter(food => food.id !== id);
  return { id, savedFood, otherFoods, isFinished, saveFood, deleteFood };
}
