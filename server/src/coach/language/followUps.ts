import { createWordSet } from '@katori/core/search/wordList';
import type { CoachContext } from '../coach.types';
import { classifyIntent } from '../intents/classifyIntent';
import type { Intent, IntentPrediction } from '../intents/intent.types';
import type { RiskScores } from '../safety/risk.types';
import { scoreRisks } from '../safety/scoreRisks';
import { MAX_FOOD_COUNT } from './foodMentions';
import { parseQuestion } from './parseQuestion';
import type { Question } from './question.types';

/** A question together with what it asks for. */
export interface Interpretation {
  question: Question;
  /** Ordered by descending probability. */
  predictions: IntentPrediction[];
  riskScores: RiskScores;
}

/** A question made only of these words changes a slot of the previous question. */
const ELLIPSIS_WORDS = createWordSet(
  `and, what, how, about, for, on, in, of, a, an, my, me, i, it, that, if, then, also, okay, but,
  same, now, only, with, is, or, make, have, eat, want, like, something, give, show, tell, 1,
  _food, _excluded, calorie, protein, carb, fat, fiber, water, sugar, sodium, macro, today,
  yesterday, kal, tomorrow, day, before, this, last, week, weekend, monday, tuesday, wednesday,
  thursday, friday, saturday, sunday, average, breakfast, lunch, snack, dinner, no, not, without,
  except, instead, under, less, more, high, low, light, cheap, quick, sweet, vegetarian, nonveg,
  vegan, jain, dairy, gluten, free, south, north, indian, g, ml, katori, bowl, plate, glass, cup,
  piece, pieces, half, per, other, others, another, else, different, any, anything, some, suggest,
  these, those, allergy, to, plan, which, has, better, light, much, fewer, ones, least, most, add, plus, reduce, higher`,
);
const TOPICLESS_WORDS = createWordSet(
  `and, but, so, how, much, often, long, when, why, what, which, is, are, does, do, should, can, i,
  it, that, they, them, there, a, any, take, use, have, eat, drink, start, safe, harmful, work,
  really, true, side, effect, effects, benefit, risk, risks, daily, day, best, better, time, to, 1,
  for, me, tell, more, explain, about, avoid, necessary, dose, too, enough, okay, good, bad, normal, lot`,
);
const REPEAT_PATTERN =
  /\b(else|others?|another|different|not like (these|those|it))\b|^(\w+ ){0,2}more( suggest)?$|^(something and|and something|and tell|and suggest)\b/;
const PRONOUN_PATTERN =
  /\b(it|that|this(?! (week|morning|month|evening))|them|those|is(?=me\b)|us(?=me\b)|isme|usme|ye|yeh)\b|इसमें|उसमें/i;
const AMOUNT_PATTERN = /(\d+(\.\d+)?|half)( (g|ml|katori|bowl|plate|glass|cup))?/;

export const SUGGESTION_INTENTS: (Intent | undefined)[] = [
  'suggestion',
  'plan',
  'foodSources',
  'foodSwap',
];

const TOPIC_INTENTS: (Intent | undefined)[] = ['guidance', 'foodVerdict', 'foodComparison'];

function chooseList<Item>(currentList: Item[], previousList: Item[]): Item[] {
  return currentList.length > 0 ? currentList : previousList;
}

function isElliptical({ maskedGloss }: Question): boolean {
  const words = maskedGloss.split(' ');
  return words.length <= 7 && words.every(word => ELLIPSIS_WORDS.has(word) || /^\d/.test(word));
}

function countSlots({ foods, nutrients, periods, mealTypes }: Question): number {
  return [foods, nutrients, periods, mealTypes].filter(slot => slot.length > 0).length;
}

/** True for "how much should I take" or "any side effects", which name no topic of their own. */
function lacksTopic(question: Question): boolean {
  const words = question.gloss.split(' ');
  return (
    words.length <= 8 &&
    words.every(word => TOPICLESS_WORDS.has(word)) &&
    !/\b(how much can i eat|what (should|can) i eat)$/.test(question.gloss)
  );
}

function isFollowUp(question: Question, previous: Interpretation): boolean {
  const previousIntent = previous.predictions[0]?.intent;
  const refersToFigure = previousIntent === 'diaryTotal' && /\b(it|that)\b/.test(question.gloss);
  if (lacksTopic(question) && (refersToFigure || TOPIC_INTENTS.includes(previousIntent))) {
    return true;
  }
  if (
    previousIntent === 'foodComparison' &&
    /^which (1|is|has)\b/.test(question.gloss) &&
    question.foods.length === 0
  ) {
    return true;
  }
  if (!isElliptical(question) || previousIntent === undefined) {
    return false;
  }
  const hasCue = /^(and|but|okay|same|what about|how about|what if)\b/.test(question.gloss);
  if (!hasCue && (countSlots(question) > 1 || /^what\b(?! else)/.test(question.gloss))) {
    return false;
  }
  if (SUGGESTION_INTENTS.includes(previousIntent)) {
    return !/\b(yesterday|week|average|water)\b/.test(question.gloss);
  }
  if (previousIntent.startsWith('diary') || previousIntent === 'target') {
    const asksForFood = /\b(suggest|something|_food|_excluded|light|high|low)\b/;
    return (
      (countSlots(question) > 0 || /\b(least|average)\b/.test(question.gloss)) &&
      !asksForFood.test(question.maskedGloss)
    );
  }
  const changesFoodSlot = question.foods.length > 0 || question.nutrients.length > 0;
  const isAboutFood = previousIntent.startsWith('food') || previous.question.foods.length > 0;
  return isAboutFood && changesFoodSlot && question.periods.length === 0;
}

function mergeQuestions(previous: Question, current: Question): Question {
  const addsFood = /\b(with|plus|add)( \w+){0,2} _food\b|_food with$/.test(current.maskedGloss);
  const replacedFoods = current.foods.length > 0 && !addsFood ? previous.foods : [];
  const previousGloss = replacedFoods.reduce(
    (gloss, mention) => gloss.replace(mention.gloss, ''),
    previous.gloss,
  );
  return {
    text: current.text,
    gloss: `${current.gloss} ${previousGloss}`,
    maskedGloss: `${current.maskedGloss} ${previous.maskedGloss}`,
    negatedGloss: `${current.negatedGloss} ${previous.negatedGloss}`,
    affirmedGloss: `${current.affirmedGloss} ${previous.affirmedGloss}`,
    foods: addsFood
      ? [...previous.foods, ...current.foods].slice(-MAX_FOOD_COUNT)
      : chooseList(current.foods, previous.foods),
    excludedFoods: [...previous.excludedFoods, ...current.excludedFoods],
    unknownPhrases: current.unknownPhrases,
    nutrients: chooseList(current.nutrients, previous.nutrients),
    untrackedNutrient: current.nutrients.length > 0 ? undefined : previous.untrackedNutrient,
    periods: chooseList(current.periods, previous.periods),
    mealTypes: chooseList(current.mealTypes, previous.mealTypes),
    repeatCount: REPEAT_PATTERN.test(current.gloss) ? previous.repeatCount + 1 : 0,
  };
}

/** Rewrites "is it healthy" or "what about 3" with the foods of the previous question. */
function insertPreviousFoods(question: Question, previous: Question): string | undefined {
  const [firstMention] = previous.foods;
  const hasOwnSubject =
    question.foods.length > 0 && !/\b(than|versus) (it|that|this)\b/.test(question.gloss);
  if (!firstMention || hasOwnSubject || question.gloss.split(' ').length > 9) {
    return undefined;
  }
  const amount = AMOUNT_PATTERN.exec(question.gloss)?.[0];
  if (amount && isElliptical(question) && countSlots(question) === 0) {
    return `and ${amount} ${firstMention.food.name}`;
  }
  const names = previous.foods.map(({ item }) => {
    const measure = item.unit === 'portion' ? `${item.grams} g` : `${item.qty} ${item.unit}`;
    return item.hasStatedAmount ? `${measure} ${item.name}` : item.name;
  });
  const hasDummyPronoun = /\bis it( \w+)? (to|that|if)\b/.test(question.gloss);
  return PRONOUN_PATTERN.test(question.text) && !hasDummyPronoun
    ? question.text.replace(PRONOUN_PATTERN, () => names.join(' and '))
    : undefined;
}

/** Interprets `text`, taking whatever it leaves out from the `previous` question. */
export function interpretQuestion(
  text: string,
  context: CoachContext,
  previous?: Interpretation,
): Interpretation {
  const parseText = (questionText: string): Question =>
    parseQuestion(questionText, context.today.date, context.portionSizes);

  const literalQuestion = parseText(text);
  const completedText = previous && insertPreviousFoods(literalQuestion, previous.question);
  const question = completedText ? parseText(completedText) : literalQuestion;
  const riskScores = scoreRisks(text);
  return previous && isFollowUp(question, previous)
    ? {
        question: mergeQuestions(previous.question, question),
        predictions: previous.predictions,
        riskScores,
      }
    : { question, predictions: classifyIntent(question), riskScores };
}
