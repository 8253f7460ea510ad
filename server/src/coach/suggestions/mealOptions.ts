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
import { CATEGORY_PATTERNS, hasIngredient, isSameKindOfFood } from '../foods/foodTraits';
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
];
/** Only roti and rice are doubled, which large budgets need. */
const STAPLE_PART_FACTORS = [...PART_FACTORS, [2, 1.5], [2, 2]];
/** These are in most dishes, so naming one does not narrow the choice. */
const BASE_INGREDIENT_IDS = ['onion', 'tomato', 'garlic', 'ginger', 'oil', 'ghee', 'chai'];
const SERVED_WITH_STAPLE: FoodCategory[] = [
  'dal',
  'sabzi',
  'curry',
  'paneer',
  'chicken',
  'meat',
  'seafood',
];
const MAIN_INGREDIENT_SHARE = 0.12;
const MAX_DISH_COUNT = 8;
const MAX_TITLE_LENGTH = 400;

/** A template at one size. */
export interface MealOption {
  template: MealTemplate;
  items: FoodAmount[];
  totals: NutrientTotals;
  /** How many of the tags and foods that the question asks for the meal has. */
  matchCount: number;
  /** How far the portions are from the template's: 0 at its usual size. */
  scaling: number;
}

function createPart(food: Food): MealPart {
  return { food, quantity: food.servingQuantity, isWeighed: false };
}

/** Builds meals round the table's dishes of a requested food, such as "mushroom". */
function createDishTemplates(mention: FoodMention, mealType: MealType): MealTemplate[] {
  return getAllFoods()
    .filter(
      food =>
        food.mealTypes.includes(mealType) || (food === mention.food && food.mealTypes.length > 0),
    )
    .filter(
      food =>
        food.category !== 'accompaniment' && (food.category !== 'drink' || mealType === 'snack'),
    )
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
    return createFoodAmount(food, {
      grams: roundToMultiple(quantity * factor, quantity < 50 ? 5 : 25),
    });
  }
  const step = ['piece', 'slice', 'tbsp', 'glass', 'handful', 'cup'].includes(food.portions[0].unit)
    ? 1
    : 0.5;
  const qty = Math.max(step, Math.floor((quantity * factor) / step) * step);
  return createFoodAmount(food, { qty }, context.portionSizes);
}

export function createItems(
  template: MealTemplate,
  context: CoachContext,
  factors: number[] = [],
): FoodAmount[] {
  return template.parts.map((part, index) => scalePart(part, factors[index] ?? 1, context));
}

function listWantedFoods({ foods }: Question): FoodMention[] {
  return foods.filter(({ food }) => !BASE_INGREDIENT_IDS.includes(food.id));
}

function namesWantedFood({ parts }: MealTemplate, mention: FoodMention): boolean {
  return parts.some(
    ({ food }) => food.category === mention.gloss || isSameKindOfFood(food, mention),
  );
}

function hasWantedFood({ parts }: MealTemplate, mention: FoodMention): boolean {
  return parts.some(({ food }) => hasIngredient(food, mention, MAIN_INGREDIENT_SHARE));
}

/** Returns a function that counts how many of the wishes in `question` a template meets. */
export function createMatchCounter(question: Question): (template: MealTemplate) => number {
  const tags = findMatchingKeys(TAG_PATTERNS, question.gloss).filter(
    tag => tag === 'noCook' || !TAG_PATTERNS[tag].test(question.negatedGloss),
  );
  const categories = findMatchingKeys(CATEGORY_PATTERNS, question.affirmedGloss).filter(
    category => category !== 'sweet',
  );
  const asksForMeat = /\bnonveg\b/.test(question.affirmedGloss);
  return template =>
    [
      ...tags.map(tag => template.tags.includes(tag)),
      ...categories.map(category => template.parts.some(({ food }) => food.category === category)),
      ...listWantedFoods(question).flatMap(mention => [
        hasWantedFood(template, mention),
        namesWantedFood(template, mention),
      ]),
      asksForMeat && template.parts.some(({ food }) => food.diet !== 'veg'),
    ].filter(Boolean).length;
}

/** Keeps the `templates` that obey the diet and every exclusion in `question`. */
export function filterTemplates(
  templates: MealTemplate[],
  question: Question,
  context: CoachContext,
): MealTemplate[] {
  const restrictions = findRestrictions(question, context);
  const isFasting = TAG_PATTERNS.fasting.test(question.gloss);
  const foods = new Set(templates.flatMap(({ parts }) => parts.map(({ food }) => food)));
  const allowedFoods = new Set([...foods].filter(food => isFoodAllowed(food, restrictions)));
  return templates.filter(
    ({ parts, tags }) =>
      (isFasting ? tags.includes('fasting') : tags.join() !== 'fasting') &&
      parts.every(({ food }) => allowedFoods.has(food)),
  );
}

/** Returns every allowed meal for `mealType` at every size. */
export function listMealOptions(
  mealType: MealType,
  question: Question,
  context: CoachContext,
): MealOption[] {
  const wantedFoods = listWantedFoods(question);
  // Ingredients at hand may make a breakfast dish that also serves as lunch or dinner.
  const allowsBreakfast = question.mealTypes.length === 0 && mealType !== 'snack';
  const templates = MEAL_TEMPLATES.filter(
    template =>
      template.mealTypes.includes(mealType) ||
      (allowsBreakfast &&
        template.mealTypes.includes('breakfast') &&
        wantedFoods.some(mention => hasWantedFood(template, mention))),
  );
  const dishTemplates = wantedFoods
    .filter(mention => templates.filter(template => namesWantedFood(template, mention)).length < 3)
    .flatMap(mention => createDishTemplates(mention, mealType));
  const countMatches = createMatchCounter(question);

  return filterTemplates([...templates, ...dishTemplates], question, context).flatMap(template => {
    const matchCount = countMatches(template);
    const hasStaple = /^(roti|phulka|(\w+_)?rice)$/.test(template.parts[0]?.food.id ?? '');
    return (hasStaple ? STAPLE_PART_FACTORS : PART_FACTORS).map(factors => {
      const items = createItems(template, context, factors);
      const scaling = factors.reduce((sum, factor) => sum + Math.abs(factor - 1), 0);
      return { template, items, totals: sumNutrients(items), matchCount, scaling };
    });
  });
}

export function createSuggestion(items: FoodAmount[], mealType: MealType): CoachSuggestion {
  const title = capitalizeText(formatList(items.map(formatAmount)));
  return { title: title.slice(0, MAX_TITLE_LENGTH), mealType, items };
}
