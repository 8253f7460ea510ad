import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { getFood } from '@katori/core/foods/foodTable';
import { getUnitGrams } from '@katori/core/foods/portions';
import { combineNutrients } from '@katori/core/meals/combineNutrients';
import { roundToMultiple } from '@katori/core/numbers/roundNumber';
import type { CoachSuggestion } from '@katori/core/schemas/coach.schemas';
import { MAX_ITEM_GRAMS, MAX_ITEM_QUANTITY } from '@katori/core/schemas/limits';
import { CONFIDENCE_THRESHOLD, foodAmountSchema } from '@katori/core/schemas/meal.schemas';
import type { Answer, AnswerBuilder, CoachContext } from '../coach.types';
import { getRemaining, isDiaryNutrient } from '../diary/diaryFigures';
import {
  capitalizeText,
  formatAmountWithWeight,
  formatBullets,
  formatFoodName,
  formatList,
  formatNamedNutrient,
  formatNumber,
  formatNutrients,
  formatQuantity,
  joinParagraphs,
  joinSentences,
  NUTRIENT_NAMES,
} from '../formatting';
import { describeUntrackedNutrient } from '../guidance/answerGuidance';
import { findNumber } from '../language/patterns';
import type { FoodMention, FoodNutrient, Question } from '../language/question.types';
import { getCurrentMealType } from '../suggestions/mealBudget';
import { createSuggestion } from '../suggestions/mealOptions';
import { isAllowedInDiet, listFoodNutrients } from './foodTraits';

export const MAIN_NUTRIENTS: FoodNutrient[] = ['kcal', 'proteinG', 'carbsG', 'fatG', 'fiberG'];

/** An amount of more than this many usual servings is called impractical. */
const MAX_PRACTICAL_SERVING_COUNT = 5;

/** Formats "1 katori rice (150 g)", adding "cooked" where the table also has the raw food. */
export function formatMention({ food, item }: FoodMention): string {
  const isDrink = ['drink', 'alcohol'].includes(food.category) || food.portions[0].unit === 'glass';
  if (isDrink && item.unit === 'portion' && food.gramsPerMl && item.grams) {
    return `${formatNumber(item.grams / food.gramsPerMl)} ml ${formatFoodName(item.name)}`;
  }
  // The parser turns a count above the item limit into a weight.
  const pieceCount = (item.grams ?? 0) / (getUnitGrams(food, 'piece') ?? Infinity);
  if (item.unit === 'portion' && pieceCount > MAX_ITEM_QUANTITY) {
    return `${formatAmountWithWeight(item)} (about ${formatNumber(pieceCount)} pieces)`;
  }
  const needsState =
    food.variantIds.raw !== undefined &&
    item.unit === 'portion' &&
    !/cooked|boiled|roasted|grilled|fried|curry/i.test(item.name);
  return formatAmountWithWeight(
    needsState ? { ...item, name: `Cooked ${formatFoodName(item.name)}` } : item,
  );
}

/** Names the unknown phrases that stand in a list of foods; other unknown words are not foods. */
export function describeUnknownFoods({ unknownPhrases, text }: Question): string | undefined {
  const listedPhrases = unknownPhrases.filter(phrase => {
    const [before = '', after = ''] = text.toLowerCase().split(phrase.toLowerCase());
    return (
      /\d/.test(phrase) ||
      /(\b(and|aur|with|or|vs)|[,+]|और)( an?)? *$/.test(before) ||
      /^ *(and|aur|with|\+|और)/.test(after)
    );
  });
  return listedPhrases.length > 0
    ? `I have no figures for ${formatList(listedPhrases.map(phrase => `“${phrase}”`))}, so that is not counted.`
    : undefined;
}

/** Refuses to give figures when `question` names no food that the table certainly has. */
export function answerUnknownFood(question: Question): Answer | undefined {
  if (question.foods.some(({ item }) => item.confidence >= CONFIDENCE_THRESHOLD)) {
    return undefined;
  }
  if ((findNumber(/([\d.]+) (?:kg|litre)\b/, question.gloss) ?? 0) * 1000 > MAX_ITEM_GRAMS) {
    return {
      text: `I can work out up to ${MAX_ITEM_GRAMS} g of a food. Ask about a smaller amount.`,
    };
  }
  const [phrase] = question.foods.length === 0 ? question.unknownPhrases : [];
  return {
    text: `I could not find ${phrase ? `“${phrase}”` : 'that food'} in Katori's food table, and I will not guess a number. Try another name for it, or ask about its main ingredients.`,
    relatedQuestions: question.foods
      .slice(0, 2)
      .map(({ food }) => `Calories in ${formatFoodName(food.name)}`),
  };
}

/** Offers the foods in `question` for logging, unless they are outside the user's diet. */
export function suggestMentionedFoods(
  question: Question,
  context: CoachContext,
): CoachSuggestion[] {
  const mealType = question.mealTypes[0] ?? getCurrentMealType(context) ?? 'snack';
  return question.foods.every(({ food }) => isAllowedInDiet(food, context.goal.diet))
    ? [
        createSuggestion(
          question.foods.map(({ item }) => foodAmountSchema.parse(item)),
          mealType,
        ),
      ]
    : [];
}

export const answerFoodFact: AnswerBuilder = (question, context) => {
  const { foods, untrackedNutrient } = question;
  const [mention] = foods;
  const unknownFoodAnswer = answerUnknownFood(question);
  if (!mention || unknownFoodAnswer) {
    return unknownFoodAnswer;
  }
  const totals = combineNutrients(foods.map(({ item }) => item));
  const askedNutrients = listFoodNutrients(question);
  const knownNutrients = askedNutrients.filter(nutrient => totals[nutrient] !== null);
  const leadNutrients: FoodNutrient[] = knownNutrients.length > 0 ? knownNutrients : ['kcal'];
  const missingNames = [
    ...askedNutrients
      .filter(nutrient => totals[nutrient] === null)
      .map(name => NUTRIENT_NAMES[name]),
    ...(untrackedNutrient ? [untrackedNutrient] : []),
  ];
  const otherFigures = formatNutrients(
    totals,
    MAIN_NUTRIENTS.filter(name => !leadNutrients.includes(name)),
  );
  const subject =
    foods.length === 1 ? `${capitalizeText(formatMention(mention))} has` : 'Together that is';
  const otherStateId = mention.food.variantIds.raw ?? mention.food.variantIds.cooked;
  const otherState =
    /\braw\b/.test(question.gloss) && /\bcook/.test(question.gloss) && otherStateId
      ? getFood(otherStateId)
      : undefined;
  const showsPer100g =
    foods.length === 1 && !mention.item.hasStatedAmount && mention.item.grams !== 100;

  return {
    text: joinParagraphs(
      joinSentences(
        missingNames.length > 0 &&
          `Katori's food table does not track ${formatList(missingNames)} for this food.`,
        `${subject} about ${formatNutrients(totals, leadNutrients)}${otherFigures && `, with ${otherFigures}`}.`,
        showsPer100g && `Per 100 g: ${formatNutrients(mention.food.per100g, leadNutrients)}.`,
        otherState &&
          `${otherState.name} has ${formatNutrients(otherState.per100g, leadNutrients)} per 100 g, because cooking changes the water content.`,
      ),
      foods.length > 1 &&
        formatBullets(
          foods.map(each => `${formatMention(each)}: ${formatNutrients(each.item, leadNutrients)}`),
        ),
      describeUnknownFoods(question),
      untrackedNutrient && describeUntrackedNutrient(untrackedNutrient, context),
      /\b(ate|had|log|add)\b/.test(question.gloss) && 'I have not added this to your diary.',
    ),
    suggestions: suggestMentionedFoods(question, context),
  };
};

/** Gives the amount of a food that supplies a stated amount of a nutrient, or what is left of it. */
export const answerFoodYield: AnswerBuilder = (question, context) => {
  const [nutrient] = listFoodNutrients(question);
  if (!nutrient || question.foods.length === 0) {
    return undefined;
  }
  const statedValue = findNumber(
    /([\d.]+) (?:g |mg )?(?:of )?(?:calorie|protein|carb|fat|fiber|sugar)/,
    question.maskedGloss,
  );
  const value = statedValue ?? (isDiaryNutrient(nutrient) ? getRemaining(nutrient, context) : 0);
  if (value <= 0) {
    return answerFoodFact(question, context);
  }
  const valueText = `${statedValue ? '' : 'your remaining '}${formatNamedNutrient(nutrient, value)}`;

  const sentences = question.foods.map(({ food }) => {
    const foodName = formatFoodName(food.name);
    const valuePer100g = food.per100g[nutrient] ?? 0;
    if (valuePer100g < 0.5) {
      return `${capitalizeText(foodName)} has too little ${NUTRIENT_NAMES[nutrient]} to give you that.`;
    }
    const grams = (100 * value) / valuePer100g;
    const [{ unit, grams: defaultUnitGrams }] = food.portions;
    const unitCount = grams / (getUnitGrams(food, unit, context.portionSizes) ?? defaultUnitGrams);
    const measure =
      unit === 'serving'
        ? ''
        : ` (about ${formatQuantity(Math.max(0.5, roundToMultiple(unitCount, unitCount > 5 ? 1 : 0.5)), unit)})`;
    const otherFigure = formatNutrients(createFoodAmount(food, { grams }), [
      nutrient === 'kcal' ? 'proteinG' : 'kcal',
    ]);
    return joinSentences(
      `${formatNumber(grams)} g of ${foodName}${measure} gives ${valueText}, with ${otherFigure}.`,
      unitCount > food.servingQuantity * MAX_PRACTICAL_SERVING_COUNT &&
        'That is a lot of one food, so get part of it from others.',
    );
  });
  return { text: joinParagraphs(...sentences) };
};
