import { type Intent, INTENTS, type IntentWeights } from './intent.types';

/** Stored weights are integers in units of this size. */
export const WEIGHT_STEP = 0.2;

/** For each intent, the features that have each non-zero weight, joined by `|`. */
export type StoredWeights = Partial<Record<Intent, Record<string, string>>>;

export function decodeWeights(storedWeights: StoredWeights): IntentWeights {
  const weights: IntentWeights = new Map();
  INTENTS.forEach((intent, intentIndex) => {
    for (const [stepCount, features] of Object.entries(storedWeights[intent] ?? {})) {
      for (const feature of features.split('|')) {
        const featureWeights = weights.get(feature) ?? new Float32Array(INTENTS.length);
        featureWeights[intentIndex] = Number(stepCount) * WEIGHT_STEP;
        weights.set(feature, featureWeights);
      }
    }
  });
  return weights;
}

/** Applies multinomial logistic regression to the binary `features`, scaled to unit length. */
export function predictProbabilities(weights: IntentWeights, features: string[]): number[] {
  const rows = features.flatMap(feature => weights.get(feature) ?? []);
  const scale = 1 / Math.sqrt(features.length);
  const exponentials = INTENTS.map((_intent, intentIndex) =>
    Math.exp(scale * rows.reduce((sum, row) => sum + (row[intentIndex] ?? 0), 0)),
  );
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map(value => value / total);
}
