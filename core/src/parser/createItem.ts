import type { Food } from '../foods/food.types';
import { getFood } from '../foods/foodTable';
import { changeOilLevel } from '../meals/editAmount';
import { MAX_ITEM_GRAMS } from '../schemas/limits';
import type { FoodAmount } from '../schemas/meal.schemas';
import type { FoodIndex } from '../search/foodIndex';
import { combineAmounts } from './combineAmounts';
import { CONFIDENCE } from './confidence';
import { findSimilarFoods } from './findSimilarFoods';
import { chooseOilLevel, chooseVariant, findWeighedMeat } from './foodVariants';
import { measureFood } from './measureFood';
import { isMetric } from './mergeAmounts';
import type { ParsedItem, ParseOptions } from './parser.types';
import type { Mention, StatedAmount } from './term.types';

const MAX_ALTERNATIVE_COUNT = 4;

type ItemOptions = ParseOptions & { index: FoodIndex };

/** Returns why `foodAmount` cannot be logged, worded for users. */
export function findAmountProblem({ qty, grams }: FoodAmount): string | undefined {
  if (grams === null || Number.isNaN(grams + qty)) {
    return 'the number is unclear';
  }
  if (grams > MAX_ITEM_GRAMS) {
    return `more than ${MAX_ITEM_GRAMS} g`;
  }
  return grams > 0 && qty > 0 ? undefined : 'the amount is zero';
}

function listAlternatives(
  food: Food,
  { words, food: namedFood = food }: Mention,
  amount: StatedAmount,
  options: ItemOptions,
): FoodAmount[] {
  const variants = Object.values(food.variantIds).map(getFood);
  const similarFoods = findSimilarFoods(
    food.category === 'user' ? words.slice(-1) : words,
    options.index,
  ).slice(0, MAX_ALTERNATIVE_COUNT + 1);
  const namesakes = options.index.namesByWord.get(words.at(-1) ?? '') ?? [];
  const userFoods = namesakes
    .map(name => name.food)
    .filter(({ category }) => category === 'user')
    .slice(0, 2);
  return [...new Set([...userFoods, namedFood, ...variants, ...similarFoods])]
    .filter(alternative => alternative !== food)
    .map(alternative => measureFood(alternative, amount, options.portionSizes).foodAmount)
    .filter(foodAmount => !findAmountProblem(foodAmount))
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

export function createItem(matchedFood: Food, mention: Mention, options: ItemOptions): ParsedItem {
  const amount = combineAmounts(mention);
  const baseFood = findWeighedMeat(matchedFood, mention.words, amount) ?? matchedFood;
  const { food, isSubstitute } = chooseVariant(baseFood, mention, options.mode);
  const { foodAmount, isEstimate } = measureFood(food, amount, options.portionSizes);
  const oilLevel = chooseOilLevel(food, mention);
  return {
    ...(oilLevel ? changeOilLevel(foodAmount, food, oilLevel) : foodAmount),
    foodId: food.id,
    confidence: isSubstitute || isEstimate ? CONFIDENCE.doubtful : mention.confidence,
    alternatives: listAlternatives(food, mention, amount, options),
    hasStatedAmount: amount.count !== undefined || isMetric(amount),
    span: { start: mention.start, end: mention.end },
  };
}
