import { useCallback, useRef, useState } from 'react';
import { getErrorMessage } from '../services/ApiError';

interface RequestState {
  isBusy: boolean;
  /** Why the last request failed, worded for users. */
  errorMessage: string | undefined;
  /** Runs `request` unless one is already running. Never rejects. */
  runRequest(request: () => Promise<unknown>): Promise<void>;
  clearError(): void;
}

export function useRequest(): RequestState {
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runRequest(request: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      await request();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    isRunningRef.current = false;
    setIsBusy(false);
  }

  const clearError = useCallback(() => setErrorMessage(undefined), []);
  return { isBusy, errorMessage, runRequest, clearError };
}
