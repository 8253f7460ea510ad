import {
  addDaysToDate,
  countDaysBetween,
  getInstantOnDate,
  getLocalDate,
} from '@katori/core/days/localDate';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Asia/Kolkata', '2027-01-08T18:29:00Z', 0, '2027-01-08'],
  ['Asia/Kolkata', '2027-01-08T18:30:00Z', 0, '2027-01-09'],
  ['Asia/Kolkata', '2027-01-08T22:29:00Z', 4, '2027-01-08'],
  ['Asia/Kolkata', '2027-01-08T22:30:00Z', 4, '2027-01-09'],
  ['America/Los_Angeles', '2027-01-09T07:59:00Z', 0, '2027-01-08'],
  // Daylight saving starts on 14 March and ends on 7 November.
  ['America/Los_Angeles', '2027-03-14T10:59:00Z', 4, '2027-03-13'],
  ['America/Los_Angeles', '2027-03-14T11:00:00Z', 4, '2027-03-14'],
  ['America/Los_Angeles', '2027-11-07T11:59:00Z', 4, '2027-11-06'],
  ['America/Los_Angeles', '2027-11-07T12:00:00Z', 4, '2027-11-07'],
])('in %s, %s with day start hour %i is on %s', (timeZone, instant, dayStartHour, expected) => {
  vi.stubEnv('TZ', timeZone);
  expect(getLocalDate(new Date(instant), dayStartHour)).toBe(expected);
});

test('a clock time before the day start hour is on the next calendar date', () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  expect(getInstantOnDate('2027-01-08', '02:00', 4).toISOString()).toBe('2027-01-08T20:30:00.000Z');
});

test('an instant on a date belongs to that date', () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  const hours = fc.integer({ min: 0, max: 23 });
  fc.assert(
    fc.property(hours, hours, (hour, dayStartHour) => {
      const instant = getInstantOnDate('2027-12-31', `${hour}:30`, dayStartHour);
      expect(getLocalDate(instant, dayStartHour)).toBe('2027-12-31');
    }),
  );
});

test('adding days crosses a leap day', () => {
  expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
});

test('the day count is whole across a daylight saving change', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});
