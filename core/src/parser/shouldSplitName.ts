import { getUnitGrams } from '../foods/portions';
import type { FoodIndex } from '../search/foodIndex';
import { isCountable } from './foodTraits';
import { matchKeyword } from './keywords';
import { matchFoodNames, type NameMatch, type NameToken } from './matchFoodNames';
import type { Token } from './term.types';
import { MENU_CATEGORIES } from './vocabulary/dishWords';

interface MatchContext {
  tokens: Token[];
  nameTokens: NameToken[];
  /** Where the match starts. */
  position: number;
  index: FoodIndex;
}

type AmountKind = 'count' | 'vessel' | 'metric';

function getAmountKind(tokens: Token[], position: number): AmountKind | undefined {
  const keyword = position < 0 ? undefined : matchKeyword(tokens, position)?.keyword;
  if (keyword?.kind === 'number') {
    return keyword.value > 1 ? 'count' : 'vessel';
  }
  if (keyword?.kind !== 'unit') {
    return undefined;
  }
  if ('unit' in keyword.measure) {
    return ['piece', 'slice'].includes(keyword.measure.unit) ? 'count' : 'vessel';
  }
  return 'metric';
}

/** Returns the kind of an amount that follows a name and has no food of its own after it. */
function getTrailingAmountKind(tokens: Token[], end: number): AmountKind | undefined {
  const kinds = [getAmountKind(tokens, end), getAmountKind(tokens, end + 1)];
  const nextPosition = end + (kinds[1] ? 2 : 1);
  const endsClause =
    nextPosition >= tokens.length ||
    matchKeyword(tokens, nextPosition)?.keyword.kind === 'separator';
  return kinds[0] && endsClause ? (kinds[1] ?? kinds[0]) : undefined;
}

/** Returns the two foods that the matched words also spell, such as idli and sambar. */
function findParts(match: NameMatch, context: MatchContext): [NameMatch, NameMatch] | undefined {
  const { nameTokens, position, index } = context;
  const span = nameTokens.slice(position, position + match.tokenCount);
  for (const first of matchFoodNames(span, 0, index)) {
    const secondStart = first.tokenCount + (match.conjunction ? 1 : 0);
    const second = matchFoodNames(span, secondStart, index).find(
      ({ tokenCount }) => secondStart + tokenCount === span.length,
    );
    if (second) {
      return [first, second];
    }
  }
  return undefined;
}

/** "Plate idli" is a dish, but in "1 plate idli" the plate is a unit. */
function startsWithUnit(
  match: NameMatch,
  { tokens, nameTokens, position, index }: MatchContext,
): boolean {
  const [first, ...rest] = nameTokens.slice(position, position + match.tokenCount);
  const measure = first?.keyword?.kind === 'unit' ? first.keyword.measure : undefined;
  if (
    !measure ||
    !('unit' in measure) ||
    match.words.length === 1 ||
    !getAmountKind(tokens, position - 1)
  ) {
    return false;
  }
  return matchFoodNames(rest, 0, index).some(({ food }) =>
    getUnitGrams(food, measure.unit === 'spoon' ? 'tbsp' : measure.unit),
  );
}

/**
 * Decides whether words that match one name mean two foods here. "1 plate idli sambar" is one
 * dish, but the 3 of "3 idli sambar" counts idlis, and "40 g oats with milk" weighs only the oats.
 */
export function shouldSplitName(match: NameMatch, context: MatchContext): boolean {
  if (startsWithUnit(match, context)) {
    return true;
  }
  const { tokens, position } = context;
  const isCombination = match.food.category === 'combination';
  const mayBeTwoFoods = isCombination || match.isReordered || match.conjunction === 'with';
  const parts = mayBeTwoFoods && match.food.category !== 'user' && findParts(match, context);
  if (!parts) {
    return false;
  }
  if (match.isReordered) {
    // "Momos chicken" and "bhindi aloo" are one dish each, while "roti paneer" is a list.
    const namesMainIngredient =
      MENU_CATEGORIES.includes(parts[0].food.category) || parts[0].words.includes('biryani');
    return !namesMainIngredient && match.food.category !== 'sabzi';
  }

  const leadingKind = getAmountKind(
    tokens,
    position - (tokens[position - 1]?.word === 'of' ? 2 : 1),
  );
  const trailingKind = getTrailingAmountKind(tokens, position + match.tokenCount);
  if (match.conjunction) {
    return (
      trailingKind !== undefined ||
      leadingKind === 'metric' ||
      (isCombination && leadingKind === 'count')
    );
  }
  return (
    (leadingKind !== undefined && trailingKind !== undefined && trailingKind !== 'metric') ||
    (leadingKind === 'count' && isCountable(parts[0].food)) ||
    (trailingKind === 'count' && isCountable(parts[1].food))
  );
}
