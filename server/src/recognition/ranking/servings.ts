import { findFood } from '@katori/core/foods/foodTable';
import type { Candidate, PersonalExample, RecognizedFood, Serving } from '../recognition.types';
import { getArea, getBoundingRegion, getIntersectionArea, WHOLE_PHOTO_REGION } from '../regions';
import { getSideIds } from '../sides';
import { chooseFood, getGroupProbability, type Choice } from './chooseFood';
import { getCategory, getFamilyId } from './dishClasses';
import { addPriorWeights, type Priors } from './priors';
import { rankFoods, type Ranking } from './rankFoods';

/** Foods that are far likelier as one part of a plate than as the subject of a photo. */
const PLATE_STAPLE_IDS = ['roti', 'rice', 'dal', 'salad', 'curd', 'pickle', 'sambar'];
const PLATE_STAPLE_WEIGHT = 2;
const SIDE_WEIGHT = 25;
const MAIN_DISH_WEIGHT = 50;
const MAIN_DISH_CANDIDATE_COUNT = 5;
const MAX_CANDIDATE_COUNT = 40;
const MIN_SAME_FOOD_PROBABILITY = 0.6;
/** A fraction of the smaller of two regions. */
const MIN_SHARED_AREA = 0.3;

/** Foods that lie side by side. Stacked or folded ones, such as roti and dosa, cannot be counted. */
const COUNTED_FOOD_IDS = ['idli', 'rava_idli', 'puri', 'medu_vada', 'samosa'];

/** What the parts of a combination are recognised as. Its own recipe already includes them. */
const COMPONENT_IDS: Partial<Record<string, string[]>> = {
  bread_omelette: ['bread', 'omelette'],
  chole_bhature: ['chole', 'bhatura', 'roti'],
  dal_baati: ['dal', 'kachori', 'litti_chokha'],
  litti_chokha: ['aloo_bharta', 'kachori', 'dal_baati'],
  makki_roti_sarson_saag: ['roti', 'saag', 'palak_paneer'],
  misal_pav: ['vada_pav', 'pav_bhaji', 'bread'],
  pav_bhaji: ['vada_pav', 'misal_pav', 'bread'],
};

export type RankedServing = Serving & Ranking;

function createPlatePriors(priors: Priors): Priors {
  const singleFoodPriors = new Map([...priors].filter(([foodId]) => !COMPONENT_IDS[foodId]));
  return addPriorWeights(
    singleFoodPriors,
    PLATE_STAPLE_IDS.map(foodId => ({ foodId, weight: PLATE_STAPLE_WEIGHT })),
  );
}

function createMainDishPriors(priors: Priors, mainDishes: Candidate[]): Priors {
  const weights = mainDishes
    .slice(0, MAIN_DISH_CANDIDATE_COUNT)
    .flatMap(({ foodId, probability }) => [
      { foodId, weight: MAIN_DISH_WEIGHT * probability },
      ...getSideIds([foodId]).map(sideId => ({
        foodId: sideId,
        weight: SIDE_WEIGHT * probability,
      })),
    ]);
  return addPriorWeights(priors, weights);
}

/** A small crop shows its category, such as sabzi or sweet, more reliably than its dish. */
function sortByCategory(candidates: Candidate[]): Candidate[] {
  return candidates
    .map(candidate => ({
      ...candidate,
      score: candidate.probability * getGroupProbability(candidates, candidate, getCategory),
    }))
    .sort((first, second) => second.score - first.score);
}

/** Ranks each serving, expecting the staples of a thali, or else the main dish and its sides. */
export function rankServings(
  servings: Serving[],
  wholePhoto: Ranking,
  priors: Priors,
  examples: PersonalExample[],
): RankedServing[] {
  const platePriors = createPlatePriors(priors);
  const servingPriors = wholePhoto.hasSeveralDishes
    ? platePriors
    : createMainDishPriors(platePriors, wholePhoto.candidates);
  return servings.map(serving => {
    const ranking = rankFoods(serving, servingPriors, examples);
    return {
      ...serving,
      ...ranking,
      candidates: sortByCategory(ranking.candidates.slice(0, MAX_CANDIDATE_COUNT)),
    };
  });
}

function isServedInPieces(foodId: string): boolean {
  return findFood(foodId)?.portions[0].unit === 'piece';
}

/** True when the serving's likeliest food looks like `foodId` or like one of its components. */
export function isLookAlike({ candidates: [best] }: RankedServing, foodId: string): boolean {
  const familyIds = [foodId, ...(COMPONENT_IDS[foodId] ?? [])].map(getFamilyId);
  return best !== undefined && familyIds.includes(getFamilyId(best.foodId));
}

export function hasSharedArea({ region: first }: Serving, { region: second }: Serving): boolean {
  return (
    getIntersectionArea(first, second) > MIN_SHARED_AREA * Math.min(getArea(first), getArea(second))
  );
}

/** `parts` are the servings that show the chosen food, the one to mark first. */
export function createRecognizedFood(
  choice: Choice,
  classification: RecognizedFood['classification'],
  parts: Serving[],
): RecognizedFood {
  const regions = parts.map(part => part.region);
  if (COUNTED_FOOD_IDS.includes(choice.foodId) && parts.length > 0) {
    return {
      ...choice,
      classification,
      region: getBoundingRegion(regions),
      pieceCount: parts.length,
    };
  }
  return { ...choice, classification, region: regions[0] ?? WHOLE_PHOTO_REGION };
}

/** Scores, from 0 to 1, whether the region holds a serving of its first candidate's category. */
function getPresence({ score, nonFoodProbability, candidates }: RankedServing): number {
  const [best] = candidates;
  return best
    ? score * (1 - nonFoodProbability) * getGroupProbability(candidates, best, getCategory)
    : 0;
}

function isSameServing(serving: RankedServing, other: RankedServing, foodId: string): boolean {
  const isClearlySameFood = other.candidates.some(
    candidate => candidate.foodId === foodId && candidate.probability >= MIN_SAME_FOOD_PROBABILITY,
  );
  return (
    isClearlySameFood ||
    (isLookAlike(other, foodId) && (isServedInPieces(foodId) || hasSharedArea(serving, other)))
  );
}

/** Merges the servings of each food into one item, and drops those under `minPresence`. */
export function groupServings(servings: RankedServing[], minPresence: number): RecognizedFood[] {
  const [clearest, ...others] = servings.toSorted(
    (first, second) => getPresence(second) - getPresence(first),
  );
  if (!clearest || getPresence(clearest) < minPresence) {
    return [];
  }
  const choice = chooseFood(clearest.candidates);
  const parts = others.filter(other => isSameServing(clearest, other, choice.foodId));
  // A thali rarely has one dish in two katoris, so the other katoris get their next candidate.
  const remaining = others
    .filter(other => !parts.includes(other))
    .map(other => ({
      ...other,
      candidates: other.candidates.filter(({ foodId }) => foodId !== choice.foodId),
    }));
  return [
    createRecognizedFood({ ...choice, confidence: choice.confidence * clearest.score }, clearest, [
      clearest,
      ...parts,
    ]),
    ...groupServings(remaining, minPresence),
  ];
}
