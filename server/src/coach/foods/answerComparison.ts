import type { FoodCategory } from '@katori/core/foods/food.types';
import { type Amount, createFoodAmount } from '@katori/core/foods/foodAmount';
import type { AnswerBuilder, CoachContext } from '../coach.types';
import {
  formatAmountWithWeight,
  formatBullets,
  formatFoodName,
  formatNutrient,
  formatNutrients,
  formatSubject,
  joinParagraphs,
  joinSentences,
  NUTRIENT_NAMES,
} from '../formatting';
import type { FoodMention, FoodNutrient, Question } from '../language/question.types';
import { findCondition } from '../safety/conditions';
import { keepFirstOfEach } from '../suggestions/rankOptions';
import { describeUnknownFoods, formatMention, MAIN_NUTRIENTS } from './answerFoodFact';
import { hasDrawback } from './answerFoodVerdict';
import { listFoodNutrients } from './foodTraits';

const MAX_COMPARED_FOOD_COUNT = 4;
/** Values within this fraction of each other count as about equal. */
const SIMILAR_FRACTION = 0.15;
const STARCHY_CARBS_G = 15;
const CONCENTRATED_CATEGORIES: FoodCategory[] = [
  'staple',
  'packaged',
  'supplement',
  'nut',
  'snack',
];
const WEIGHED_CATEGORIES: FoodCategory[] = ['dairy', 'nut', 'fruit', 'vegetable', 'staple'];

function isSimilar(first: number, second: number): boolean {
  return Math.abs(first - second) <= SIMILAR_FRACTION * Math.max(first, second);
}

/** Returns one amount that suits all the foods, or `undefined` to compare usual servings. */
function findCommonAmount(
  mentions: FoodMention[],
  nutrient: FoodNutrient | undefined,
): Amount | undefined {
  const units = new Set(mentions.map(({ food }) => food.portions[0].unit));
  if (units.size === 1 && !units.has('piece') && !units.has('serving')) {
    return { qty: 1 };
  }
  if (mentions.every(({ food }) => food.category === 'bread')) {
    return { qty: 1 };
  }
  if (units.has('tsp')) {
    return { grams: 10 };
  }
  const isWeighed = ({ food }: FoodMention): boolean =>
    WEIGHED_CATEGORIES.includes(food.category) || /^(boiled|steamed)_/.test(food.id);
  // 100 g of oats or whisky is several servings, unlike 100 g of a cooked dish.
  const concentratedCount = mentions.filter(
    ({ food }) =>
      CONCENTRATED_CATEGORIES.includes(food.category) && food.portions[0].unit !== 'piece',
  ).length;
  const hasUnlikeServings =
    mentions.some(({ food }) => food.category === 'alcohol') ||
    (!mentions.every(isWeighed) && concentratedCount > 0 && concentratedCount < mentions.length);
  const isAboutDensity = nutrient !== undefined && nutrient !== 'kcal';
  return hasUnlikeServings && !isAboutDensity ? undefined : { grams: 100 };
}

/** Adds the usual serving to figures that are per 100 g. */
function formatComparedFood(
  mention: FoodMention,
  nutrients: FoodNutrient[],
  context: CoachContext,
): string {
  const figures = `${formatMention(mention)}: ${formatNutrients(mention.item, nutrients)}`;
  const serving = createFoodAmount(mention.food, undefined, context.portionSizes);
  return mention.item.unit === 'portion' &&
    !mention.item.hasStatedAmount &&
    serving.grams !== mention.item.grams
    ? `${figures}. A usual serving, ${formatAmountWithWeight(serving)}, has ${formatNutrient('kcal', serving.kcal)}.`
    : figures;
}

function convertToCommonBasis(
  mentions: FoodMention[],
  nutrient: FoodNutrient | undefined,
  context: CoachContext,
): FoodMention[] {
  const statedItems = mentions.map(({ item }) => item).filter(item => item.hasStatedAmount);
  const [statedItem] = statedItems;
  const sharedGrams =
    statedItems.length === 1 && statedItem?.unit === 'portion' ? statedItem.grams : null;
  if (statedItem && sharedGrams === null) {
    return mentions;
  }
  const amount =
    sharedGrams === null ? findCommonAmount(mentions, nutrient) : { grams: sharedGrams };
  return mentions.map(mention => ({
    ...mention,
    item: {
      ...mention.item,
      ...createFoodAmount(mention.food, amount, context.portionSizes),
      foodId: mention.food.id,
    },
  }));
}

function judgeNutrient(
  mentions: FoodMention[],
  nutrient: FoodNutrient,
  direction: 'more' | 'less',
): string | undefined {
  const asksForLess = direction === 'less';
  const getValue = ({ item }: FoodMention): number => item[nutrient] ?? 0;
  const [first, second] = mentions.toSorted(
    (left, right) => (getValue(right) - getValue(left)) * (asksForLess ? -1 : 1),
  );
  if (!first || !second || mentions.some(({ item }) => item[nutrient] === null)) {
    return undefined;
  }
  const isPer100g = mentions.every(({ item }) => item.grams === 100);
  const figures = `${formatNutrient(nutrient, getValue(first))} against ${formatNutrient(nutrient, getValue(second))} for ${formatFoodName(second.food.name)}${isPer100g ? ', per 100 g' : ''}`;
  const lessWord = nutrient === 'kcal' || nutrient === 'carbsG' ? 'fewer' : 'less';
  return isSimilar(getValue(first), getValue(second))
    ? `There is little difference in ${NUTRIENT_NAMES[nutrient]}: ${formatFoodName(first.food.name)} has ${figures}.`
    : `${first.food.name} has ${asksForLess ? lessWord : 'more'} ${NUTRIENT_NAMES[nutrient]}: ${figures}.`;
}

/** Scores how filling a food is for its calories: grams of protein and, doubled, fiber per 100 kcal. */
function getSatietyScore({ food, item }: FoodMention): number {
  const score = (100 * ((item.proteinG ?? 0) + 2 * (item.fiberG ?? 0))) / Math.max(1, item.kcal);
  return hasDrawback(food) ? score / 2 : score;
}

function judgeForGoal(
  mentions: FoodMention[],
  { gloss }: Question,
  { goal }: CoachContext,
): string {
  const isGaining =
    (/\b(weightgain|musclegain|postworkout)\b/.test(gloss) && !/\bfattening\b/.test(gloss)) ||
    (!/\b(weightloss|fattening)\b/.test(gloss) && (goal.goal === 'gain' || goal.goal === 'muscle'));
  const getScore = (mention: FoodMention): number =>
    isGaining
      ? (mention.item.proteinG ?? 0) + 2
      : (getSatietyScore(mention) + 4) / Math.sqrt(mention.item.kcal + 50);
  const [best, ...others] = mentions.toSorted(
    (first, second) => getScore(second) - getScore(first),
  );
  const next = best && others.find(other => !isSimilar(getScore(best), getScore(other)));
  if (!best || !next) {
    const kcalValues = mentions.map(({ item }) => item.kcal);
    return isGaining || isSimilar(Math.min(...kcalValues), Math.max(...kcalValues))
      ? 'There is little difference between them, so choose the one you enjoy and watch the portion.'
      : joinSentences(
          judgeNutrient(mentions, 'kcal', 'less'),
          'Otherwise there is little difference, so watch the portion.',
        );
  }
  const bestNames = [best, ...others.slice(0, others.indexOf(next))].map(({ food }) =>
    formatFoodName(food.name),
  );
  const subject = formatSubject(bestNames.join(' or '));
  if (isGaining) {
    return `For muscle and recovery, ${subject} the better choice, with more protein.`;
  }
  const isLighter = best.item.kcal < next.item.kcal && !isSimilar(best.item.kcal, next.item.kcal);
  const purpose =
    goal.goal === 'lose' || /\bweightloss\b/.test(gloss) ? 'weight loss' : 'everyday eating';
  return `For ${purpose}, ${subject} the better choice, with ${isLighter ? 'fewer calories' : 'more protein or fiber for its calories'}. Either can fit your ${goal.calorieGoal} kcal day.`;
}

/** For blood sugar, fiber separates two starchy foods better than their similar carbohydrate. */
function judgeForCondition(mentions: FoodMention[], nutrient: FoodNutrient): string | undefined {
  const areStarchy =
    nutrient === 'carbsG' && mentions.every(({ item }) => (item.carbsG ?? 0) > STARCHY_CARBS_G);
  return areStarchy
    ? joinSentences(
        judgeNutrient(mentions, 'fiberG', 'more'),
        'Fiber slows the rise in blood sugar, but the portion matters most.',
      )
    : judgeNutrient(mentions, nutrient, 'less');
}

export const answerComparison: AnswerBuilder = (question, context) => {
  const isAboutCalories = /\b(light|heavier)\b/.test(question.gloss);
  const [nutrient] = [
    ...listFoodNutrients(question),
    ...(isAboutCalories ? ['kcal' as const] : []),
  ];
  const namedFoods = keepFirstOfEach(
    [...question.foods, ...question.excludedFoods],
    ({ food }) => food,
  );
  if (namedFoods.length < 2) {
    return undefined;
  }
  const mentions = convertToCommonBasis(
    namedFoods.slice(0, MAX_COMPARED_FOOD_COUNT),
    nutrient,
    context,
  );
  const condition = findCondition(question);
  const [conditionNutrient] = condition?.nutrients ?? [];
  const direction = /\b(less|least|low|reduce|light)\b/.test(question.gloss) ? 'less' : 'more';
  const verdict =
    (nutrient && judgeNutrient(mentions, nutrient, direction)) ??
    (conditionNutrient && judgeForCondition(mentions, conditionNutrient)) ??
    judgeForGoal(mentions, question, context);
  const nutrients = [...MAIN_NUTRIENTS, ...listFoodNutrients(question)];
  return {
    text: joinParagraphs(
      joinSentences(
        question.untrackedNutrient &&
          `Katori does not track ${question.untrackedNutrient}, so I can compare only the rest.`,
        verdict,
      ),
      formatBullets(mentions.map(mention => formatComparedFood(mention, nutrients, context))),
      condition && `With ${condition.name}, ask your doctor what portion suits you.`,
      describeUnknownFoods(question),
    ),
  };
};
