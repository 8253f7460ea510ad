import { parseQuickAdd } from '@katori/core/meals/quickAdd';
import { describe, expect, it } from 'vitest';

describe('parseQuickAdd', () => {
  it.each([
    ['350', 350],
    ['350kcal', 350],
    [' 1,200 Calories. ', 1200],
    ['kcal: 15', 15],
    ['३५० cal', 350],
  ])('reads %j as %d kcal', (text, kcal) => {
    expect(parseQuickAdd(text)).toMatchObject({ kcal, foodId: null, grams: null });
  });

  it('reads macros before or after their names', () => {
    expect(parseQuickAdd('450 kcal, 30 g protein and fat 12,5g, 40c')).toMatchObject({
      kcal: 450,
      proteinG: 30,
      fatG: 12.5,
      carbsG: 40,
    });
  });

  it('leaves a macro that is not stated unknown', () => {
    expect(parseQuickAdd('350 kcal')?.proteinG).toBeNull();
  });

  it.each(['', '2', '2 roti', '200 g', '30 g protein', '200 kcal bar', '-50 kcal', '1 cal 2 cal'])(
    'does not treat %j as a quick-add',
    text => {
      expect(parseQuickAdd(text)).toBeUndefined();
    },
  );
});
