import { getStreak, getUncelebratedMilestones } from '@katori/core/streaks/streak';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const getDates = (...days) => days.map(day => `2027-01-${String(day).padStart(2, '0')}`);

test('an empty diary has no streak', () => {
  expect(getStreak([], '2027-01-08')).toEqual({ current: 0, best: 0, lastDate: null });
});

test('a streak that ended yesterday is still current', () => {
  expect(getStreak(getDates(5, 6, 7), '2027-01-08').current).toBe(3);
});

test('a missed day shows a streak of 0', () => {
  expect(getStreak(getDates(4, 5, 6), '2027-01-08').current).toBe(0);
});

test('a meal after a gap restarts the streak at 1', () => {
  expect(getStreak(getDates(4, 5, 6, 8), '2027-01-08').current).toBe(1);
});

test('a back-dated meal joins two streaks', () => {
  expect(getStreak(getDates(4, 5, 6, 8, 7), '2027-01-08').current).toBe(5);
});

test('the best streak is the longest run of logged days', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom('x', '-'), maxLength: 31, size: 'max' }),
      pattern => {
        const days = [...pattern].flatMap((mark, index) => (mark === 'x' ? [index + 1] : []));
        const expected = Math.max(...pattern.split('-').map(run => run.length));
        expect(getStreak(getDates(...days), '2027-01-31').best).toBe(expected);
      },
    ),
  );
});

test('a celebrated milestone is not returned again', () => {
  expect(getUncelebratedMilestones(7, [3, 7])).toEqual([]);
});

test('milestones that back-dating skipped are returned', () => {
  expect(getUncelebratedMilestones(15, [3])).toEqual([7, 14]);
});
