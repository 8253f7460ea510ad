import type { DiaryClock } from '@katori/core/meals/mealTime';
import { useCallback } from 'react';
import { useProfile } from './useProfile';

/** Returns a function that reads the current time together with the user's day start. */
export function useDiaryClock(): () => DiaryClock {
  const { dayStartHour } = useProfile();
  return useCallback(() => ({ now: new Date(), dayStartHour }), [dayStartHour]);
}
