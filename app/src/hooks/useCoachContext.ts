import { getAge } from '@katori/core/body/age';
import { addDaysToDate } from '@katori/core/days/localDate';
import {
  type CoachRequest,
  MAX_COACH_MEAL_COUNT,
  MAX_COACH_WEIGHT_COUNT,
} from '@katori/core/schemas/coach.schemas';
import { useDay } from './useDay';
import { useDaySummaries } from './useDaySummaries';
import { useMeals } from './useMeals';
import { useProfile } from './useProfile';
import { useStreak } from './useStreak';
import type { LoadState } from './useTables';
import { useTargets } from './useTargets';
import { useToday } from './useToday';
import { useWeights } from './useWeights';

export type CoachContext = Omit<CoachRequest, 'question' | 'previousQuestions' | 'localTime'>;

/** Collects the diary figures that go with every question. They are complete once loaded. */
export function useCoachContext(): { context: CoachContext; loadStates: LoadState[] } {
  const today = useToday();
  const firstDate = addDaysToDate(today, -7);
  const { goal, diet, sex, birthYear, heightCm, dayStartHour, units, portionSizes } = useProfile();
  const { date, edited, ...targets } = useTargets(today);
  const { current, best } = useStreak();
  const day = useDay(today);
  const history = useDaySummaries(firstDate, addDaysToDate(today, -1));
  const recent = useMeals(firstDate, today);
  const weightLogs = useWeights();

  // The first weight is always sent, because total progress is measured from it.
  const firstRecentIndex = weightLogs.weights.length - MAX_COACH_WEIGHT_COUNT + 1;
  const weights = weightLogs.weights.filter(
    (_log, index) => index === 0 || index >= firstRecentIndex,
  );

  return {
    context: {
      goal: { ...targets, goal, diet },
      today: day.summary,
      last7Days: history.summaries,
      meals: recent.meals.slice(-MAX_COACH_MEAL_COUNT),
      body: { sex, age: getAge(birthYear, today), heightCm, weights },
      streak: { current, best },
      dayStartHour,
      units,
      portionSizes,
    },
    loadStates: [day, history, recent, weightLogs],
  };
}
