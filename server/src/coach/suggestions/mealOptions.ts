import type { Food, FoodCategory } from '@katori/core/foods/food.types';
import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { getAllFoods, getFood } from '@katori/core/foods/foodTable';
import { roundToMultiple } from '@katori/core/numbers/roundNumber';
import { sumNutrients } from '@katori/core/nutrition/totals';
import type { CoachSuggestion } from '@katori/core/schemas/coach.schemas';
import type { MealType } from '@katori/core/schemas/common.schemas';
import type { NutrientTotals } from '@katori/core/schemas/diary.schemas';
import type { FoodAmount } from '@katori/core/schemas/meal.schemas';
import type { CoachContext } from '../coach.types';
import { CATEGORY_PATTERNS, isSameKindOfFood } from '../foods/foodTraits';
import { capitalizeText, formatAmount, formatList } from '../formatting';
import { findMatchingKeys } from '../language/patterns';
import type { FoodMention, Question } from '../language/question.types';
import { MEAL_TEMPLATES, type MealPart, type MealTemplate, TAG_PATTERNS } from './mealTemplates';
import { findRestrictions, isFoodAllowed } from './restrictions';

/** The factors by which a template's first and second food may be scaled. */
const PART_FACTORS = [
  [1, 1],
  [0.5, 1],
  [1.5, 1],
  [1, 1.5],
  [1.5, 1.5],
  [2, 1.5],
  [1, 2],
  [2, 2],
];
const SERVED_WITH_STAPLE: FoodCategory[] = [
  'dal',
  'sabzi',
  'curry',
  'paneer',
  'chicken',
  'meat',
  'seafood',
];
const MAX_DISH_COUNT = 8;
const MAX_TITLE_LENGTH = 400;

/** A template at one size. */
export interface MealOption {
  template: MealTemplate;
  items: FoodAmount[];
  totals: NutrientTotals;
  /** How many of the tags and foods that the question asks for the meal has. */
  matchCount: number;
}

function createPart(food: Food): MealPart {
  return { food, quantity: food.servingQuantity, isWeighed: false };
}

/** Builds meals round the table's dishes of a requested food, such as "mushroom". */
function createDishTemplates(mention: FoodMention, mealType: MealType): MealTemplate[] {
  return getAllFoods()
    .filter(food => food.mealTypes.includes(mealType) && food.category !== 'accompaniment')
    .filter(food => isSameKindOfFood(food, mention))
    .filter(
      food =>
        food === mention.food ||
        !food.contains.some(content => content === 'deepFried' || content === 'addedSugar'),
    )
    .sort((first, second) => second.popularity - first.popularity)
    .slice(0, MAX_DISH_COUNT)
    .map(food => {
      const needsStaple = SERVED_WITH_STAPLE.includes(food.category) && mealType !== 'snack';
      const foods = needsStaple ? [getFood('roti'), food, getFood('salad')] : [food];
      return { parts: foods.map(createPart), mealTypes: [mealType], tags: [] };
    });
}

function scalePart(
  { food, quantity, isWeighed }: MealPart,
  factor: number,
  context: CoachContext,
): FoodAmount {
  if (isWeighed) {
    return createFoodAmount(food, { grams: roundToMultiple(quantity * factor, 5) });
  }
  const step = ['piece', 'slice', 'tbsp'].includes(food.portions[0].unit) ? 1 : 0.5;
  const qty = Math.max(step, roundToMultiple(quantity * factor, step));
  return createFoodAmount(food, { qty }, context.portionSizes);
}

export function createItems(
  template: MealTemplate,
  context: CoachContext,
  factors: number[] = [],
): FoodAmount[] {
  return template.parts.map((part, index) => scalePart(part, factors[index] ?? 1, context));
}

export function countMatches({ parts, tags }: MealTemplate, question: Question): number {
  const hasFood = (isMatch: (food: Food) => boolean): boolean =>
    parts.some(({ food }) => isMatch(food));
  const matches = [
    ...findMatchingKeys(TAG_PATTERNS, question.gloss).map(tag => tags.includes(tag)),
    ...findMatchingKeys(CATEGORY_PATTERNS, question.affirmedGloss).map(category =>
      hasFood(food => food.category === category),
    ),
    ...question.foods.map(mention =>
      hasFood(food => isSameKindOfFood(food, mention) || food.category === mention.gloss),
    ),
    /\bnonveg\b/.test(question.affirmedGloss) && hasFood(food => food.diet !== 'veg'),
  ];
  return matches.filter(Boolean).length;
}

/** Keeps the `templates` that obey the diet and every exclusion in `question`. */
export function filterTemplates(
  templates: MealTemplate[],
  question: Question,
  context: CoachContext,
): MealTemplate[] {
  const restrictions = findRestrictions(question, context);
  const isFasting = TAG_PATTERNS.fasting.test(question.gloss);
  return templates.filter(
    ({ parts, tags }) =>
      (isFasting ? tags.includes('fasting') : tags.join() !== 'fasting') &&
      parts.every(({ food }) => isFoodAllowed(food, restrictions)),
  );
}

/** Returns every allowed meal for `mealType` at every size. */
export function listMealOptions(
  mealType: MealType,
  question: Question,
  context: CoachContext,
): MealOption[] {
  const templates = MEAL_TEMPLATES.filter(template => template.mealTypes.includes(mealType));
  const dishTemplates = question.foods
    .slice(0, MAX_DISH_COUNT)
    .filter(
      mention =>
        templates.filter(({ parts }) => parts.some(({ food }) => isSameKindOfFood(food, mention)))
          .length < 3,
    )
    .flatMap(mention => createDishTemplates(mention, mealType));

  return filterTemplates([...templates, ...dishTemplates], question, context).flatMap(template => {
    const matchCount = countMatches(template, question);
    return PART_FACTORS.map(factors => {
      const items = createItems(template, context, factors);
      return { template, items, totals: sumNutrients(items), matchCount };
    });
  });
}

export function createSuggestion(items: FoodAmount[], mealType: MealType): CoachSuggestion {
  const title = capitalizeText(formatList(items.map(formatAmount)));
  return { title: title.slice(0, MAX_TITLE_LENGTH), mealType, items };
}
