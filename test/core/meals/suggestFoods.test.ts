import { suggestFoods } from '@katori/core/meals/suggestFoods';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

describe('suggestFoods', () => {
  it.each([
    ['idl', 'Idli'],
    ['2 roti, 3 idl', '2 roti, 3 Idli'],
    ['half a bowl of palak pa', 'half a bowl of Palak paneer'],
    ['do katori palak pa', 'do katori Palak paneer'],
    ['150g palak pa', '150g Palak paneer'],
    ['1,5 katori sambh', '1,5 katori Sambar'],
    ['a bowl of sambar', 'a bowl of Sambar'],
    ['two idli', 'two Idli'],
    ['2 roti 3 idl', '2 roti 3 Idli'],
    ['roti curd sambh', 'roti curd Sambar'],
    ['cold cof', 'Cold coffee'],
    ['2 do', '2 Dosa'],
  ])('completes %j to %j', (text, expected) => {
    expect(suggestFoods(text, {}, 6).map(({ completedText }) => completedText)).toContain(expected);
  });

  it("gives a suggestion the typed amount in the user's measures", () => {
    const [suggestion] = suggestFoods('3 roti', { portionSizes: { rotiGrams: 50 } }, 1);
    expect(suggestion!.amount).toMatchObject({ foodId: 'roti', qty: 3, grams: 150 });
  });

  it('counts an earlier food without a separator as preceding text', () => {
    expect(suggestFoods('2 roti 3 idl', {}, 1)[0]!.precedingText).toBe('2 roti');
  });

  it.each(['2 roti and dal', '2 roti, 1 katori dal'])(
    'ends the preceding text of %j at its last food',
    text => {
      expect(suggestFoods(text, {}, 1)[0]!.precedingText).toBe('2 roti');
    },
  );

  it.each(['', '2', '2 roti, ', '2 roti and ', '200 g ', 'a bowl of ', '5 kg rice'])(
    'suggests nothing for %j',
    text => {
      expect(suggestFoods(text, {}, 6)).toEqual([]);
    },
  );

  it('never changes the phrases before the last', () => {
    fc.assert(
      fc.property(fc.string(), prefix => {
        const [suggestion] = suggestFoods(`${prefix}, idl`, {}, 1);
        expect(suggestion!.completedText).toBe(`${prefix}, Idli`);
      }),
    );
  });
});
