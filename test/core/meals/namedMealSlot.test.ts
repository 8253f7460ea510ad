import { getNamedMealSlot } from '@katori/core/meals/namedMealSlot';
import { describe, expect, it } from 'vitest';

describe('getNamedMealSlot', () => {
  const clock = { now: new Date('2027-01-07T17:00'), dayStartHour: 0 };

  it.each([
    ['2 roti', 'snack', '2027-01-07'],
    ['I had poha for Breakfast', 'breakfast', '2027-01-07'],
    ['नाश्ते में पोहा', 'breakfast', '2027-01-07'],
    ['dal for lunch yesterday', 'lunch', '2027-01-06'],
    ["yesterday's lunch: dal", 'lunch', '2027-01-06'],
    ['biryani last night', 'dinner', '2027-01-06'],
    ["last night's biryani", 'snack', '2027-01-07'],
    ['dal from lunch', 'snack', '2027-01-07'],
    ['2 dinner rolls', 'snack', '2027-01-07'],
    ['poha for breakfast and dal for lunch', 'snack', '2027-01-07'],
  ])('reads %j at 17:00 as the %s of %s', (text, type, date) => {
    expect(getNamedMealSlot(text, clock)).toMatchObject({ type, date });
  });

  it('keeps a date that the user chose', () => {
    expect(getNamedMealSlot('dal yesterday', clock, '2027-01-02').date).toBe('2027-01-02');
  });
});
