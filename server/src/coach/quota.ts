import { type CoachRequest, DAILY_QUESTION_LIMIT } from '@katori/core/schemas/coach.schemas';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import { startOfMinute } from 'date-fns/startOfMinute';
import { and, eq, gt, lt, lte, or, sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { coachQuotas } from './coach.tables';

/** A request without `localTime` is taken to come from India. */
const DEFAULT_UTC_OFFSET_MINUTES = 330;

function getLocalMinuteOfDay(localTime: string | undefined, now: Date): number {
  const [hours = now.getUTCHours(), minutes = now.getUTCMinutes() + DEFAULT_UTC_OFFSET_MINUTES] =
    localTime?.split(':').map(Number) ?? [];
  return (hours * 60 + minutes) % minutesInDay;
}

/** Returns when the user's day ends. It uses no date from the request, only the time of day. */
export function getDayEnd(
  { localTime, dayStartHour = 0 }: Pick<CoachRequest, 'localTime' | 'dayStartHour'>,
  now: Date,
): Date {
  const elapsedMinutes =
    (getLocalMinuteOfDay(localTime, now) - dayStartHour * 60 + minutesInDay) % minutesInDay;
  return addMinutes(startOfMinute(now), minutesInDay - elapsedMinutes);
}

export async function getRemainingCount(
  database: Database,
  accountId: string,
  now: Date,
): Promise<number> {
  const [quota] = await database
    .select()
    .from(coachQuotas)
    .where(and(eq(coachQuotas.accountId, accountId), gt(coachQuotas.resetsAt, now)));
  return DAILY_QUESTION_LIMIT - (quota?.answerCount ?? 0);
}

/**
 * Counts one answer in a single statement and returns how many remain, or `undefined` when the
 * limit is used. The first answer of a period fixes its end. A period ends at least 23 hours (the
 * shortest day) after the previous one, so a false `dayEnd` cannot bring extra resets.
 */
export async function countAnswer(
  database: Database,
  accountId: string,
  now: Date,
  dayEnd: Date,
): Promise<number | undefined> {
  const { answerCount, resetsAt } = coachQuotas;
  const hasExpired = lte(resetsAt, now);
  const [quota] = await database
    .insert(coachQuotas)
    .values({ accountId, answerCount: 1, resetsAt: dayEnd })
    .onConflictDoUpdate({
      target: coachQuotas.accountId,
      set: {
        answerCount: sql`case when ${hasExpired} then 1 else ${answerCount} + 1 end`,
        resetsAt: sql`case when ${hasExpired}
          then greatest(excluded.resets_at, ${resetsAt} + interval '23 hours')
          else ${resetsAt} end`,
      },
      setWhere: or(hasExpired, lt(answerCount, DAILY_QUESTION_LIMIT)),
    })
    .returning();
  return quota && DAILY_QUESTION_LIMIT - quota.answerCount;
}
