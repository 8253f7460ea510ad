import { join } from 'node:path';
import { parseMeal } from '@katori/core/parser/parseMeal';
import { CONFIDENCE_THRESHOLD } from '@katori/core/schemas/meal.schemas';
import { z } from 'zod';
import { formatShare } from '../formatShare';
import { readCsvRows } from './readCsvRows';

interface MenuCoverageOptions {
  minMenuCount: number;
  maxMenuCount: number;
  shouldListMatches: boolean;
}

const menuRowSchema = z.object({ name: z.string(), restaurants: z.coerce.number() });

/** Prints how many menu names resolve to a food. Whether a match is sensible needs a reader. */
export function reportMenuCoverage(dataDirectory: string, options: MenuCoverageOptions): void {
  const { minMenuCount, maxMenuCount, shouldListMatches } = options;
  const results = readCsvRows(join(dataDirectory, 'names_zomato_menu.csv'), menuRowSchema)
    .filter(row => row.restaurants >= minMenuCount && row.restaurants <= maxMenuCount)
    .map(({ name }) => ({ name, items: parseMeal(name).items }));
  if (shouldListMatches) {
    for (const { name, items } of results) {
      const matches = items.map(item => `${item.foodId} (${item.confidence.toFixed(2)})`);
      console.log(`${name}: ${matches.join(', ')}`);
    }
  }
  const resolvedResults = results.filter(({ items }) => items.length > 0);
  const confidentResults = resolvedResults.filter(({ items }) =>
    items.every(item => item.confidence >= CONFIDENCE_THRESHOLD),
  );
  console.log(
    `Menu names: ${formatShare(resolvedResults.length, results.length)} resolve to a food,`,
    `${formatShare(confidentResults.length, results.length)} without a low-confidence flag`,
  );
}
