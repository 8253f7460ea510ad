import { useFocusEffect } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the time, updated on focus, on resume and every minute while the screen is focused. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setNow(new Date());
      updateTime();
      const interval = setInterval(updateTime, millisecondsInMinute);
      const subscription = AppState.addEventListener('change', updateTime);
      return () => {
        clearInterval(interval);
        subscription.remove();
      };
    }, []),
  );
  return now;
}
