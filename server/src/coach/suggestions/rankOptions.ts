import { crc32 } from 'node:zlib';
import type { NutrientTotals } from '@katori/core/schemas/diary.schemas';
import type { CoachContext } from '../coach.types';
import { findMatchingKeys } from '../language/patterns';
import type { Question } from '../language/question.types';
import type { MealBudget } from './mealBudget';
import type { MealOption } from './mealOptions';
import type { MealTag } from './mealTemplates';

/** A meal's score is the sum of its terms times these weights. */
const WEIGHTS = {
  match: 4,
  focus: 2.5,
  protein: 0.6,
  familiarity: 1.2,
  usesDiet: 0.25,
  scaling: -0.3,
  sizeError: -2.5,
  proteinError: -4,
  variety: 0.5,
};

/** A meal whose first tag is one of these is meant for that occasion, not for every day. */
const OCCASION_TAGS: MealTag[] = ['restaurant', 'travel', 'noCook', 'fasting', 'lowCarb'];

const FOCUS_PATTERNS = {
  lowCarb:
    /\b(keto|diabetes|pcos|(low|less|no|without|zero|least|over( on)?( my)?)( in)? carb|carb (less|over))\b/,
  lowFat:
    /\b((low|less|no|without|zero|least|over( on)?( my)?)( in)? (fat|oil)|(fat|oil) (less|free|over)|cholesterol|lean)\b/,
  protein: /\b(protein|postworkout|musclegain|filling|full)\b/,
  fiber: /\b(fiber|constipation|filling|full|diabetes|cholesterol)\b/,
};
type Focus = keyof typeof FOCUS_PATTERNS;

/** Each score is about 1 for a meal that serves its focus very well. */
const FOCUS_SCORES: Record<Focus, (totals: NutrientTotals) => number> = {
  lowCarb: ({ carbsG, kcal }) => 1.6 - (8 * carbsG) / kcal,
  lowFat: ({ fatG, kcal }) => 1.3 - (27 * fatG) / kcal,
  protein: ({ proteinG, kcal }) => Math.min(1.2, (13 * proteinG) / kcal),
  fiber: ({ fiberG, kcal }) => Math.min(1.2, (25 * fiberG) / kcal),
};

/** Returns a number in [0, 1) that is fixed for a meal on a date, so that ideas change daily. */
function getVariety({ template }: MealOption, seed: string): number {
  return crc32(template.parts.map(({ food }) => seed + food.id).join()) / 2 ** 32;
}

/** Returns 1 for a home meal of everyday foods, and less for any other. */
function getFamiliarity({ template: { parts, tags, mealTypes } }: MealOption): number {
  const popularity = parts.reduce((sum, { food }) => sum + food.popularity, 0) / parts.length / 3;
  const isForeign =
    tags.some(tag => tag === 'western' || tag === 'chinese') ||
    parts.some(({ food }) => food.cuisine === 'foreign' || food.id.startsWith('tofu'));
  const isForOccasion = OCCASION_TAGS.some(tag => tag === tags[0]) && !mealTypes.includes('snack');
  return popularity - (isForeign ? 0.3 : 0) - (isForOccasion ? 0.9 : 0);
}

/** Returns the best size of each meal that fits `budget`, best meal first. */
export function rankOptions(
  options: MealOption[],
  budget: MealBudget,
  question: Question,
  context: CoachContext,
): MealOption[] {
  const focuses = findMatchingKeys(FOCUS_PATTERNS, question.gloss);
  const getScore = (option: MealOption): number => {
    const { totals } = option;
    const proteinGap = budget.proteinG ? 1 - totals.proteinG / budget.proteinG : 0;
    // Missing the protein matters four times as much as exceeding it.
    const proteinError = Math.max(proteinGap, Math.min(1, -proteinGap) / 4);
    const usesDiet = option.template.parts.some(({ food }) => food.diet === context.goal.diet);
    return (
      WEIGHTS.match * option.matchCount +
      WEIGHTS.focus * focuses.reduce((sum, focus) => sum + FOCUS_SCORES[focus](totals), 0) +
      WEIGHTS.protein * FOCUS_SCORES.protein(totals) +
      WEIGHTS.sizeError * Math.abs(totals.kcal / budget.targetKcal - 1) +
      WEIGHTS.proteinError * proteinError +
      WEIGHTS.familiarity * getFamiliarity(option) +
      WEIGHTS.usesDiet * Number(usesDiet) +
      WEIGHTS.scaling * option.scaling +
      WEIGHTS.variety * getVariety(option, context.today.date)
    );
  };
  const rankedOptions = options
    .filter(({ totals }) => totals.kcal > 0 && totals.kcal <= budget.maxKcal)
    .map(option => ({ option, score: getScore(option) }))
    .sort((first, second) => second.score - first.score)
    .map(({ option }) => option);
  return keepFirstOfEach(rankedOptions, option => option.template);
}

export function keepFirstOfEach<Item>(items: Item[], getKey: (item: Item) => unknown): Item[] {
  const seenKeys = new Set();
  return items.filter(item => !seenKeys.has(getKey(item)) && seenKeys.add(getKey(item)));
}

/** Names the dish that identifies a meal to a reader: its best protein source besides the staple. */
export function getMainFoodName({ items }: MealOption): string | undefined {
  const [mainItem] = items
    .filter(({ name }) => !/^(Roti|Phulka|Rice|Curd)$/.test(name))
    .toSorted((first, second) => (second.proteinG ?? 0) - (first.proteinG ?? 0));
  return /paneer|tofu|soya/.exec(mainItem?.foodId ?? '')?.[0] ?? mainItem?.name;
}
