import { getStreak, type Streak } from '@katori/core/streaks/streak';
import { useMemo } from 'react';
import { useLoggedDates } from './useLoggedDates';
import { useToday } from './useToday';

export function useStreak(): Streak {
  const loggedDates = useLoggedDates();
  const today = useToday();
  return useMemo(() => getStreak(loggedDates, today), [loggedDates, today]);
}
