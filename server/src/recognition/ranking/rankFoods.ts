import { computeDotProduct } from '../inference/vectors';
import type { Candidate, Classification, PersonalExample } from '../recognition.types';
import {
  DISH_CLASSES,
  getLogit,
  NON_FOOD_CLASS,
  SEVERAL_DISHES_CLASS,
  VARIANT_BY_CLASS,
} from './dishClasses';
import type { Priors } from './priors';

/** Rejects just under 1% of held-out food photos. */
const NON_FOOD_PRIOR = 100;
const SEVERAL_DISHES_PRIOR = 50;
/** An example counts as evidence above this cosine similarity. */
const MIN_SIMILARITY = 0.25;
const LOGITS_PER_SIMILARITY = 8;
/** A corrected food borrows the score of the class that it was mistaken for, less this. */
const CORRECTION_PENALTY = 3;

export interface Ranking {
  /** Likeliest first. The probabilities assume one dish and sum to 1. */
  candidates: Candidate[];
  nonFoodProbability: number;
  hasSeveralDishes: boolean;
}

/** Returns the log of each food's likelihood times its prior. */
function scoreFoods(
  { logits, embedding }: Classification,
  priors: Priors,
  examples: PersonalExample[],
): Map<string, number> {
  const getLogPrior = (foodId: string): number => Math.log(priors.get(foodId) ?? 0);
  const getClassScore = (className: string): number =>
    getLogit(logits, className) +
    Math.max(getLogPrior(className), getLogPrior(VARIANT_BY_CLASS[className] ?? className));

  const scores = new Map(
    DISH_CLASSES.map(className => {
      const variantId = VARIANT_BY_CLASS[className] ?? className;
      const foodId = getLogPrior(variantId) > getLogPrior(className) ? variantId : className;
      return [foodId, getClassScore(className)];
    }),
  );
  for (const example of examples) {
    const { foodId, className } = example;
    const evidence =
      LOGITS_PER_SIMILARITY * (computeDotProduct(embedding, example.embedding) - MIN_SIMILARITY);
    if (evidence > 0) {
      const baseScore = Math.max(
        getClassScore(foodId),
        getClassScore(className) - CORRECTION_PENALTY,
      );
      scores.set(foodId, Math.max(scores.get(foodId) ?? -Infinity, baseScore + evidence));
    }
  }
  return scores;
}

/** Combines the classifier's output with the priors and the user's own confirmed photos. */
export function rankFoods(
  classification: Classification,
  priors: Priors,
  examples: PersonalExample[],
): Ranking {
  const scores = [...scoreFoods(classification, priors, examples)];
  const dishWeight = scores.reduce((sum, [, score]) => sum + Math.exp(score), 0);
  const nonFoodWeight = NON_FOOD_PRIOR * Math.exp(getLogit(classification.logits, NON_FOOD_CLASS));
  const severalDishesWeight =
    SEVERAL_DISHES_PRIOR * Math.exp(getLogit(classification.logits, SEVERAL_DISHES_CLASS));
  return {
    candidates: scores
      .map(([foodId, score]) => ({ foodId, probability: Math.exp(score) / dishWeight }))
      .sort((first, second) => second.probability - first.probability),
    nonFoodProbability: nonFoodWeight / (dishWeight + severalDishesWeight + nonFoodWeight),
    hasSeveralDishes: severalDishesWeight > dishWeight,
  };
}
