import type { Question } from '../language/question.types';
import { extractFeatures } from './features';
import { type IntentPrediction, INTENTS } from './intent.types';
import { decodeWeights, predictProbabilities } from './intentModel';
import storedWeights from './weights.generated.json';

const weights = decodeWeights(storedWeights);

/** Returns every intent, most probable first. */
export function classifyIntent(question: Question): IntentPrediction[] {
  const probabilities = predictProbabilities(weights, extractFeatures(question));
  return INTENTS.map((intent, index) => ({ intent, probability: probabilities[index] ?? 0 })).sort(
    (first, second) => second.probability - first.probability,
  );
}
