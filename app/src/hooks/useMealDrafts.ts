import { selectMealDrafts } from '../store/selectors';
import type { MealDraft } from '../types/draft.types';
import { useAppSelector } from './useAppSelector';

export function useMealDrafts(): MealDraft[] {
  return useAppSelector(selectMealDrafts);
}
