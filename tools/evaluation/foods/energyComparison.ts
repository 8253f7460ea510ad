import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getFood } from '@katori/core/foods/foodTable';
import { parse } from 'yaml';
import { z } from 'zod';
import { getQuantile } from '../../bench/statistics';
import { readCsvRows } from './readCsvRows';

interface EnergyComparison {
  foodId: string;
  kcal: number;
  referenceKcal: number;
  differencePercent: number;
}

const OUTLIER_PERCENT = 30;

const referenceCodesSchema = z.record(z.string(), z.record(z.string(), z.array(z.coerce.string())));
const referenceRowSchema = z.object({ code: z.string(), kcal: z.coerce.number() });

/** Prints the median difference in kcal per 100 g from each reference table, and the outliers. */
export function reportEnergyDifferences(dataDirectory: string): void {
  const referenceCodes = referenceCodesSchema.parse(
    parse(readFileSync(new URL('referenceCodes.yaml', import.meta.url), 'utf8')),
  );
  const allComparisons: EnergyComparison[] = [];
  for (const [fileName, codesByFoodId] of Object.entries(referenceCodes)) {
    const comparisons = compareEnergy(join(dataDirectory, fileName), codesByFoodId);
    allComparisons.push(...comparisons);
    printSummary(fileName, comparisons);
    for (const { foodId, kcal, referenceKcal, differencePercent } of comparisons) {
      if (Math.abs(differencePercent) > OUTLIER_PERCENT) {
        console.log(`  ${foodId}: ${kcal.toFixed(0)} kcal, reference ${referenceKcal.toFixed(0)}`);
      }
    }
  }
  printSummary('All tables', allComparisons);
}

function printSummary(label: string, comparisons: EnergyComparison[]): void {
  const differences = comparisons.map(comparison => comparison.differencePercent);
  console.log(
    `${label}: ${comparisons.length} comparisons,`,
    `median absolute difference ${getQuantile(differences.map(Math.abs), 0.5).toFixed(1)}%,`,
    `median signed difference ${getQuantile(differences, 0.5).toFixed(1)}%`,
  );
}

function compareEnergy(path: string, codesByFoodId: Record<string, string[]>): EnergyComparison[] {
  const rows = readCsvRows(path, referenceRowSchema);
  return Object.entries(codesByFoodId).map(([foodId, codes]) => {
    const matchingRows = rows.filter(row => codes.includes(row.code));
    if (matchingRows.length !== codes.length) {
      throw new Error(`${path} lacks one of the codes of ${foodId}: ${codes.join(', ')}`);
    }
    const { kcal } = getFood(foodId).per100g;
    const referenceKcal = getQuantile(
      matchingRows.map(row => row.kcal),
      0.5,
    );
    return { foodId, kcal, referenceKcal, differencePercent: (kcal / referenceKcal - 1) * 100 };
  });
}
