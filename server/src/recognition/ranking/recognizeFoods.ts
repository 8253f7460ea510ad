import type { PhotoAnalysis, RecognizedFood } from '../recognition.types';
import type { RecognitionContext } from '../recognitionContext';
import { getArea, isAtFrameEdge } from '../regions';
import { getSideIds } from '../sides';
import { chooseFood, type Choice } from './chooseFood';
import { createPriors } from './priors';
import { rankFoods, type Ranking } from './rankFoods';
import {
  createRecognizedFood,
  groupServings,
  hasSharedArea,
  isLookAlike,
  rankServings,
  type RankedServing,
} from './servings';

const MAX_NON_FOOD_PROBABILITY = 0.5;
/** A user who taps a spot usually sees food there. */
const MAX_TAPPED_NON_FOOD_PROBABILITY = 0.9;
const MIN_PLATE_PRESENCE = 0.15;
const MIN_SIDE_PRESENCE = 0.3;

interface RankedPhoto {
  wholePhoto: Ranking;
  servings: RankedServing[];
}

function rankPhoto(analysis: PhotoAnalysis, context: RecognitionContext): RankedPhoto {
  const priors = createPriors(context);
  const wholePhoto = rankFoods(analysis.wholePhoto, priors, context.examples);
  return {
    wholePhoto,
    servings: rankServings(analysis.servings, wholePhoto, priors, context.examples),
  };
}

function sortByProminence(foods: RecognizedFood[]): RecognizedFood[] {
  const getProminence = (food: RecognizedFood): number => getArea(food.region) * food.confidence;
  return foods.toSorted((first, second) => getProminence(second) - getProminence(first));
}

/** Rules out other views of the main dish, its garnish, and things in the background. */
function isSeparateDish(
  serving: RankedServing,
  mainDish: Choice,
  mainParts: RankedServing[],
): boolean {
  if (getSideIds([mainDish.foodId]).some(sideId => isLookAlike(serving, sideId))) {
    return true;
  }
  return (
    !isAtFrameEdge(serving.region) &&
    !mainParts.some(part => hasSharedArea(part, serving)) &&
    !mainDish.alternativeFoodIds.some(foodId => isLookAlike(serving, foodId))
  );
}

/** The whole photo names the main dish more accurately than any one serving does. */
function recognizeDishWithSides(
  analysis: PhotoAnalysis,
  { wholePhoto, servings }: RankedPhoto,
): RecognizedFood[] {
  const choice = chooseFood(wholePhoto.candidates);
  const largestFirst = servings.toSorted(
    (first, second) => getArea(second.region) - getArea(first.region),
  );
  const lookAlikes = largestFirst.filter(serving => isLookAlike(serving, choice.foodId));
  const parts = lookAlikes.length > 0 ? lookAlikes : largestFirst.slice(0, 1);
  const sides = servings.filter(
    serving => !parts.includes(serving) && isSeparateDish(serving, choice, parts),
  );
  return [
    createRecognizedFood(choice, analysis.wholePhoto, parts),
    ...sortByProminence(groupServings(sides, MIN_SIDE_PRESENCE)).filter(
      side => side.foodId !== choice.foodId,
    ),
  ];
}

/** Returns the foods in a photo, most prominent first, or none if it shows no food. */
export function recognizeFoods(
  analysis: PhotoAnalysis,
  context: RecognitionContext,
): RecognizedFood[] {
  const rankedPhoto = rankPhoto(analysis, context);
  const { nonFoodProbability, hasSeveralDishes } = rankedPhoto.wholePhoto;
  if (nonFoodProbability > MAX_NON_FOOD_PROBABILITY) {
    return [];
  }
  const plateFoods = hasSeveralDishes
    ? groupServings(rankedPhoto.servings, MIN_PLATE_PRESENCE)
    : [];
  return plateFoods.length > 1
    ? sortByProminence(plateFoods)
    : recognizeDishWithSides(analysis, rankedPhoto);
}

/** Returns the food in the only serving of `analysis`, or `undefined` if it shows no food. */
export function recognizeFoodAtPoint(
  analysis: PhotoAnalysis,
  context: RecognitionContext,
): RecognizedFood | undefined {
  const [serving] = rankPhoto(analysis, context).servings;
  return serving && serving.nonFoodProbability <= MAX_TAPPED_NON_FOOD_PROBABILITY
    ? createRecognizedFood(chooseFood(serving.candidates), serving, [serving])
    : undefined;
}
