import type { Food, FoodCategory } from '@katori/core/foods/food.types';
import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { getAllFoods, getFood } from '@katori/core/foods/foodTable';
import type { FoodAmount } from '@katori/core/schemas/meal.schemas';
import type { AnswerBuilder, CoachContext } from '../coach.types';
import { getRemaining, isDiaryNutrient } from '../diary/diaryFigures';
import { CATEGORY_PATTERNS, listFoodNutrients } from '../foods/foodTraits';
import {
  formatAmountWithWeight,
  formatBullets,
  formatNamedNutrient,
  formatNutrients,
  joinParagraphs,
  NUTRIENT_NAMES,
} from '../formatting';
import { findMatchingKeys } from '../language/patterns';
import type { FoodNutrient, Question } from '../language/question.types';
import { findCondition } from '../safety/conditions';
import { answerSuggestion } from './answerSuggestion';
import { createItems, createMatchCounter, createSuggestion, filterTemplates } from './mealOptions';
import { MEAL_TEMPLATES } from './mealTemplates';
import { findRestrictions, isFoodAllowed } from './restrictions';

const SOURCE_COUNT = 6;
const SWAP_COUNT = 3;
/** Added to a portion's calories when ranking, so that a tiny portion cannot win on density. */
const DENSITY_OFFSET_KCAL = 150;

const PROTEIN_SWAPS = 'tofu, paneer, boiled_soya_chunks, boiled_egg, boiled_chana, greek_yogurt';
const SNACK_SWAPS = 'roasted_makhana, roasted_chana, sprouts_salad, popcorn, dhokla';
const SWEET_SWAPS = 'fruit_salad, dates, greek_yogurt, dark_chocolate, papaya';
const DRINK_SWAPS = 'buttermilk, lemon_water, coconut_water, green_tea';

/** Food ids to offer in place of a food, for the first rule that it satisfies. */
const SWAP_RULES: [(food: Food) => boolean, string][] = [
  [
    food => food.category === 'dairy' && food.id.endsWith('milk'),
    'soy_milk, curd, buttermilk, almond_milk, oat_milk',
  ],
  [
    food => /chai|tea|coffee/.test(food.id),
    'chai_without_sugar, green_tea, black_coffee, herbal_tea, lemon_water, buttermilk',
  ],
  [food => ['drink', 'alcohol'].includes(food.category), DRINK_SWAPS],
  [food => food.category === 'sweet' || /chocolate/.test(food.id), SWEET_SWAPS],
  [
    food => /noodles|maggi|pasta/.test(food.id),
    'vermicelli_upma, masala_oats, vegetable_dalia, poha',
  ],
  [food => /biryani|fried_rice/.test(food.id), 'chicken_pulao, soya_pulao, veg_khichdi, pulao'],
  [food => food.category === 'rice', 'millet, quinoa, vegetable_dalia, roti, bhakri'],
  [food => food.category === 'bread', 'phulka, bhakri, moong_dal_chilla, brown_rice, ragi_dosa'],
  [food => food.category === 'breakfast', 'moong_dal_chilla, idli, vegetable_dalia, pesarattu'],
  [
    food => food.category === 'western',
    'paneer_sandwich, uttapam, chicken_sandwich, paneer_chilla',
  ],
  [food => ['snack', 'streetFood', 'packaged', 'indoChinese'].includes(food.category), SNACK_SWAPS],
  [
    food => food.category === 'nut' || /_butter$/.test(food.id),
    'roasted_peanuts, pumpkin_seeds, roasted_chana, walnuts',
  ],
  [food => (food.per100g.proteinG ?? 0) * 25 >= food.per100g.kcal, PROTEIN_SWAPS],
];

function isLowRequested(nutrient: FoodNutrient, gloss: string): boolean {
  const word =
    { kcal: 'calorie', carbsG: 'carb', sodiumMg: '(sodium|salt)' }[nutrient as string] ??
    NUTRIENT_NAMES[nutrient];
  return new RegExp(
    `\\b(low|less|least|no|zero|without|few)( in| much)? ${word}|${word} (least|less|free)\\b`,
  ).test(gloss);
}

function listCandidates(question: Question, context: CoachContext): FoodAmount[] {
  const [category]: FoodCategory[] = findMatchingKeys(CATEGORY_PATTERNS, question.affirmedGloss);
  if (category) {
    const restrictions = findRestrictions(question, context);
    return getAllFoods()
      .filter(
        food =>
          food.category === category && food.popularity > 1 && isFoodAllowed(food, restrictions),
      )
      .map(food =>
        createFoodAmount(
          food,
          ['fruit', 'nut'].includes(category)
            ? { grams: category === 'nut' ? 30 : 100 }
            : { qty: 1 },
          context.portionSizes,
        ),
      );
  }
  const templates = filterTemplates(
    MEAL_TEMPLATES.filter(({ mealTypes }) => mealTypes.length === 0),
    question,
    context,
  );
  const matchCounts = templates.map(createMatchCounter(question));
  const matchingTemplates = templates.filter(
    (_template, index) => matchCounts[index] === Math.max(...matchCounts),
  );
  return (matchingTemplates.length >= SWAP_COUNT ? matchingTemplates : templates).flatMap(
    template => createItems(template, context),
  );
}

function formatFoodLines(amounts: FoodAmount[], nutrients: FoodNutrient[]): string {
  return formatBullets(
    amounts.map(
      amount => `${formatAmountWithWeight(amount)}: ${formatNutrients(amount, nutrients)}`,
    ),
  );
}

/** Ranks the foods that are highest or lowest in a nutrient, within a category if one is named. */
export const answerSources: AnswerBuilder = (question, context) => {
  const { gloss, repeatCount } = question;
  const nutrients = listFoodNutrients(question);
  const namesOneDish =
    question.foods.length > 0 &&
    findMatchingKeys(CATEGORY_PATTERNS, question.affirmedGloss).length === 0;
  if (
    namesOneDish ||
    question.untrackedNutrient ||
    (findCondition(question) && nutrients.length === 0) ||
    /\b(healthy|good) fat\b/.test(gloss)
  ) {
    return undefined;
  }
  if (
    question.mealTypes.length > 0 ||
    /\b(today|gap|tonight|meal|dish)\b/.test(gloss) ||
    /\bdrink\b/.test(gloss)
  ) {
    return answerSuggestion(question, context);
  }
  const nutrient =
    nutrients.find(name => !isLowRequested(name, gloss)) ??
    nutrients[0] ??
    (/\bmusclegain\b/.test(gloss) ? 'proteinG' : 'kcal');
  const isLow =
    nutrients.length > 0
      ? isLowRequested(nutrient, gloss)
      : !/\b(weightgain|musclegain)\b/.test(gloss);
  const getScore = (amount: FoodAmount): number => {
    const value = amount[nutrient] ?? 0;
    const ranksByDensity = nutrient !== 'kcal' && !/\bmost\b/.test(gloss);
    return isLow ? -value : value / (ranksByDensity ? amount.kcal + DENSITY_OFFSET_KCAL : 1);
  };
  const amounts = listCandidates(question, context)
    .filter(amount => amount[nutrient] !== null)
    .sort((first, second) => getScore(second) - getScore(first))
    .slice(repeatCount * SOURCE_COUNT, (repeatCount + 1) * SOURCE_COUNT)
    .sort((first, second) => ((second[nutrient] ?? 0) - (first[nutrient] ?? 0)) * (isLow ? -1 : 1));
  if (amounts.length === 0) {
    return undefined;
  }
  const remaining = isDiaryNutrient(nutrient) ? getRemaining(nutrient, context) : 0;
  return {
    text: joinParagraphs(
      `These are among the ${isLow ? 'lowest' : 'highest'} in ${NUTRIENT_NAMES[nutrient]} for your diet:`,
      formatFoodLines(amounts, [nutrient, ...nutrients, 'kcal']),
      remaining > 0 && `You have ${formatNamedNutrient(nutrient, remaining)} left today.`,
    ),
  };
};

/** Offers foods that take the place of the one named. */
export const answerSwap: AnswerBuilder = (question, context) => {
  const mentions = [...question.excludedFoods, ...question.foods];
  const mention = /\binstead\b/.test(question.gloss)
    ? mentions[0]
    : (question.foods[0] ?? mentions[0]);
  const swapQuestion = { ...question, foods: [], excludedFoods: mentions };
  if (
    !mention ||
    (['staple', 'accompaniment'].includes(mention.food.category) &&
      mention.food.per100g.kcal > 25 * (mention.food.per100g.proteinG ?? 0))
  ) {
    return undefined;
  }
  const foodIds = SWAP_RULES.find(([isMatch]) => isMatch(mention.food))?.[1].split(', ') ?? [];
  const restrictions = findRestrictions(swapQuestion, context);
  const foods = foodIds
    .map(getFood)
    .filter(food => isFoodAllowed(food, restrictions))
    .slice(0, SWAP_COUNT);
  if (foods.length < 2) {
    return answerSuggestion(swapQuestion, context);
  }
  const amounts = foods.map(food => createFoodAmount(food, undefined, context.portionSizes));
  const nutrients: FoodNutrient[] = ['kcal', 'proteinG', ...listFoodNutrients(question)];
  const mealType = question.mealTypes[0] ?? mention.food.mealTypes[0] ?? 'snack';
  return {
    text: joinParagraphs(
      `Try one of these in place of ${formatAmountWithWeight(mention.item)}, which has ${formatNutrients(mention.item, nutrients)}:`,
      formatFoodLines(amounts, nutrients),
    ),
    suggestions: amounts.map(amount => createSuggestion([amount], mealType)),
  };
};
