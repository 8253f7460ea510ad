import type { DatedTargets } from '@katori/core/schemas/profile.schemas';
import { selectTargetHistory } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

/** Returns every set of targets, oldest first. */
export function useTargetHistory(): DatedTargets[] {
  return useAppSelector(selectTargetHistory);
}
