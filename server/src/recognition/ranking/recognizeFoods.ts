import type {
  Candidate,
  PersonalExample,
  PhotoAnalysis,
  RecognizedFood,
  Serving,
} from '../recognition.types';
import type { RecognitionContext } from '../recognitionContext';
import { getArea, getBoundingRegion, WHOLE_PHOTO_REGION } from '../regions';
import { getSideIds } from '../sides';
import { chooseFood, getFamilyProbability, type Choice } from './chooseFood';
import { getFamilyId } from './dishClasses';
import { addPriorWeights, createPriors, type Priors } from './priors';
import { rankFoods, type Ranking } from './rankFoods';

/** Foods that are far likelier as one part of a plate than as the subject of a photo. */
const PLATE_STAPLE_IDS = ['roti', 'rice', 'dal', 'salad', 'curd', 'pickle', 'sambar'];
const PLATE_STAPLE_WEIGHT = 4;
const SIDE_WEIGHT = 10;
/** The prior weight that the whole photo's candidates share when one serving is ranked. */
const WHOLE_PHOTO_WEIGHT = 200;
const MIN_PLATE_PRESENCE = 0.2;
const MIN_SIDE_PRESENCE = 0.3;

/** The parts that a combination's own recipe already counts. */
const COMPONENT_IDS: Partial<Record<string, string[]>> = {
  chole_bhature: ['chole', 'bhatura', 'roti'],
  dal_baati: ['dal', 'kachori', 'litti_chokha'],
  litti_chokha: ['aloo_bharta', 'kachori', 'dal_baati'],
  makki_roti_sarson_saag: ['roti', 'saag', 'palak_paneer'],
  pav_bhaji: ['pav', 'vada_pav', 'misal_pav'],
  misal_pav: ['pav', 'vada_pav', 'pav_bhaji'],
  bread_omelette: ['bread', 'omelette'],
};

const COUNTED_FOOD_IDS = ['idli', 'rava_idli', 'puri', 'medu_vada', 'samosa'];

interface RankedServing extends Choice {
  serving: Serving;
  candidates: Candidate[];
  /** A score from 0 to 1 that the region holds a serving from the family of `foodId`. */
  presence: number;
  nonFoodProbability: number;
}

function rankServings(
  servings: Serving[],
  wholePhoto: Ranking,
  priors: Priors,
  examples: PersonalExample[],
): RankedServing[] {
  const singleDishProbability = 1 - wholePhoto.severalDishesProbability;
  const servingPriors = addPriorWeights(priors, [
    ...PLATE_STAPLE_IDS.map((foodId): [string, number] => [foodId, PLATE_STAPLE_WEIGHT]),
    ...wholePhoto.candidates.slice(0, 5).flatMap(({ foodId, probability }): [string, number][] => {
      const share = singleDishProbability * probability;
      return [
        [foodId, WHOLE_PHOTO_WEIGHT * share],
        ...getSideIds([foodId]).map((sideId): [string, number] => [sideId, SIDE_WEIGHT * share]),
      ];
    }),
  ]);
  return servings.map(serving => {
    const { candidates, nonFoodProbability } = rankFoods(serving, servingPriors, examples);
    const choice = chooseFood(candidates);
    const presence =
      serving.score * (1 - nonFoodProbability) * getFamilyProbability(candidates, choice.foodId);
    return { ...choice, serving, candidates, presence, nonFoodProbability };
  });
}

function isPartOf(part: RankedServing, foodId: string): boolean {
  return [foodId, ...(COMPONENT_IDS[foodId] ?? [])]
    .map(getFamilyId)
    .includes(getFamilyId(part.foodId));
}

function mergeServings(
  choice: Choice,
  classification: RecognizedFood['classification'],
  parts: RankedServing[],
): RecognizedFood {
  const { foodId, confidence, alternativeFoodIds } = choice;
  const regions = parts.map(part => part.serving.region);
  return {
    foodId,
    confidence,
    alternativeFoodIds,
    classification,
    region: parts.length > 0 ? getBoundingRegion(regions) : WHOLE_PHOTO_REGION,
    pieceCount: COUNTED_FOOD_IDS.includes(foodId) && parts.length > 0 ? parts.length : undefined,
  };
}

function groupServings(servings: RankedServing[], minPresence: number): RecognizedFood[] {
  const [best] = servings.toSorted((first, second) => second.presence - first.presence);
  if (!best || best.presence < minPresence) {
    return [];
  }
  const parts = servings.filter(serving => isPartOf(serving, best.foodId));
  const others = servings.filter(serving => !parts.includes(serving));
  return [mergeServings(best, best.serving, parts), ...groupServings(others, minPresence)].sort(
    (first, second) =>
      getArea(second.region) * second.confidence - getArea(first.region) * first.confidence,
  );
}

/** Returns the foods in a photo, most prominent first, or none if it shows no food. */
export function recognizeFoods(
  analysis: PhotoAnalysis,
  context: RecognitionContext,
): RecognizedFood[] {
  const priors = createPriors(context);
  const wholePhoto = rankFoods(analysis.wholePhoto, priors, context.examples);
  if (wholePhoto.nonFoodProbability > 0.5) {
    return [];
  }
  const servings = rankServings(analysis.servings, wholePhoto, priors, context.examples);
  const plateFoods =
    wholePhoto.severalDishesProbability > 0.5 ? groupServings(servings, MIN_PLATE_PRESENCE) : [];
  if (plateFoods.length > 0) {
    return plateFoods;
  }
  const mainDish = chooseFood(wholePhoto.candidates);
  const parts = servings.filter(serving => isPartOf(serving, mainDish.foodId));
  const others = servings.filter(serving => !parts.includes(serving));
  return [
    mergeServings(mainDish, analysis.wholePhoto, parts),
    ...groupServings(others, MIN_SIDE_PRESENCE),
  ];
}

/** Returns the food in the only serving of `analysis`, or `undefined` if it shows no food. */
export function recognizeFoodAtPoint(
  analysis: PhotoAnalysis,
  context: RecognitionContext,
): RecognizedFood | undefined {
  const priors = createPriors(context);
  const wholePhoto = rankFoods(analysis.wholePhoto, priors, context.examples);
  const [ranked] = rankServings(analysis.servings, wholePhoto, priors, context.examples);
  return ranked && ranked.nonFoodProbability <= 0.5
    ? mergeServings(ranked, ranked.serving, [ranked])
    : undefined;
}
