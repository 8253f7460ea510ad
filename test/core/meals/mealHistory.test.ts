import { getRecentFoods, getUsualMeals } from '@katori/core/meals/mealHistory';
import { createQuickAdd } from '@katori/core/meals/quickAdd';
import { describe, expect, it } from 'vitest';
import { buildAmount, buildMealAt, buildSlot } from './builders';

const [poha, tea, dal] = [buildAmount('poha'), buildAmount('tea'), buildAmount('dal')];
const breakfastSlot = buildSlot('2027-01-07T08:30', 'breakfast');

describe('getRecentFoods', () => {
  it('lists a food once, with its last portion', () => {
    const meals = [
      buildMealAt('2027-01-06T08:00', 'breakfast', [{ ...poha, qty: 3 }]),
      buildMealAt('2027-01-05T08:00', 'breakfast', [{ ...poha, qty: 2 }]),
    ];
    expect(getRecentFoods(meals, breakfastSlot)).toMatchObject([{ foodId: 'poha', qty: 3 }]);
  });

  it("ranks this time of day's food above last night's", () => {
    const meals = [
      buildMealAt('2027-01-03T08:00', 'breakfast', [poha]),
      buildMealAt('2027-01-06T21:00', 'dinner', [dal]),
    ];
    expect(getRecentFoods(meals, breakfastSlot).map(food => food.foodId)).toEqual(['poha', 'dal']);
  });

  it('lists a quick-add only when it has a name', () => {
    const quickAdds = [createQuickAdd({ kcal: 300 }), createQuickAdd({ kcal: 700 }, 'Canteen')];
    const meals = [buildMealAt('2027-01-06T13:00', 'lunch', quickAdds)];
    expect(getRecentFoods(meals, breakfastSlot).map(food => food.name)).toEqual(['Canteen']);
  });
});

describe('getUsualMeals', () => {
  const firstBreakfast = buildMealAt('2027-01-04T08:00', 'breakfast', [poha, tea]);
  const secondBreakfast = buildMealAt('2027-01-06T09:00', 'breakfast', [tea, { ...poha, qty: 2 }]);
  const breakfasts = [firstBreakfast, secondBreakfast];

  it('offers the latest of the meals that share their foods', () => {
    expect(getUsualMeals(breakfasts, breakfastSlot)).toEqual([secondBreakfast]);
  });

  it('does not offer a meal that was eaten on one day only', () => {
    expect(getUsualMeals([firstBreakfast, firstBreakfast], breakfastSlot)).toEqual([]);
  });

  it('does not offer breakfast at dinner time', () => {
    expect(getUsualMeals(breakfasts, buildSlot('2027-01-07T20:30', 'dinner'))).toEqual([]);
  });

  it('stops offering breakfasts once a breakfast is logged', () => {
    const meals = [...breakfasts, buildMealAt('2027-01-07T08:00', 'breakfast', [dal, dal])];
    expect(getUsualMeals(meals, breakfastSlot)).toEqual([]);
  });

  it('still offers breakfast after an early tea', () => {
    const earlyTea = buildMealAt('2027-01-07T06:30', 'breakfast', [{ ...tea, kcal: 60 }]);
    expect(getUsualMeals([...breakfasts, earlyTea], breakfastSlot)).toEqual([secondBreakfast]);
  });

  it('offers a mid-morning habit after the usual breakfast', () => {
    const meals = [
      ...['05', '06', '07'].map(day =>
        buildMealAt(`2027-01-${day}T07:00`, 'breakfast', [poha, dal]),
      ),
      ...['05', '06'].map(day => buildMealAt(`2027-01-${day}T10:30`, 'breakfast', [tea])),
    ];
    expect(getUsualMeals(meals, buildSlot('2027-01-07T10:30', 'breakfast'))).toEqual([meals[4]]);
  });

  it('offers the second of two daily teas, and no third', () => {
    const times = ['05T16:00', '05T18:00', '06T16:00', '06T18:00', '07T16:00', '07T18:00'];
    const teas = times.map(time => buildMealAt(`2027-01-${time}`, 'snack', [tea]));
    const slot = buildSlot('2027-01-07T18:00', 'snack');
    expect(getUsualMeals(teas.slice(0, 5), slot)).toEqual([teas[3]]);
    expect(getUsualMeals(teas, slot)).toEqual([]);
  });

  it('offers a usual snack after a different snack', () => {
    const meals = [
      buildMealAt('2027-01-05T17:00', 'snack', [tea]),
      buildMealAt('2027-01-06T17:00', 'snack', [tea]),
      buildMealAt('2027-01-07T16:00', 'snack', [poha]),
    ];
    expect(getUsualMeals(meals, buildSlot('2027-01-07T17:10', 'snack'))).toEqual([meals[1]]);
  });

  it("offers a night worker's morning dinner at its clock time", () => {
    const dinners = ['05', '06'].map(day => buildMealAt(`2027-01-${day}T08:00`, 'dinner', [dal]));
    expect(getUsualMeals(dinners, breakfastSlot)).toEqual([dinners[1]]);
  });
});
