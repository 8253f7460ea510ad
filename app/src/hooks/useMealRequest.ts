import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useIsOnline } from './useIsOnline';
import { useRequest } from './useRequest';

/** Resolves to a message for users when the response holds no food. */
type FindFoods = (signal: AbortSignal) => Promise<string | undefined>;

interface MealRequest {
  isBusy: boolean;
  errorMessage: string | undefined;
  sendRequest: (findFoods: FindFoods) => Promise<void>;
  clearError: () => void;
}

/** A `useRequest` that refuses offline with `offlineMessage` and aborts when the screen is left. */
export function useMealRequest(offlineMessage: string): MealRequest {
  const isOnline = useIsOnline();
  const request = useRequest();
  const [message, setMessage] = useState<string>();
  const abortControllerRef = useRef<AbortController>(undefined);

  useFocusEffect(useCallback(() => () => abortControllerRef.current?.abort(), []));

  function clearError(): void {
    request.clearError();
    setMessage(undefined);
  }

  function sendRequest(findFoods: FindFoods): Promise<void> {
    return request.runRequest(async () => {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      setMessage(undefined);
      try {
        setMessage(isOnline ? await findFoods(signal) : offlineMessage);
      } catch (error) {
        if (!signal.aborted) {
          throw error;
        }
      }
    });
  }

  const hasReconnected = isOnline && message === offlineMessage;
  const errorMessage = request.errorMessage ?? (hasReconnected ? undefined : message);
  return { isBusy: request.isBusy, errorMessage, sendRequest, clearError };
}
