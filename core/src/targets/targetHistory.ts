import type { LocalDate } from '../schemas/common.schemas';
import type { DatedTargets } from '../schemas/profile.schemas';

/**
 * Returns the targets in force on `date`. A date before the first entry, as for a back-dated meal,
 * uses the first entry. Returns `undefined` only when `history` is empty.
 */
export function getTargetsForDate(
  history: readonly DatedTargets[],
  date: LocalDate,
): DatedTargets | undefined {
  let earliestTargets: DatedTargets | undefined;
  let currentTargets: DatedTargets | undefined;
  for (const targets of history) {
    if (!earliestTargets || targets.date < earliestTargets.date) {
      earliestTargets = targets;
    }
    if (targets.date <= date && (!currentTargets || targets.date > currentTargets.date)) {
      currentTargets = targets;
    }
  }
  return currentTargets ?? earliestTargets;
}
