import { roundNumber } from '@katori/core/numbers/roundNumber';

const NUMBER_FORMATS = {
  0: new Intl.NumberFormat('en-IN', { maximumFractionDigits: 0 }),
  1: new Intl.NumberFormat('en-IN', { maximumFractionDigits: 1 }),
  2: new Intl.NumberFormat('en-IN', { maximumFractionDigits: 2 }),
};

export function formatNumber(value: number, maxDecimalCount: 0 | 1 | 2 = 0): string {
  // Hermes delegates to platform formatters that round half to even, so round first.
  return NUMBER_FORMATS[maxDecimalCount].format(roundNumber(value, maxDecimalCount));
}

export function formatKcal(kcal: number): string {
  return `${formatNumber(kcal)} kcal`;
}

/** Formats `count` with `noun` in the singular or the regular plural, such as "2 days". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
