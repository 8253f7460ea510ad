import type { Food } from '@katori/core/foods/food.types';
import { createFoodAmount } from '@katori/core/foods/foodAmount';

import { CONFIDENCE } from '@katori/core/parser/confidence';
import type { AnswerBuilder, CoachContext } from '../coach.types';
import {
  capitalizeText,
  formatFoodName,
  formatSubject,
  formatList,
  formatNumber,
  formatNutrients,
  joinParagraphs,
  joinSentences,
  NUTRIENT_NAMES,
} from '../formatting';
import {
  answerFoodGuidance,
  findNearestQuestions,
  formatGuidance,
} from '../guidance/answerGuidance';
import { GENERAL_ENTRY_IDS, getGuidanceEntry } from '../guidance/guidanceEntries';
import { findKeywordMatches } from '../guidance/keywordMatches';
import type { FoodMention, FoodNutrient, Question } from '../language/question.types';
import { type Condition, findCondition } from '../safety/conditions';
import { answerUnknownFood, formatMention, MAIN_NUTRIENTS } from './answerFoodFact';
import { listFoodNutrients } from './foodTraits';

const MAX_JUDGED_FOOD_COUNT = 3;

/** The amounts in one serving from which a food counts as a moderate and as a rich source. */
const SOURCE_LEVELS: Record<FoodNutrient, [moderate: number, high: number]> = {
  kcal: [120, 280],
  proteinG: [3.5, 10],
  carbsG: [12, 28],
  fatG: [4, 11],
  fiberG: [1.5, 3.5],
  sugarG: [5, 14],
  sodiumMg: [150, 450],
};

type FoodRule = [description: string, isMatch: (food: Food) => boolean];

function getEnergyShare({ per100g }: Food, nutrient: 'proteinG' | 'fatG' | 'sugarG'): number {
  return ((per100g[nutrient] ?? 0) * (nutrient === 'fatG' ? 9 : 4)) / Math.max(1, per100g.kcal);
}

const DRAWBACKS: FoodRule[] = [
  ['deep-fried', food => food.contains.includes('deepFried') || food.id.endsWith('_chips')],
  [
    'high in added sugar',
    food =>
      food.contains.includes('addedSugar') &&
      getEnergyShare(food, 'sugarG') > 0.2 &&
      !['sabzi', 'dal', 'curry', 'soup'].includes(food.category),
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
    'mostly starch, with little protein or fiber',
    food =>
      getEnergyShare(food, 'proteinG') < 0.055 &&
      food.per100g.kcal > 150 &&
      (food.per100g.carbsG ?? 0) > 25 &&
      getEnergyShare(food, 'sugarG') < 0.2,
  ],
  [
    'concentrated in natural sugar',
    food => getEnergyShare(food, 'sugarG') > 0.5 && food.per100g.kcal > 200,
  ],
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
    return `${formatSubject(food.name)} best kept occasional, being ${formatList(drawbacks.slice(0, 2))}.`;
  }
  if (cautions.length > 0) {
    return `${formatSubject(food.name)} fine in a measured portion, being ${strengths.length > 0 ? `${formatList(strengths)}, but ` : ''}${formatList(cautions)}.`;
  }
  return strengths.length > 0
    ? `${formatSubject(food.name)} a good everyday choice, being ${formatList(strengths)}.`
    : `${formatSubject(food.name)} a fine everyday choice in a normal portion, best with some protein and vegetables in the meal.`;
}

/** Answers "is it high in protein?", or returns `undefined` for any other question. */
function judgeNutrientLevel({ food }: FoodMention, question: Question): string | undefined {
  const [nutrient] = listFoodNutrients(question);
  const value = nutrient ? createFoodAmount(food)[nutrient] : null;
  if (
    !nutrient ||
    value === null ||
    !/\b(source|high|rich|low|lot of|good for (protein|fiber))\b/.test(question.maskedGloss)
  ) {
    return undefined;
  }
  const isProteinDense =
    nutrient === 'proteinG' && value >= 3 && getEnergyShare(food, nutrient) >= 0.3;
  const levelIndex = isProteinDense
    ? 2
    : SOURCE_LEVELS[nutrient].filter(limit => value >= limit).length;
  return `${formatSubject(food.name)} ${['low', 'moderate', 'high'][levelIndex]} in ${NUTRIENT_NAMES[nutrient]} in a usual serving.`;
}

export function isAboutNutrientLevel(question: Question): boolean {
  return question.foods.some(mention => judgeNutrientLevel(mention, question));
}

function describeFood(mention: FoodMention, question: Question, { goal }: CoachContext): string {
  const figures = formatNutrients(mention.item, [
    ...MAIN_NUTRIENTS,
    ...listFoodNutrients(question),
  ]);
  const goalShare = formatNumber((100 * mention.item.kcal) / goal.calorieGoal);
  return joinSentences(
    judgeNutrientLevel(mention, question) ?? judgeFood(mention.food),
    `${capitalizeText(formatMention(mention))} has ${figures}. That is ${goalShare}% of your ${goal.calorieGoal} kcal goal.`,
  );
}

function describeFoodForCondition(mention: FoodMention, condition: Condition): string {
  const { food, item } = mention;
  const verdict = condition.needsCare(food)
    ? 'best kept to a small portion'
    : 'generally fine in a normal portion';
  return `With ${condition.name}, ${formatSubject(formatFoodName(food.name))} ${verdict}. ${capitalizeText(formatMention(mention))} has ${formatNutrients(item, condition.nutrients)}.`;
}

/** The table has a default for "fruit" or "sweets", but a verdict on it would miss the question. */
function isParticularFood({ gloss }: FoodMention): boolean {
  return !['fruit', 'sweet', 'vegetable'].includes(gloss);
}

/** True when guidance has only a general entry for a question that names a particular food. */
export function isAboutNamedFood(question: Question): boolean {
  const [match] = findKeywordMatches(question);
  const generalEntryIds = [undefined, ...GENERAL_ENTRY_IDS, findCondition(question)?.entryId];
  return (
    question.foods
      .filter(isParticularFood)
      .some(({ item }) => item.confidence >= CONFIDENCE.variant) &&
    (generalEntryIds.includes(match?.entry.id) ||
      (match?.isPartOfFood === true &&
        question.foods.every(
          ({ food, gloss }) =>
            gloss.includes(' ') &&
            !['drink', 'staple', 'packaged', 'supplement'].includes(food.category),
        )))
  );
}

/** Says whether a food is a good choice, in general or with a medical condition. */
export const answerFoodVerdict: AnswerBuilder = (question, context) => {
  const mentions = question.foods.filter(isParticularFood).slice(0, MAX_JUDGED_FOOD_COUNT);
  const condition = findCondition(question);
  if (mentions.length === 0) {
    const namesUnknownFood =
      question.unknownPhrases.length > 0 &&
      /\b(healthy|fattening)\b/.test(question.gloss) &&
      findKeywordMatches(question).length === 0;
    return namesUnknownFood ? answerUnknownFood(question) : undefined;
  }
  if (condition) {
    const matchedIds = findKeywordMatches(question).map(({ entry }) => entry.id);
    const entryId =
      ['egg_yolk', 'alcohol'].find(id => matchedIds.includes(id)) ?? condition.entryId;
    return {
      text: joinParagraphs(
        ...mentions.map(mention => describeFoodForCondition(mention, condition)),
        formatGuidance(getGuidanceEntry(entryId), context),
      ),
    };
  }
  const topicMatch = findKeywordMatches(question).find(
    ({ entry, isPartOfFood, isAboutFood }) =>
      !isPartOfFood && !isAboutFood && !GENERAL_ENTRY_IDS.includes(entry.id),
  );
  const asksAboutNutrient = isAboutNutrientLevel(question);
  return (
    (asksAboutNutrient ? undefined : answerFoodGuidance(question, context)) ??
    answerUnknownFood(question) ?? {
      text: joinParagraphs(
        ...mentions.map(mention => describeFood(mention, question, context)),
        /\b(weightloss|weightgain|night)\b/.test(question.gloss) &&
          "Your weight follows the whole day's calories, not one food or the hour when you eat it.",
        topicMatch && !asksAboutNutrient && formatGuidance(topicMatch.entry, context),
      ),
      relatedQuestions: findNearestQuestions(question).slice(0, 1),
    }
  );
};
