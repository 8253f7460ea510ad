import { compareByDate } from '../days/localDate';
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
  const sortedHistory = [...history].sort(compareByDate);
  return sortedHistory.filter(targets => targets.date <= date).pop() ?? sortedHistory[0];
}
