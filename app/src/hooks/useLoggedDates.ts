import type { LocalDate } from '@katori/core/schemas/common.schemas';
import { selectLoggedDates } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

/** Returns every date that has a meal, in ascending order, without loading any meal. */
export function useLoggedDates(): LocalDate[] {
  return useAppSelector(selectLoggedDates);
}
