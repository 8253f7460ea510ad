import { expect, it } from 'vitest';
import { applyNote } from '../../../server/src/recognition/applyNote';
import { createContext, createItem, REGION } from './builders';

const PLATE = [createItem('roti'), createItem('dal'), createItem('jeera_rice')];

function applyToPlate(note: string, items = PLATE) {
  return applyNote(items, note, createContext());
}

function getFoodIds(note: string, items = PLATE) {
  return applyToPlate(note, items).items.map(item => item.foodId);
}

it('sets the quantity of a detected food and keeps its region', () => {
  expect(applyToPlate('3 roti').items[0]).toMatchObject({ foodId: 'roti', qty: 3, region: REGION });
});

it('keeps the counted pieces and clears the flag when the note only names the food', () => {
  const [item] = applyToPlate('idli', [createItem('idli', { pieceCount: 5 })]).items;
  expect(item?.qty).toBe(5);
  expect(item?.confidence).toBeGreaterThanOrEqual(0.5);
});

it('renames a look-alike instead of adding a second item', () => {
  expect(getFoodIds('2 paratha and sambar')).toEqual(['paratha', 'sambar', 'jeera_rice']);
});

it('renames a doubtful item to one of its alternatives', () => {
  expect(getFoodIds('poha', [createItem('lemon_rice', { alternativeFoodIds: ['poha'] })])).toEqual([
    'poha',
  ]);
});

it('adds a look-alike when the note also names the detected food', () => {
  expect(getFoodIds('1 paratha and 2 roti')).toEqual(['roti', 'dal', 'jeera_rice', 'paratha']);
});

it('adds a food that the photo does not show', () => {
  expect(getFoodIds('a glass of lassi')).toEqual(['roti', 'dal', 'jeera_rice', 'lassi']);
});

it('removes a negated food with its look-alikes', () => {
  expect(getFoodIds('no rice')).toEqual(['roti', 'dal']);
});

it.each(['3 roti, no ghee', 'bina tel', 'less oil', 'kam tel'])(
  'lowers the oil level for "%s"',
  note => {
    const { items } = applyToPlate(note);
    expect(items.map(item => item.foodId)).toEqual(['roti', 'dal', 'jeera_rice']);
    expect(items[1]?.oilLevel).toBe('light');
    expect(items[1]?.fatG).toBeLessThan(PLATE[1]!.fatG!);
  },
);

it('returns the words that match no food', () => {
  expect(applyToPlate('2 roti and zorblax').unmatched).toEqual(['zorblax']);
});
