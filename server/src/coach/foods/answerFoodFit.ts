import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { combineNutrients } from '@katori/core/meals/combineNutrients';
import type { AnswerBuilder, CoachContext } from '../coach.types';
import { formatCalorieBalance, getRemaining } from '../diary/diaryFigures';
import {
  formatAmount,
  formatAmountWithWeight,
  formatList,
  formatNutrients,
  joinParagraphs,
  joinSentences,
} from '../formatting';
import { answerFoodGuidance } from '../guidance/answerGuidance';
import { findKeywordMatches } from '../guidance/keywordMatches';
import type { FoodMention } from '../language/question.types';
import { findCondition } from '../safety/conditions';
import {
  answerUnknownFood,
  describeUnknownFoods,
  formatMention,
  suggestMentionedFoods,
} from './answerFoodFact';
import { answerFoodVerdict } from './answerFoodVerdict';
import { DIET_NAMES, isAllowedInDiet } from './foodTraits';

/** However many calories are left, no more than this many usual servings are proposed. */
const MAX_SERVING_COUNT = 2;

/** Returns the largest count of the food's default unit, in halves or whole pieces, within `kcal`. */
function countFittingUnits({ food }: FoodMention, kcal: number, context: CoachContext): number {
  const unitAmount = createFoodAmount(food, { qty: 1 }, context.portionSizes);
  const step = ['piece', 'slice'].includes(unitAmount.unit) ? 1 : 0.5;
  return Math.max(0, Math.floor(kcal / Math.max(1, unitAmount.kcal) / step) * step);
}

function describeAllowance(
  mention: FoodMention,
  availableKcal: number,
  context: CoachContext,
): string {
  const { food } = mention;
  const getAmount = (qty: number) => createFoodAmount(food, { qty }, context.portionSizes);
  const fittingCount = countFittingUnits(mention, availableKcal, context);
  const isPlenty = fittingCount > food.servingQuantity * MAX_SERVING_COUNT;
  return joinSentences(
    `Up to ${formatAmount(getAmount(fittingCount))} would fit in the ${availableKcal} kcal you have left:`,
    `${formatAmountWithWeight(getAmount(1))} has ${formatNutrients(getAmount(1), ['kcal', 'proteinG'])}.`,
    fittingCount > food.servingQuantity &&
      `${isPlenty ? 'That is more than is sensible at once. ' : ''}A usual serving is ${formatAmount(getAmount(food.servingQuantity))}, which leaves room for other food.`,
  );
}

/** Says whether the named foods fit in the calories that are left, or how much of one does. */
export const answerFoodFit: AnswerBuilder = (question, context) => {
  const { foods, gloss, periods } = question;
  const [mention] = foods;
  // Sugar and oil have daily limits of their own, which the guidance gives.
  if (!mention || (mention.food.portions[0].unit === 'tsp' && /\bhow much\b/.test(gloss))) {
    return undefined;
  }
  if (
    findCondition(question) ||
    /\b(daily|a day|1 day)\b/.test(gloss) ||
    answerUnknownFood(question)
  ) {
    return answerFoodVerdict(question, context);
  }
  const isGeneralQuestion =
    !/\b(today|tonight|now|left|fit|room|still|more|how much)\b/.test(gloss) &&
    !mention.item.hasStatedAmount;
  const guidance =
    isGeneralQuestion &&
    (findKeywordMatches(question)[0]?.groupCount ?? 0) > 1 &&
    answerFoodGuidance(question, context);
  if (guidance) {
    return guidance;
  }
  const isForTomorrow = periods.some(period => period.from > context.today.date);
  const availableKcal = isForTomorrow ? context.goal.calorieGoal : getRemaining('kcal', context);
  const totals = combineNutrients(foods.map(({ item }) => item));
  const kcalAfter = availableKcal - Math.round(totals.kcal);
  const fittingCount = foods.length === 1 ? countFittingUnits(mention, availableKcal, context) : 0;
  const isAlcohol = foods.some(({ food }) => food.category === 'alcohol');
  const figures = `${formatList(foods.map(formatMention))} ${foods.length === 1 ? 'has' : 'have'} ${formatNutrients(totals, ['kcal', 'proteinG'])}`;
  const budgetText = isForTomorrow
    ? `you have ${availableKcal} kcal for tomorrow`
    : formatCalorieBalance(context);

  const verdict =
    kcalAfter >= 0
      ? `Yes, it fits: ${figures}, and ${budgetText}. That leaves ${kcalAfter} kcal.`
      : joinSentences(
          `It does not fit: ${figures}, and ${budgetText}, so you would end ${-kcalAfter} kcal over.`,
          fittingCount > 0
            ? `${formatAmount(createFoodAmount(mention.food, { qty: fittingCount }, context.portionSizes))} would fit.`
            : 'Have a small portion or keep it for tomorrow; one day a little over does no harm.',
        );
  const asksForAmount =
    /\bhow much\b/.test(gloss) && !mention.item.hasStatedAmount && fittingCount > 0 && !isAlcohol;

  return {
    text: joinParagraphs(
      asksForAmount ? describeAllowance(mention, availableKcal, context) : verdict,
      isAlcohol && 'With alcohol, less is always better for your health.',
      foods.some(({ food }) => !isAllowedInDiet(food, context.goal.diet)) &&
        `It is outside your diet, which is set to ${DIET_NAMES[context.goal.diet]}.`,
      describeUnknownFoods(question),
    ),
    suggestions: kcalAfter >= 0 ? suggestMentionedFoods(question, context) : [],
  };
};
