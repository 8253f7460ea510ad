import type { Unit } from '../foods/food.types';
import { getSynonyms } from '../search/synonyms';
import { hasExplicitCount, isMetric } from './mergeAmounts';
import type { Mention, StatedAmount } from './term.types';

function combineCounts(
  first: StatedAmount,
  second: StatedAmount,
  isLeading: boolean,
): StatedAmount {
  const [firstCount = 1, secondCount = 1] = [first.count, second.count];
  if (second.isAdditional) {
    return { count: firstCount + secondCount };
  }
  // "2 plates of 6 momos" multiplies, while "1 plate momos (6 pieces)" restates.
  if ((isLeading && (first.unit || firstCount < 1 || secondCount < 1)) || second.isEach) {
    return { count: firstCount * secondCount, unit: second.unit };
  }
  // "2 bowls of rice, ate half".
  if (secondCount < 1 && !second.unit) {
    return { count: firstCount * secondCount };
  }
  return { count: secondCount, unit: second.unit };
}

function combinePair(first: StatedAmount, second: StatedAmount, isLeading: boolean): StatedAmount {
  const combined = { ...first, ...second };
  if (hasExplicitCount(second)) {
    const hasTwoCounts =
      hasExplicitCount(first) || (first.count !== undefined && second.isAdditional);
    return {
      ...combined,
      ...(hasTwoCounts && combineCounts(first, second, isLeading)),
      isCountImplicit: false,
    };
  }
  if (hasExplicitCount(first)) {
    // A weight between a count and its food is the weight of one: "2 x 100 g paneer".
    const isPerUnit = combined.isPerUnit || (isLeading && isMetric(second));
    return {
      ...combined,
      count: first.count,
      isCountImplicit: false,
      unit: first.unit ?? second.unit,
      isPerUnit,
    };
  }
  return { ...combined, unit: first.unit ?? second.unit };
}

/** Returns the unit that a name implies for a bare count, as in "2 cheese slices" or "3 egg omelette". */
function findImpliedUnit({ food, words }: Mention): Unit | undefined {
  if (food?.category === 'egg') {
    return words.some(word => getSynonyms('egg').includes(word)) ? 'piece' : food.portions[0].unit;
  }
  return food?.portions.find(({ unit }) => words.includes(unit))?.unit;
}

/** Merges everything that the text says about the amount of `mention`. */
export function combineAmounts(mention: Mention): StatedAmount {
  const amount = mention.amounts.reduce<StatedAmount>(
    (combined, term) => combinePair(combined, term.amount, term.start < mention.end),
    {},
  );
  return hasExplicitCount(amount)
    ? { ...amount, unit: amount.unit ?? findImpliedUnit(mention) }
    : amount;
}
