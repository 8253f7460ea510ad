import { isMinor } from '@katori/core/body/age';
import { type BmiCategory, calculateBmi, classifyBmi } from '@katori/core/body/bmi';
import type { AnswerBuilder, CoachContext } from '../coach.types';
import { describeRecentIntake, formatDay } from '../diary/diaryFigures';
import {
  formatNumber,
  formatQuantity,
  formatWeight,
  joinParagraphs,
  joinSentences,
} from '../formatting';
import { describeGoalMismatch } from '../guidance/answerGuidance';
import type { Question } from '../language/question.types';
import {
  findDayCount,
  findStatedHeightCm,
  findStatedWeightKg,
  findWeightChangeKg,
  getCurrentWeightKg,
  getWeightLogs,
  isWeightReport,
  SAFE_KG_PER_WEEK,
} from './bodyFigures';

const NORMAL_BMI_RANGE = [18.5, 22.9];
const GAIN_KG_PER_WEEK = 0.25;
const WEEKS_PER_MONTH = 4.35;

const CATEGORY_NAMES: Record<BmiCategory, string> = {
  under: 'underweight',
  normal: 'normal',
  over: 'overweight',
  obese: 'obese',
};
const BMI_NOTE =
  'For Indian adults a BMI of 18.5–22.9 is normal, 23–24.9 overweight and 25 or more obese. BMI cannot tell muscle from fat, so check your waist too.';

function describeBmi({ gloss }: Question, context: CoachContext): string {
  const { body, units } = context;
  const heightCm = findStatedHeightCm(gloss) ?? body?.heightCm;
  const weightKg = findStatedWeightKg(gloss) ?? getCurrentWeightKg(context);
  if (heightCm === undefined) {
    return `BMI is your weight in kg divided by the square of your height in metres. ${BMI_NOTE} Progress shows yours, or tell me both, as in "BMI for 70 kg and 170 cm".`;
  }
  const bmi = weightKg === undefined ? undefined : calculateBmi(weightKg, heightCm);
  if (body && isMinor(body.age)) {
    return joinSentences(
      bmi !== undefined && `Your BMI is ${bmi.toFixed(1)}.`,
      'Adult weight ranges do not apply while you are growing. A doctor can check yours on a growth chart.',
    );
  }
  const [minWeight, maxWeight] = NORMAL_BMI_RANGE.map(limit =>
    formatWeight(limit * (heightCm / 100) ** 2, units),
  );
  return joinParagraphs(
    joinSentences(
      weightKg !== undefined &&
        bmi !== undefined &&
        `At ${formatWeight(weightKg, units)} your BMI is ${bmi.toFixed(1)}, in the ${CATEGORY_NAMES[classifyBmi(bmi)]} range.`,
      `A healthy weight for ${formatNumber(heightCm)} cm is ${minWeight} to ${maxWeight}.`,
    ),
    BMI_NOTE,
  );
}

function describeWeightChange({ periods }: Question, context: CoachContext): string {
  const logs = getWeightLogs(context);
  const latest = logs.at(-1);
  if (!latest) {
    return joinParagraphs(
      'I cannot see your weight entries here. Progress shows your weight chart, and you can add a weight there.',
      describeRecentIntake('kcal', context),
    );
  }
  const from = periods.find(period => period.from < latest.date)?.from ?? '';
  const first = logs.findLast(log => log.date <= from) ?? logs[0] ?? latest;
  const changeKg = latest.kg - first.kg;
  const change = `${formatWeight(Math.abs(changeKg), context.units)} ${changeKg < 0 ? 'down' : 'up'}`;
  return joinSentences(
    `Your latest weight is ${formatWeight(latest.kg, context.units)}, on ${formatDay(latest.date)}.`,
    first === latest
      ? 'Add another weight in Progress and I can tell you the change.'
      : `That is ${changeKg === 0 ? 'unchanged' : change} from ${formatWeight(first.kg, context.units)} on ${formatDay(first.date)}.`,
  );
}

export const answerBody: AnswerBuilder = (question, context) => {
  const isAboutBmi =
    /\b(bmi|ideal|healthy|normal|obesity|underweight|height|should|right|fat|okay|cm|feet|ft)\b/.test(
      question.gloss,
    );
  return { text: (isAboutBmi ? describeBmi : describeWeightChange)(question, context) };
};

/** Estimates how long a change in weight takes, or how much changes in a given time. */
export const answerTimeline: AnswerBuilder = ({ gloss, text }, context) => {
  if (isWeightReport(text) && !/\b(how long|when|more)\b/.test(gloss)) {
    return undefined;
  }
  const { goal, units } = context;
  const changeKg = findWeightChangeKg(gloss, context);
  const dayCount = findDayCount(gloss);
  const hasGainGoal = goal.goal === 'gain' || goal.goal === 'muscle' || /\bgain\b/.test(gloss);
  const isGain = changeKg === undefined ? hasGainGoal && !/\blose\b/.test(gloss) : changeKg > 0;
  const kgPerWeek = isGain ? GAIN_KG_PER_WEEK : SAFE_KG_PER_WEEK;
  const pace = `a steady ${formatWeight(kgPerWeek * 4, units)} every four weeks`;
  const verb = isGain ? 'gain' : 'lose';
  const weekCount = Math.max(1, Math.round(Math.abs(changeKg ?? 0) / kgPerWeek));
  const months = weekCount > 8 ? ` (${formatNumber(weekCount / WEEKS_PER_MONTH)} months)` : '';

  return {
    text: joinParagraphs(
      joinSentences(
        changeKg === undefined
          ? `Expect to ${verb} about ${formatNumber(kgPerWeek, 2)} kg a week.`
          : `It takes about ${formatQuantity(weekCount, 'week')}${months} to ${verb} ${formatWeight(Math.abs(changeKg), units)}, at ${isGain ? pace : `the safe pace of ${formatWeight(kgPerWeek, units)} a week`}.`,
        dayCount !== undefined &&
          `In ${formatQuantity(dayCount, 'day')} that comes to about ${formatWeight((dayCount / 7) * kgPerWeek, units)}.`,
        isGain
          ? 'It needs about 300 kcal a day more than you burn, with strength training.'
          : 'It needs about 500 kcal a day less than you burn, and slows as you get lighter.',
        `Your targets are ${goal.calorieGoal} kcal and ${goal.proteinG} g protein a day.`,
        changeKg === undefined &&
          dayCount === undefined &&
          `Tell me the amount, as in "how long to ${verb} 5 kg", and I will work out the time.`,
      ),
      describeGoalMismatch(verb, context),
      describeRecentIntake('kcal', context),
    ),
    relatedQuestions: ['Plan my meals for a day'],
  };
};
