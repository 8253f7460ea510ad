import type { UserFood } from '@katori/core/schemas/userFood.schemas';
import { selectUserFoods } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

export function useUserFoods(): UserFood[] {
  return useAppSelector(selectUserFoods);
}
