import { getLocalDate } from '@katori/core/days/localDate';
import { planReminders } from '@katori/core/reminders/reminderPlan';
import { lightFormat } from 'date-fns';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

const ANDROID_LIMITS = { maxPendingCount: 50, supportsDailyStartDate: true };
const IOS_LIMITS = { maxPendingCount: 64, supportsDailyStartDate: false };
const SETTINGS = { remindStart: '08:00', remindEnd: '20:00', remindEveryMin: 240, dayStartHour: 0 };

/** Returns entries such as "03-10 16:00 daily". The goal is 2000 ml. */
function getPlan({
  now = '2026-03-10T13:00',
  date = '2026-03-10',
  waterMl = 0,
  limits = ANDROID_LIMITS,
  settings = {},
}) {
  const progress = { date, waterMl, waterGoalMl: 2000 };
  return planReminders({ ...SETTINGS, ...settings }, progress, limits, new Date(now)).map(
    ({ fireAt, repeatsDaily }) =>
      `${lightFormat(fireAt, 'MM-dd HH:mm')} ${repeatsDaily ? 'daily' : 'once'}`,
  );
}

beforeEach(() => void vi.stubEnv('TZ', 'Asia/Kolkata'));
afterEach(() => void vi.unstubAllEnvs());

describe('before the goal is met', () => {
  test('repeats every slot daily from its next occurrence', () => {
    expect(getPlan({ waterMl: 1999 })).toEqual([
      '03-10 16:00 daily',
      '03-10 20:00 daily',
      '03-11 08:00 daily',
      '03-11 12:00 daily',
    ]);
  });

  test('plans no slot after the end of the window', () => {
    const settings = { remindStart: '14:00', remindEnd: '16:59', remindEveryMin: 90 };
    expect(getPlan({ settings })).toEqual(['03-10 14:00 daily', '03-10 15:30 daily']);
  });

  test('continues a window across midnight', () => {
    const settings = { remindStart: '22:30', remindEnd: '02:30', remindEveryMin: 120 };
    expect(getPlan({ settings })).toEqual([
      '03-10 22:30 daily',
      '03-11 00:30 daily',
      '03-11 02:30 daily',
    ]);
  });

  test('plans one slot when the window starts and ends at the same time', () => {
    expect(getPlan({ settings: { remindEnd: '08:00' } })).toEqual(['03-11 08:00 daily']);
  });

  test('starts a slot that is one second away on the next day', () => {
    expect(getPlan({ now: '2026-03-10T15:59:59' })).toContain('03-11 16:00 daily');
  });

  test('keeps the clock time across a daylight saving change', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const progress = { date: '2026-03-07', waterMl: 0, waterGoalMl: 2000 };
    const [reminder] = planReminders(SETTINGS, progress, IOS_LIMITS, new Date('2026-03-07T21:00'));
    expect(reminder?.fireAt).toEqual(new Date('2026-03-08T08:00-07:00'));
  });
});

describe('once the goal is met', () => {
  test('starts the remaining slots tomorrow where daily reminders take a start date', () => {
    expect(getPlan({ waterMl: 2000 })).toEqual([
      '03-11 08:00 daily',
      '03-11 12:00 daily',
      '03-11 16:00 daily',
      '03-11 20:00 daily',
    ]);
  });

  test('otherwise replaces the remaining slots with one-time reminders', () => {
    expect(getPlan({ waterMl: 2000, limits: IOS_LIMITS }).slice(0, 5)).toEqual([
      '03-11 08:00 daily',
      '03-11 12:00 daily',
      '03-11 16:00 once',
      '03-11 20:00 once',
      '03-12 16:00 once',
    ]);
  });

  test('plans one-time reminders as far ahead as the limit allows', () => {
    // 64 - 2 daily reminders leaves 31 days for each of the 2 skipped slots.
    expect(getPlan({ waterMl: 2000, limits: IOS_LIMITS }).at(-1)).toBe('04-10 20:00 once');
  });

  test('skips slots after midnight until the day-start hour', () => {
    const settings = { remindStart: '22:00', remindEnd: '06:00', dayStartHour: 4 };
    expect(getPlan({ waterMl: 2000, settings })).toEqual([
      '03-11 06:00 daily',
      '03-11 22:00 daily',
      '03-12 02:00 daily',
    ]);
  });

  test('skips nothing on the following day', () => {
    expect(getPlan({ waterMl: 2000, date: '2026-03-09' })[0]).toBe('03-10 16:00 daily');
  });
});

describe('for any settings', () => {
  const clockTime = fc
    .integer({ min: 0, max: 1439 })
    .map(minute => new Date(minute * 60_000).toISOString().slice(11, 16));
  const scenarios = fc.record({
    settings: fc.record({
      remindStart: clockTime,
      remindEnd: clockTime,
      remindEveryMin: fc.integer({ min: 30, max: 240 }),
      dayStartHour: fc.integer({ min: 0, max: 23 }),
    }),
    waterMl: fc.constantFrom(0, 2000),
    limits: fc.constantFrom(ANDROID_LIMITS, IOS_LIMITS),
    timeZone: fc.constantFrom('Asia/Kolkata', 'America/Los_Angeles'),
    now: fc.date({ min: new Date('2026-03-06'), max: new Date('2026-03-10'), noInvalidDate: true }),
  });

  function checkEveryPlan(assertPlan) {
    fc.assert(
      fc.property(scenarios, ({ settings, waterMl, limits, timeZone, now }) => {
        vi.stubEnv('TZ', timeZone);
        const today = getLocalDate(now, settings.dayStartHour);
        const progress = { date: today, waterMl, waterGoalMl: 2000 };
        const plan = planReminders(settings, progress, limits, now);
        assertPlan({ plan, settings, limits, now, today, isGoalMet: waterMl === 2000 });
      }),
      { numRuns: 500 },
    );
  }

  test('stays within the platform limit', () => {
    checkEveryPlan(({ plan, limits }) =>
      expect(plan.length).toBeLessThanOrEqual(limits.maxPendingCount),
    );
  });

  test('plans its first reminder in the future', () => {
    checkEveryPlan(({ plan, now }) => expect(+plan[0].fireAt).toBeGreaterThan(+now));
  });

  test('plans nothing on a day whose goal is met', () => {
    checkEveryPlan(({ plan, settings, today, isGoalMet }) => {
      fc.pre(isGoalMet);
      expect(getLocalDate(plan[0].fireAt, settings.dayStartHour)).not.toBe(today);
    });
  });
});
