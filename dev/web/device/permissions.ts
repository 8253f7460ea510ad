import type { PermissionControl } from '../../../app/src/types/device.types';
import { type PermissionName, previewState } from '../previewState';

/** The permission is granted unless `previewState.deniedPermissions` lists it. */
export function createFakePermission(name: PermissionName): PermissionControl {
  async function getPermission(): Promise<'granted' | 'denied'> {
    return previewState.deniedPermissions.includes(name) ? 'denied' : 'granted';
  }
  return { getPermission, requestPermission: getPermission };
}
