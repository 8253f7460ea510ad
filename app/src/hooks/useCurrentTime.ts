import { useMemo } from 'react';
import { useAppSelector } from './useAppSelector';

/** Returns the time, updated every minute and on resume. */
export function useCurrentTime(): Date {
  const currentTime = useAppSelector(state => state.environment.currentTime);
  return useMemo(() => new Date(currentTime), [currentTime]);
}
