import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { DatedTargets } from '@katori/core/schemas/profile.schemas';
import { getTargetsForDate } from '@katori/core/targets/targetHistory';
import { useTargetHistory } from './useTargetHistory';

export function useTargets(date: LocalDate): DatedTargets {
  const targets = getTargetsForDate(useTargetHistory(), date);
  if (!targets) {
    throw new Error('useTargets requires the session status "ready".');
  }
  return targets;
}
