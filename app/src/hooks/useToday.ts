import type { LocalDate } from '@katori/core/schemas/common.schemas';
import { selectToday } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

/** Returns the current date, which rolls over at the day-start hour and on resume. */
export function useToday(): LocalDate {
  return useAppSelector(selectToday);
}
