import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { updateProfile } from '../store/diaryThunks';
import type { PermissionStatus } from '../types/device.types';
import { useAppDispatch } from './useAppDispatch';
import { useProfile } from './useProfile';
import { useServices } from './useServices';

interface ReminderSwitch {
  /** The profile syncs between phones, so this also needs this phone's permission. */
  isOn: boolean;
  isDenied: boolean;
  setRemindersOn: (remindersOn: boolean) => Promise<void>;
}

export function useReminderSwitch(): ReminderSwitch {
  const dispatch = useAppDispatch();
  const { reminders } = useServices().device;
  const profile = useProfile();
  const [permission, setPermission] = useState<PermissionStatus>('undetermined');

  useFocusEffect(
    useCallback(() => {
      const readPermission = () => void reminders.getPermission().then(setPermission);
      readPermission();
      // The user may return from the system settings with another permission.
      const subscription = AppState.addEventListener('change', readPermission);
      return () => subscription.remove();
    }, [reminders]),
  );

  const [wasRequestDenied, setWasRequestDenied] = useState(false);

  async function setRemindersOn(remindersOn: boolean): Promise<void> {
    if (remindersOn) {
      const result = await reminders.requestPermission();
      setPermission(result);
      setWasRequestDenied(result === 'denied');
    }
    await dispatch(updateProfile({ remindersOn }));
  }

  return {
    isOn: profile.remindersOn && permission === 'granted',
    // Android reports a refused permission as undetermined while it may prompt again.
    isDenied: permission === 'denied' || (wasRequestDenied && permission !== 'granted'),
    setRemindersOn,
  };
}
