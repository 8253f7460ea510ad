import type { AmountTerm, Measure, StatedAmount, Term } from './term.types';
import { findNeighbour, hasRole } from './termQueries';

export function hasMeasure({ unit, grams, ml, inches, times }: StatedAmount): boolean {
  return (unit ?? grams ?? ml ?? inches ?? times) !== undefined;
}

export function isMetric({ grams, ml }: StatedAmount): boolean {
  return (grams ?? ml) !== undefined;
}

export function hasExplicitCount(amount: StatedAmount): boolean {
  return amount.count !== undefined && !amount.isCountImplicit;
}

export function isBareCount(amount: StatedAmount): boolean {
  return amount.count !== undefined && !hasMeasure(amount);
}

function applyMeasure(amount: StatedAmount, measure: Measure, needsCount: boolean): StatedAmount {
  if ('unit' in measure) {
    const isOneUnit = amount.count === undefined && !needsCount;
    return { ...amount, ...measure, ...(isOneUnit && { count: 1, isCountImplicit: true }) };
  }
  if (amount.count === undefined && needsCount) {
    return amount;
  }
  const { count = 1, isCountImplicit, ...rest } = amount;
  if ('inches' in measure) {
    return { ...rest, inches: count };
  }
  if ('grams' in measure) {
    return { ...rest, grams: count * measure.grams };
  }
  return 'ml' in measure
    ? { ...rest, ml: count * measure.ml }
    : { ...rest, times: count * measure.times };
}

/** Returns `amount` with `term` added, or `undefined` when `term` cannot continue it. */
function extendAmount(amount: StatedAmount, term: Term): StatedAmount | undefined {
  switch (term.kind) {
    case 'number':
      if (term.isImplicit && amount.count !== undefined && !isMetric(amount)) {
        return amount.unit && term.end - term.start <= 'an'.length ? undefined : amount;
      }
      if (hasMeasure(amount) || hasExplicitCount(amount)) {
        return undefined;
      }
      return { ...amount, count: term.value, isCountImplicit: term.isImplicit };
    case 'unit':
      if (isMetric(amount) && 'unit' in term.measure) {
        return { ...amount, unit: term.measure.unit };
      }
      return hasMeasure(amount) ? undefined : applyMeasure(amount, term.measure, term.needsCount);
    case 'size':
      return { ...amount, sizeFactor: term.factor };
    case 'servingFactor':
      return hasMeasure(amount) || hasExplicitCount(amount)
        ? undefined
        : { servingFactor: term.factor };
    case 'andAHalf':
      return {
        ...amount,
        count: (amount.count ?? Number(isMetric(amount))) + 0.5,
        isCountImplicit: false,
        isPerUnit: isMetric(amount),
        isAdditional: true,
      };
    case 'each':
      return { ...amount, isEach: true };
    case 'more':
      return { ...amount, isAdditional: true };
    default:
      return undefined;
  }
}

function joinAmountTerms(terms: Term[]): Term[] {
  const joined: Term[] = [];
  let openTerm: AmountTerm | undefined;
  for (const term of terms) {
    const extended = openTerm && extendAmount(openTerm.amount, term);
    if (openTerm && extended) {
      openTerm.amount = extended;
      openTerm.end = term.end;
      continue;
    }
    const amount = extendAmount({}, term);
    if (amount) {
      // After a food, as in "2 roti and a half bowl of dal", the "and" separates.
      if (term.kind === 'andAHalf') {
        joined.push({ ...term, kind: 'separator', separator: 'and' });
      }
      openTerm = { kind: 'amount', amount, start: term.start, end: term.end };
      joined.push(openTerm);
    } else {
      openTerm = hasRole(term, 'descriptor') ? openTerm : undefined;
      joined.push(term);
    }
  }
  return joined;
}

function isAdjective(term: Term): boolean {
  return hasRole(term, 'descriptor', 'link') || term.kind === 'style';
}

/** Returns `term` with the neighbour that it must belong to, or nothing when it measures no food. */
function resolveTarget(terms: Term[], position: number, term: AmountTerm): AmountTerm[] {
  const { amount } = term;
  const previous = findNeighbour(terms, position, 'previous', isAdjective);
  const next = findNeighbour(terms, position, 'next', isAdjective);
  const isTimeOrPrice =
    isBareCount(amount) &&
    (hasRole(terms[position + 1], 'counted', 'link') || hasRole(previous, 'label'));
  // The 2 of "Meal 2: oats".
  const isHeading =
    isBareCount(amount) &&
    hasRole(next, 'punctuation') &&
    (previous?.kind === 'word' || hasRole(previous, 'context', 'counted'));
  if (isTimeOrPrice || isHeading || Object.keys(amount).length === 0) {
    return [];
  }
  if (hasRole(terms[position + 1], 'of')) {
    return [{ ...term, target: 'next' }];
  }
  const isArticle = !hasMeasure(amount) && !hasExplicitCount(amount);
  if (isArticle && hasRole(next, 'context', 'counted', 'grammar', 'eating', 'label')) {
    return [];
  }
  if (isArticle && amount.count !== undefined) {
    return [{ ...term, target: 'next' }];
  }
  const endsPhrase = isBareCount(amount) && hasRole(next, 'grammar', 'eating', 'label');
  return hasRole(previous, 'apposition') || endsPhrase ? [{ ...term, target: 'previous' }] : [term];
}

/** True for the "steel" of "2 steel glasses". */
function describesUnit(terms: Term[], position: number): boolean {
  const term = terms[position];
  const isBetween =
    terms[position - 1]?.kind === 'number' &&
    findNeighbour(terms, position, 'next', isAdjective)?.kind === 'unit';
  return isBetween && term?.kind === 'word' && term.isFamiliar;
}

/** Replaces the numbers, sizes and units of `terms` with amounts, and drops times and prices. */
export function mergeAmounts(terms: Term[]): Term[] {
  const joined = joinAmountTerms(terms.filter((_, position) => !describesUnit(terms, position)));
  return joined.flatMap((term, position): Term[] =>
    term.kind === 'amount' ? resolveTarget(joined, position, term) : [term],
  );
}
