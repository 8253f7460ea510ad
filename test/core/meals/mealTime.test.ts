import { changeMealType, getMealSlot, getMealTimeOnDate } from '@katori/core/meals/mealTime';
import { getMealType } from '@katori/core/meals/mealType';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

describe('getMealType', () => {
  it.each([
    ['02:00', 0, 'snack'],
    ['08:20', 0, 'breakfast'],
    ['11:29', 0, 'breakfast'],
    ['11:30', 0, 'lunch'],
    ['17:00', 0, 'snack'],
    ['19:00', 0, 'dinner'],
    ['23:45', 0, 'dinner'],
    ['00:30', 4, 'dinner'],
    ['08:20', 4, 'breakfast'],
    ['12:00', 6, 'lunch'],
    ['18:30', 16, 'breakfast'],
    ['23:30', 16, 'lunch'],
    ['03:00', 16, 'snack'],
    ['08:00', 16, 'dinner'],
  ])('classifies %s with a day that starts at %i as %s', (time, dayStartHour, expected) => {
    expect(getMealType(new Date(`2027-01-07T${time}`), dayStartHour)).toBe(expected);
  });
});

describe('getMealSlot', () => {
  const now = new Date('2027-01-07T01:30');

  it('stamps a meal before the day start with the previous date', () => {
    expect(getMealSlot({ now, dayStartHour: 4 })).toEqual({
      type: 'dinner',
      date: '2027-01-06',
      eatenAt: now.toISOString(),
    });
  });

  it.each([
    ['breakfast', 0, '2027-01-02T09:00'],
    ['dinner', 4, '2027-01-02T21:00'],
    ['breakfast', 16, '2027-01-02T18:00'],
    ['dinner', 16, '2027-01-03T06:00'],
  ] as const)('times a past %s with day start %i at %s', (type, dayStartHour, time) => {
    expect(getMealSlot({ now, dayStartHour }, '2027-01-02', type)).toEqual({
      type,
      date: '2027-01-02',
      eatenAt: new Date(time).toISOString(),
    });
  });
});

describe('changeMealType', () => {
  const clock = { now: new Date('2027-01-07T08:00'), dayStartHour: 0 };

  it('moves a default time to that of the new type', () => {
    const slot = getMealSlot(clock, '2027-01-02');
    expect(changeMealType(slot, 'dinner', clock).eatenAt).toBe(
      new Date('2027-01-02T21:00').toISOString(),
    );
  });

  it('keeps a time that the user chose', () => {
    const slot = {
      type: 'lunch',
      date: '2027-01-02',
      eatenAt: new Date('2027-01-02T14:20').toISOString(),
    } as const;
    expect(changeMealType(slot, 'snack', clock)).toEqual({ ...slot, type: 'snack' });
  });
});

describe('getMealTimeOnDate', () => {
  const now = new Date('2027-01-07T13:00');
  const times = fc.date({ min: new Date(0), max: new Date('2040-01-01'), noInvalidDate: true });
  const dayStartHours = fc.integer({ min: 0, max: 23 });

  it('never returns a future instant', () => {
    fc.assert(
      fc.property(times, dayStartHours, (time, dayStartHour) => {
        const { eatenAt } = getMealTimeOnDate('2027-01-07', time, { now, dayStartHour });
        expect(Date.parse(eatenAt)).toBeLessThanOrEqual(now.getTime());
      }),
    );
  });

  it('keeps a past date for every time and day start', () => {
    fc.assert(
      fc.property(times, dayStartHours, (time, dayStartHour) => {
        expect(getMealTimeOnDate('2027-01-03', time, { now, dayStartHour }).date).toBe(
          '2027-01-03',
        );
      }),
    );
  });
});
