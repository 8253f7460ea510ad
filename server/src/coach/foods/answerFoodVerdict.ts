import type { Food } from '@katori/core/foods/food.types';
import type { AnswerBuilder, CoachContext } from '../coach.types';
import {
  capitalizeText,
  formatList,
  formatNumber,
  formatNutrients,
  joinParagraphs,
  joinSentences,
} from '../formatting';
import { answerFoodGuidance, formatGuidance } from '../guidance/answerGuidance';
import { getGuidanceEntry } from '../guidance/guidanceEntries';
import { findKeywordMatches } from '../guidance/keywordMatches';
import type { FoodMention, Question } from '../language/question.types';
import { type Condition, findCondition } from '../safety/conditions';
import { answerUnknownFood, formatMention, MAIN_NUTRIENTS } from './answerFoodFact';
import { listFoodNutrients } from './foodTraits';

const MAX_JUDGED_FOOD_COUNT = 3;

type FoodRule = [description: string, isMatch: (food: Food) => boolean];

function getEnergyShare({ per100g }: Food, nutrient: 'proteinG' | 'fatG' | 'sugarG'): number {
  return ((per100g[nutrient] ?? 0) * (nutrient === 'fatG' ? 9 : 4)) / Math.max(1, per100g.kcal);
}

const DRAWBACKS: FoodRule[] = [
  ['deep-fried', food => food.contains.includes('deepFried')],
  [
    'high in added sugar',
    food => food.contains.includes('addedSugar') && getEnergyShare(food, 'sugarG') > 0.2,
  ],
  ['alcoholic', food => food.category === 'alcohol'],
  ['highly processed', food => food.category === 'packaged'],
  [
    'heavy on refined flour, oil or salt',
    food =>
      ['western', 'indoChinese', 'streetFood'].includes(food.category) &&
      getEnergyShare(food, 'fatG') > 0.3,
  ],
];
const CAUTIONS: FoodRule[] = [
  ['high in fat', food => getEnergyShare(food, 'fatG') > 0.38 && food.per100g.kcal > 160],
  [
    'heavy in a usual serving',
    food => (food.per100g.kcal * food.portions[0].grams * food.servingQuantity) / 100 > 450,
  ],
];
const STRENGTHS: FoodRule[] = [
  [
    'rich in protein',
    food => getEnergyShare(food, 'proteinG') >= 0.22 && (food.per100g.proteinG ?? 0) >= 3,
  ],
  [
    'a good source of fiber',
    food => (food.per100g.fiberG ?? 0) >= Math.max(1, food.per100g.kcal / 55),
  ],
  ['low in calories', food => food.per100g.kcal <= 65],
];

function listMatches(rules: FoodRule[], food: Food): string[] {
  return rules.filter(([, isMatch]) => isMatch(food)).map(([description]) => description);
}

export function hasDrawback(food: Food): boolean {
  return listMatches(DRAWBACKS, food).length > 0;
}

function judgeFood(food: Food): string {
  const drawbacks = listMatches(DRAWBACKS, food);
  const cautions = listMatches(CAUTIONS, food);
  const strengths = listMatches(STRENGTHS, food);
  if (drawbacks.length > 0) {
    return `${food.name} is best kept occasional: it is ${formatList(drawbacks.slice(0, 2))}.`;
  }
  if (cautions.length > 0) {
    return `${food.name} is fine in a measured portion: it is ${strengths.length > 0 ? `${formatList(strengths)}, but ` : ''}${formatList(cautions)}.`;
  }
  return strengths.length > 0
    ? `${food.name} is a good everyday choice: it is ${formatList(strengths)}.`
    : `${food.name} is a fine everyday choice in a normal portion, best with some protein and vegetables in the meal.`;
}

function describeFood(mention: FoodMention, question: Question, { goal }: CoachContext): string {
  const figures = formatNutrients(mention.item, [
    ...MAIN_NUTRIENTS,
    ...listFoodNutrients(question),
  ]);
  const goalShare = formatNumber((100 * mention.item.kcal) / goal.calorieGoal);
  return joinSentences(
    judgeFood(mention.food),
    `${capitalizeText(formatMention(mention))} has ${figures}. That is ${goalShare}% of your ${goal.calorieGoal} kcal goal.`,
  );
}

function describeFoodForCondition(mention: FoodMention, condition: Condition): string {
  const { food, item } = mention;
  const verdict = condition.needsCare(food)
    ? 'is best kept to a small, occasional portion'
    : 'is generally fine in a normal portion';
  return `With ${condition.name}, ${food.name.toLowerCase()} ${verdict}. ${capitalizeText(formatMention(mention))} has ${formatNutrients(item, condition.nutrients)}.`;
}

/** Says whether a food is a good choice, in general or with a medical condition. */
export const answerFoodVerdict: AnswerBuilder = (question, context) => {
  const mentions = question.foods.slice(0, MAX_JUDGED_FOOD_COUNT);
  const condition = findCondition(question);
  if (mentions.length === 0) {
    return undefined;
  }
  if (condition) {
    const entryId =
      findKeywordMatches(question).find(({ entry }) => entry.id === 'egg_yolk')?.entry.id ??
      condition.entryId;
    return {
      text: joinParagraphs(
        ...mentions.map(mention => describeFoodForCondition(mention, condition)),
        formatGuidance(getGuidanceEntry(entryId), context),
      ),
    };
  }
  const asksAboutNutrient =
    /\b(source|high|rich|low)\b/.test(question.maskedGloss) && question.nutrients.length > 0;
  return (
    (asksAboutNutrient ? undefined : answerFoodGuidance(question, context)) ??
    answerUnknownFood(question) ?? {
      text: joinParagraphs(
        ...mentions.map(mention => describeFood(mention, question, context)),
        /\b(weightloss|weightgain|night)\b/.test(question.gloss) &&
          "Your weight follows the whole day's calories, not one food or the hour when you eat it.",
      ),
    }
  );
};
