import { addDaysToDate } from '@katori/core/days/localDate';
import type { TargetInputs } from '@katori/core/targets/calculateTargets';
import {
  createWeeklyReview,
  REVIEW_WINDOW_DAYS,
  type WeeklyReview,
} from '@katori/core/targets/weeklyReview';
import { useDaySummaries } from './useDaySummaries';
import type { LoadState } from './useTables';
import { useTargets } from './useTargets';
import { useToday } from './useToday';
import { useWeights } from './useWeights';

export function useWeeklyReview(inputs: TargetInputs): LoadState & { review: WeeklyReview } {
  const today = useToday();
  const currentTargets = useTargets(today);
  const { weights } = useWeights();
  const { summaries, ...loadState } = useDaySummaries(
    addDaysToDate(today, -REVIEW_WINDOW_DAYS),
    today,
  );
  return {
    ...loadState,
    review: createWeeklyReview({ today, inputs, currentTargets, weights, summaries }),
  };
}
