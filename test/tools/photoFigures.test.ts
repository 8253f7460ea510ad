import { expect, it } from 'vitest';
import {
  getDishFigures,
  getMealFigures,
  type ScannedPhoto,
} from '../../tools/evaluation/photos/accuracyFigures';
import { createItem } from '../server/recognition/builders';

function createScan(labels: string[], items: ScannedPhoto['items']) {
  return { labels, items } as ScannedPhoto;
}

it('counts a variant as right, an alternative as top-5 only, and a rejected photo as wrong', () => {
  const figures = getDishFigures([
    createScan(['paratha'], [createItem('aloo_paratha')]),
    createScan(['poha'], [createItem('upma', { alternativeFoodIds: ['poha'] })]),
    createScan(['idli'], [createItem('sambar'), createItem('idli')]),
    createScan(['dosa'], []),
  ]);
  expect(figures).toMatchObject({ 'Top-1': '25.0% (1 of 4)', 'Top-5': '50.0% (2 of 4)' });
});

it('counts each food family once per meal', () => {
  const items = ['roti', 'naan', 'dal'].map(foodId => createItem(foodId));
  expect(
    getMealFigures([createScan(['any_bread', 'any_curry', 'any_rice', 'salad'], items)]),
  ).toMatchObject({
    'Family recall': '25.0% (1 of 4)',
    'Family precision': '50.0% (1 of 2)',
  });
});
