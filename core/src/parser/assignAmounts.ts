import { getUnitGrams } from '../foods/portions';
import { hasStatedUnit, isCountable } from './foodTraits';
import { hasExplicitCount, isBareCount, isMetric } from './mergeAmounts';
import type { AmountTerm, Mention, StatedAmount, Term } from './term.types';
import { hasRole, isMention, splitClauses, splitTerms } from './termQueries';

const MAX_TRAILING_AMOUNT_COUNT = 3;

/** Amounts go to the foods of a clause in the way that has the lowest total of these costs. */
const COSTS = {
  wrongSide: 10,
  conflict: 4,
  noAmount: 1,
  unsuitableUnit: 0.6,
  unusualUnit: 0.2,
  trailing: 0.25,
  keptOrder: -0.05,
};

/** One way to give amounts to a clause's first mentions. */
interface Assignment {
  cost: number;
  amounts: AmountTerm[];
  /** The amounts after the last of those mentions that are left for the next one. */
  remaining: AmountTerm[];
  previous?: Assignment;
}

function isAmount(term: Term): term is AmountTerm {
  return term.kind === 'amount';
}

function isSuitable({ food }: Mention, amount: StatedAmount): boolean {
  if (!food || amount.unit === 'spoon') {
    return !food || !isCountable(food);
  }
  if (amount.ml !== undefined) {
    return food.gramsPerMl !== undefined;
  }
  return amount.unit
    ? getUnitGrams(food, amount.unit) !== undefined
    : !isBareCount(amount) || isCountable(food);
}

function hasUnusualUnit({ food }: Mention, { unit }: StatedAmount): boolean {
  return (
    food !== undefined &&
    unit !== undefined &&
    unit !== 'spoon' &&
    !hasStatedUnit(food, unit === 'bowl' ? 'katori' : unit)
  );
}

function getTrailingCost({ target, amount }: AmountTerm, startsWithFood: boolean): number {
  if (target === 'next') {
    return COSTS.wrongSide;
  }
  // "Dal 1 katori rice 2 katori papad" keeps the order that it starts with.
  if (startsWithFood && !isBareCount(amount) && (hasExplicitCount(amount) || isMetric(amount))) {
    return COSTS.keptOrder;
  }
  // A unit without a count usually completes the food before it, as in "2 bread slices".
  return amount.unit && !isMetric(amount) && !amount.count ? -COSTS.noAmount * 2 : COSTS.trailing;
}

function getCost(
  mention: Mention,
  leading: AmountTerm[],
  trailing: AmountTerm[],
  startsWithFood: boolean,
): number {
  const amounts = [...leading, ...trailing].map(({ amount }) => amount);
  const conflictCount = [hasExplicitCount, isMetric].filter(
    test => amounts.filter(test).length > 1,
  ).length;
  return (
    (amounts.length === 0 ? COSTS.noAmount : 0) +
    conflictCount * COSTS.conflict +
    amounts.filter(amount => hasUnusualUnit(mention, amount)).length * COSTS.unusualUnit +
    amounts.filter(amount => !isSuitable(mention, amount)).length * COSTS.unsuitableUnit +
    leading.filter(({ target }) => target === 'previous').length * COSTS.wrongSide +
    trailing.reduce((cost, term) => cost + getTrailingCost(term, startsWithFood), 0)
  );
}

function getCheapest(assignments: Assignment[]): Assignment {
  return assignments.reduce((best, assignment) =>
    assignment.cost < best.cost ? assignment : best,
  );
}

/** Reads both "2 roti 1 bowl dal" and "roti 2 dal 1 bowl", and any mixture of the two orders. */
function assignWithinClause(clause: Term[], mentions: Mention[]): void {
  const [firstGap = [], ...gaps] = splitTerms(clause, isMention).map(terms =>
    terms.filter(isAmount),
  );
  const leading = firstGap.filter(
    ({ target, amount }) => target !== 'previous' || !isBareCount(amount),
  );
  const startsWithFood = leading.length === 0 && gaps.flat().length > 1;
  let assignments: Assignment[] = [{ cost: 0, amounts: [], remaining: leading }];

  mentions.forEach((mention, position) => {
    const isLast = position === mentions.length - 1;
    const gap = (gaps[position] ?? []).filter(({ target }) => !isLast || target !== 'next');
    const maxCount = Math.min(gap.length, MAX_TRAILING_AMOUNT_COUNT);
    const trailingCounts = isLast
      ? [gap.length]
      : Array.from({ length: maxCount + 1 }, (_, count) => count);
    const previousAssignments = assignments;
    assignments = trailingCounts.map(count =>
      getCheapest(
        previousAssignments.map(previous => ({
          cost:
            previous.cost +
            getCost(mention, previous.remaining, gap.slice(0, count), startsWithFood),
          amounts: [...previous.remaining, ...gap.slice(0, count)],
          remaining: gap.slice(count),
          previous,
        })),
      ),
    );
  });

  let assignment = assignments[0];
  for (const mention of [...mentions].reverse()) {
    mention.amounts.push(...(assignment?.amounts ?? []));
    assignment = assignment?.previous;
  }
}

/** An amount in a clause without food, as in "rice, about 200 g", describes a neighbouring food. */
function getDetachedAmounts(clause: Term[]): AmountTerm[] {
  const isAboutSomethingElse =
    clause.some(term => hasRole(term, 'context', 'counted')) &&
    !clause.some(term => hasRole(term, 'eating'));
  return clause.filter(isAmount).filter(({ amount }) => {
    if (isBareCount(amount)) {
      return hasExplicitCount(amount) && (!isAboutSomethingElse || amount.isAdditional);
    }
    return (
      amount.count !== undefined ||
      isMetric(amount) ||
      amount.times !== undefined ||
      clause.length <= 2
    );
  });
}

/** True for "ended up eating two", whose amount counts none of its own words. */
function isRemarkOnEating(clause: Term[]): boolean {
  const amountPosition = clause.findIndex(isAmount);
  return (
    clause.some(term => hasRole(term, 'eating')) &&
    clause.every(
      (term, position) => !isMention(term) || (term.isFamiliar && position < amountPosition),
    )
  );
}

/** Gives each amount of `terms` to the mention that it measures. */
export function assignAmounts(terms: Term[]): void {
  let previousMention: Mention | undefined;
  let pendingAmounts: AmountTerm[] = [];
  for (const clause of splitClauses(terms)) {
    const mentions = clause.filter(isMention);
    const [firstMention] = mentions;
    if (firstMention && !isRemarkOnEating(clause)) {
      assignWithinClause(clause, mentions);
      if (firstMention.amounts.length === 0) {
        firstMention.amounts = pendingAmounts.filter(({ amount }) => !isBareCount(amount));
      }
      pendingAmounts = [];
      const dishes = mentions.filter(({ isFamiliar }) => !isFamiliar);
      previousMention =
        dishes.filter(({ food }) => food).at(-1) ?? dishes.at(-1) ?? previousMention;
    } else {
      (previousMention?.amounts ?? pendingAmounts).push(...getDetachedAmounts(clause));
    }
  }
}

/** Copies the amount of "dal and rice, 1 bowl each" to the `mentions` of its sentence that have none. */
export function distributeEachAmount(mentions: Mention[]): void {
  const shared = mentions.find(({ amounts }) => amounts.length === 1 && amounts[0]?.amount.isEach);
  for (const mention of mentions) {
    if (shared && mention.amounts.length === 0) {
      mention.amounts = shared.amounts;
    }
  }
}
