import NetInfo from '@react-native-community/netinfo';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { resumeApp, setCurrentTime, setIsOnline } from '../store/environmentSlice';
import { useAppDispatch } from './useAppDispatch';
import { useServices } from './useServices';

/** Reports connectivity, resumes and the time to the store. */
export function useEnvironmentEvents(): void {
  const dispatch = useAppDispatch();
  const services = useServices();

  useEffect(
    () => services.subscribeToConnectivity(isOnline => dispatch(setIsOnline(isOnline))),
    [dispatch, services],
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateTime(): void {
      const now = Date.now();
      dispatch(setCurrentTime(now));
      clearTimeout(timer);
      timer = setTimeout(updateTime, millisecondsInMinute - (now % millisecondsInMinute));
    }
    updateTime();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        updateTime();
        // iOS delivers no network events to an app in the background.
        void NetInfo.refresh();
        dispatch(resumeApp());
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [dispatch]);
}
