import { type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useEnvironmentEvents } from '../../hooks/useEnvironmentEvents';
import { restoreSession } from '../../store/sessionThunks';
import { Screen } from '../Screen';

/** Renders `children` once the stored session and preferences are loaded. */
export function StartUpGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const { showBoundary } = useErrorBoundary();
  const [isSessionLoaded, setIsSessionLoaded] = useState(false);
  const arePreferencesLoaded = useAppSelector(state => state.preferences._persist.rehydrated);
  useEnvironmentEvents();

  useEffect(() => {
    dispatch(restoreSession()).then(() => setIsSessionLoaded(true), showBoundary);
  }, [dispatch, showBoundary]);

  return isSessionLoaded && arePreferencesLoaded ? children : <Screen />;
}
