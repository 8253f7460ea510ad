import { getStreak } from '@katori/core/streaks/streak';
import type { AnswerBuilder } from '../coach.types';
import {
  formatList,
  formatNamedNutrient,
  formatNutrient,
  formatQuantity,
  joinParagraphs,
  joinSentences,
} from '../formatting';
import { answerGuidance, formatGuidance } from '../guidance/answerGuidance';
import { fillPlaceholders } from '../guidance/fillPlaceholders';
import { getGuidanceEntry } from '../guidance/guidanceEntries';
import { HISTORY_DAY_COUNT } from '../language/periods';
import {
  DIARY_NUTRIENTS,
  type DiaryNutrient,
  getRemaining,
  getTarget,
  isDiaryNutrient,
} from './diaryFigures';

const GOAL_NAMES = {
  lose: 'lose weight',
  maintain: 'maintain your weight',
  gain: 'gain weight',
  muscle: 'build muscle',
};

const TARGET_NOTES: Record<DiaryNutrient, string> = {
  kcal: 'Katori starts from what you burn, then takes off 500 kcal to lose weight, or adds 300 to gain or 250 for muscle.',
  proteinG:
    "ICMR-NIN's allowance for healthy adults is {perKg:0.83}; for building muscle, ISSN advises {perKg:1.4-2}. About {mealProtein} at each of three meals and a snack reaches your target.",
  carbsG:
    'Carbs fill the calories that remain after protein and fat. Prefer whole grains, dals and fruit.',
  fatG: 'WHO advises up to 30% of calories from fat, mostly from nuts, seeds and vegetable oils.',
  fiberG: 'Whole dals, vegetables and whole fruit are the best sources.',
  waterMl: 'Drink more in hot weather or when you train.',
};

export const answerTargets: AnswerBuilder = (question, context) => {
  const { today, goal, units } = context;
  const askedNutrients = question.nutrients.filter(isDiaryNutrient);
  const [nutrient = 'kcal'] = askedNutrients;
  if (
    question.untrackedNutrient ||
    (question.mealTypes.length > 0 && question.nutrients.length === 0)
  ) {
    return answerGuidance(question, context);
  }
  if (question.mealTypes.length > 0) {
    const entryId = nutrient === 'proteinG' ? 'protein_per_meal' : 'meal_split';
    return { text: formatGuidance(getGuidanceEntry(entryId), context) };
  }
  if (askedNutrients.length === 0 && question.nutrients.length > 0) {
    const entryId = question.nutrients.includes('sugarG') ? 'sugar_limit' : 'salt_limit';
    return { text: formatGuidance(getGuidanceEntry(entryId), context) };
  }

  const targets = (askedNutrients.length > 0 ? askedNutrients : DIARY_NUTRIENTS).map(name =>
    formatNamedNutrient(name, getTarget(name, context), units),
  );
  const remaining = getRemaining(nutrient, context);
  return {
    text: joinParagraphs(
      joinSentences(
        `Your daily target is ${formatList(targets)}, for your goal to ${GOAL_NAMES[goal.goal]}.`,
        `So far today you have had ${formatNamedNutrient(nutrient, today[nutrient], units)}${remaining > 0 ? `, with ${formatNutrient(nutrient, remaining, units)} left` : ''}.`,
      ),
      fillPlaceholders(TARGET_NOTES[nutrient], context),
    ),
  };
};

export const answerStreak: AnswerBuilder = (_question, { streak, today, last7Days }) => {
  const loggedDates = [...last7Days, today].filter(day => day.kcal > 0).map(day => day.date);
  const { current } = streak ?? getStreak(loggedDates, today.date);
  const isLowerBound = !streak && current >= HISTORY_DAY_COUNT;
  return {
    text: joinSentences(
      `Your streak is ${isLowerBound ? 'at least ' : ''}${formatQuantity(current, 'day')}.`,
      streak && `Your best is ${formatQuantity(streak.best, 'day')}.`,
      'A day counts once you save a meal for it.',
    ),
  };
};
