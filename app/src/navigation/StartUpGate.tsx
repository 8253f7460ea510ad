import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Screen } from '../components/Screen';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useAppSelector } from '../hooks/useAppSelector';
import { useEnvironmentEvents } from '../hooks/useEnvironmentEvents';
import { ErrorScreen } from '../screens/ErrorScreen';
import { restoreSession } from '../store/sessionThunks';

/** Renders `children` once the stored session and preferences are loaded. */
export function StartUpGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const [isSessionLoaded, setIsSessionLoaded] = useState(false);
  const [error, setError] = useState<unknown>();
  const arePreferencesLoaded = useAppSelector(state => state.preferences._persist.rehydrated);
  useEnvironmentEvents();

  const loadSession = useCallback(() => {
    setError(undefined);
    dispatch(restoreSession()).then(() => setIsSessionLoaded(true), setError);
  }, [dispatch]);
  useEffect(loadSession, [loadSession]);

  if (error !== undefined) {
    return <ErrorScreen error={error} resetErrorBoundary={loadSession} />;
  }
  return isSessionLoaded && arePreferencesLoaded ? children : <Screen />;
}
