import { millisecondsInDay } from 'date-fns/constants';
import { countDaysBetween } from '../days/localDate';
import type { LocalDate } from '../schemas/common.schemas';

const MILESTONES = [3, 7, 14, 30, 60, 100];

export interface Streak {
  current: number;
  best: number;
  lastDate: LocalDate | null;
}

/**
 * Derives the streak from the dates that have a saved meal. It stays current until the end of the
 * day after `lastDate`.
 */
export function getStreak(loggedDates: readonly LocalDate[], today: LocalDate): Streak {
  const sortedDates = [...loggedDates].sort();
  let runLength = 0;
  let best = 0;
  let previousTime = -Infinity;
  for (const time of sortedDates.map(Date.parse)) {
    if (time > previousTime) {
      runLength = time - previousTime === millisecondsInDay ? runLength + 1 : 1;
      best = Math.max(best, runLength);
      previousTime = time;
    }
  }
  const lastDate = sortedDates.at(-1) ?? null;
  const isCurrent = lastDate !== null && countDaysBetween(lastDate, today) <= 1;
  return { current: isCurrent ? runLength : 0, best, lastDate };
}

/** Returns the milestones up to `streakLength` that are not in `celebratedMilestones`, ascending. */
export function getUncelebratedMilestones(
  streakLength: number,
  celebratedMilestones: readonly number[],
): number[] {
  return MILESTONES.filter(
    milestone => milestone <= streakLength && !celebratedMilestones.includes(milestone),
  );
}

export function getNextMilestone(streakLength: number): number | undefined {
  return MILESTONES.find(milestone => milestone > streakLength);
}
