import { randomUUID } from 'node:crypto';
import { copyMeals } from '@katori/core/meals/createMeal';
import { describe, expect, it } from 'vitest';
import { buildMealAt, ROTI } from './builders';

describe('copyMeals', () => {
  const now = new Date('2027-01-07T14:00');
  const breakfast = buildMealAt('2027-01-02T08:20', 'breakfast', [ROTI]);
  const dinner = buildMealAt('2027-01-02T21:00', 'dinner', [ROTI]);
  const clock = { now, dayStartHour: 0 };
  const [breakfastCopy, dinnerCopy] = copyMeals(
    [breakfast, dinner],
    '2027-01-07',
    clock,
    randomUUID,
  );

  it('keeps the foods, the meal type and the clock time', () => {
    expect(breakfastCopy).toMatchObject({
      type: 'breakfast',
      date: '2027-01-07',
      eatenAt: new Date('2027-01-07T08:20').toISOString(),
      items: [ROTI],
    });
  });

  it('times a meal that is still to come at the current instant', () => {
    expect(dinnerCopy).toMatchObject({ type: 'dinner', eatenAt: now.toISOString() });
  });

  it('gives the meal and its items new ids', () => {
    expect(breakfastCopy!.id).not.toBe(breakfast.id);
    expect(breakfastCopy!.items[0]!.id).not.toBe(breakfast.items[0]!.id);
  });

  it('does not share the photo of the original', () => {
    expect(breakfastCopy!.photoKey).toBeNull();
  });
});
