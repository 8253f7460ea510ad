import { useEffect, useEffectEvent } from 'react';
import type { PermissionControl } from '../types/device.types';
import { useIsOnline } from './useIsOnline';

/**
 * Calls `onStart` when `isRequested` becomes true, if the phone is online and the permission is
 * already granted. Otherwise the screen explains itself before any system prompt.
 */
export function useAutoStart(
  isRequested: boolean,
  permission: PermissionControl,
  onStart: () => void,
): void {
  const isOnline = useIsOnline();
  const startIfPermitted = useEffectEvent(async () => {
    if (isOnline && (await permission.getPermission()) === 'granted') {
      onStart();
    }
  });

  useEffect(() => {
    if (isRequested) {
      void startIfPermitted();
    }
  }, [isRequested]);
}
