import { addDaysToDate } from '../days/localDate';
import type { Diet, LocalDate } from '../schemas/common.schemas';
import type { DaySummary } from '../schemas/diary.schemas';
import type { MealData } from '../schemas/meal.schemas';
import type { DatedTargets, Targets } from '../schemas/profile.schemas';
import { getTargetsForDate } from '../targets/targetHistory';

export const INSIGHT_WINDOW_DAYS = 7;
const MAX_WARNING_COUNT = 3;

interface Insight {
  tone: 'success' | 'warning';
  finding: string;
  /** One realistic change. */
  suggestion: string;
}

interface InsightInputs {
  today: LocalDate;
  diet: Diet;
  summaries: readonly DaySummary[];
  meals: readonly MealData[];
  targetHistory: readonly DatedTargets[];
}

interface InsightRule {
  tone: Insight['tone'];
  label: string;
  isMatch(day: DaySummary, targets: Targets): boolean;
  getSuggestion(meals: readonly MealData[], diet: Diet): string;
}

const PROTEIN_SUGGESTIONS: Record<Diet, string> = {
  veg: 'Add a katori of curd or dal to lunch and to dinner, for about 10 g more.',
  egg: 'Add two boiled eggs to breakfast, for about 12 g more.',
  nonveg: 'Add 100 g of grilled chicken or fish to one meal, for about 25 g more.',
};

function suggestSmallerPortion(
  meals: readonly MealData[],
  nutrient: 'kcal' | 'fatG',
  change: string,
): string {
  const totalsByName = new Map<string, number>();
  // A quick-add has no food whose portion could change.
  for (const item of meals.flatMap(meal => meal.items).filter(({ foodId }) => foodId !== null)) {
    totalsByName.set(item.name, (totalsByName.get(item.name) ?? 0) + (item[nutrient] ?? 0));
  }
  const [largestSource] = [...totalsByName].sort((first, second) => second[1] - first[1]);
  return largestSource ? `${largestSource[0]} added the most. ${change}` : change;
}

/** Ordered by importance. */
const RULES: readonly InsightRule[] = [
  {
    tone: 'warning',
    label: 'Calories over goal',
    isMatch: (day, targets) => !day.goalMet && day.kcal > targets.calorieGoal,
    getSuggestion: meals =>
      suggestSmallerPortion(meals, 'kcal', 'Serve a quarter less, and start with a salad.'),
  },
  {
    tone: 'warning',
    label: 'Protein under target',
    isMatch: (day, targets) => day.proteinG < targets.proteinG * 0.9,
    getSuggestion: (_meals, diet) => PROTEIN_SUGGESTIONS[diet],
  },
  {
    tone: 'warning',
    label: 'Calories under goal',
    isMatch: (day, targets) => !day.goalMet && day.kcal < targets.calorieGoal,
    getSuggestion: () =>
      'If you logged everything, add a snack such as a banana with a glass of milk.',
  },
  {
    tone: 'warning',
    label: 'Fat over target',
    isMatch: (day, targets) => day.fatG > targets.fatG * 1.1,
    getSuggestion: meals =>
      suggestSmallerPortion(
        meals,
        'fatG',
        'One teaspoon less oil or ghee at each meal saves about 14 g a day.',
      ),
  },
  {
    tone: 'warning',
    label: 'Fiber under target',
    isMatch: (day, targets) => day.fiberG < targets.fiberG * 0.9,
    getSuggestion: () =>
      'Have a guava or a handful of roasted chana at teatime, for about 5 g more.',
  },
  {
    tone: 'warning',
    label: 'Water under goal',
    // A day without water entries is untracked, not a shortfall.
    isMatch: (day, targets) => day.waterMl > 0 && day.waterMl < targets.waterGoalMl * 0.9,
    getSuggestion: () => 'Drink a glass of water before each meal.',
  },
  {
    tone: 'success',
    label: 'Calorie goal met',
    isMatch: day => day.goalMet,
    getSuggestion: () =>
      'Open one of those days in History and plan tomorrow around the same meals.',
  },
];

/**
 * Describes the seven finished days before `today`. A warning needs a match on at least half of the
 * logged days; a success needs one.
 */
export function getInsights({
  today,
  diet,
  summaries,
  meals,
  targetHistory,
}: InsightInputs): Insight[] {
  const windowStart = addDaysToDate(today, -INSIGHT_WINDOW_DAYS);
  const isInWindow = ({ date }: { date: LocalDate }) => date >= windowStart && date < today;
  const days = summaries.filter(isInWindow);

  const insights = RULES.flatMap(rule => {
    const matchCount = days.filter(day => {
      const targets = getTargetsForDate(targetHistory, day.date);
      return targets !== undefined && rule.isMatch(day, targets);
    }).length;
    if (matchCount === 0 || (rule.tone === 'warning' && matchCount < days.length / 2)) {
      return [];
    }
    return {
      tone: rule.tone,
      finding: `${rule.label} ${matchCount} of last ${INSIGHT_WINDOW_DAYS} days`,
      suggestion: rule.getSuggestion(meals.filter(isInWindow), diet),
    };
  });
  const warnings = insights.filter(insight => insight.tone === 'warning');
  const successes = insights.filter(insight => insight.tone === 'success');
  return [...warnings.slice(0, MAX_WARNING_COUNT), ...successes];
}
