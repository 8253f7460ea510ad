import { selectSyncStatus } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

export function useSyncStatus(): ReturnType<typeof selectSyncStatus> {
  return useAppSelector(selectSyncStatus);
}
