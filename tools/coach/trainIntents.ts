import { writeFileSync } from 'node:fs';
import { extractFeatures } from '../../server/src/coach/intents/features';
import { INTENTS, type IntentWeights } from '../../server/src/coach/intents/intent.types';
import {
  decodeWeights,
  predictProbabilities,
  type StoredWeights,
  WEIGHT_STEP,
} from '../../server/src/coach/intents/intentModel';
import { parseQuestion } from '../../server/src/coach/language/parseQuestion';
import { formatShare } from '../evaluation/formatShare';
import { drawRandomNumber, generateExamples } from './generateExamples';

const OUTPUT_URL = new URL(
  '../../server/src/coach/intents/weights.generated.json',
  import.meta.url,
);
/** Features hold no dates, so any date serves. */
const TODAY = '2027-01-08';
const EPOCH_COUNT = 12;
const LEARNING_RATE = 1;
const WEIGHT_DECAY_PER_EPOCH = 0.93;
const FEATURE_DROPOUT = 0.3;
const MIN_FEATURE_COUNT = 4;
const MIN_STORED_STEP_COUNT = 2;

interface Sample {
  features: string[];
  intentIndex: number;
}

function createWeights(samples: Sample[]): IntentWeights {
  const counts = new Map<string, number>();
  for (const feature of samples.flatMap(sample => sample.features)) {
    counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return new Map(
    [...counts]
      .filter(([, count]) => count >= MIN_FEATURE_COUNT)
      .map(([feature]) => [feature, new Float32Array(INTENTS.length)]),
  );
}

function shuffleSamples(samples: Sample[]): Sample[] {
  return samples
    .map(sample => ({ sample, key: drawRandomNumber() }))
    .sort((first, second) => first.key - second.key)
    .map(({ sample }) => sample);
}

/** Takes one step of stochastic gradient descent on the cross-entropy loss. */
function updateWeights(weights: IntentWeights, sample: Sample, learningRate: number): void {
  const features = sample.features.filter(() => drawRandomNumber() >= FEATURE_DROPOUT);
  const probabilities = predictProbabilities(weights, features);
  const stepSize = learningRate / Math.sqrt(features.length);
  for (const row of features.flatMap(feature => weights.get(feature) ?? [])) {
    row.forEach((weight, index) => {
      const error = (probabilities[index] ?? 0) - Number(index === sample.intentIndex);
      row[index] = weight - stepSize * error;
    });
  }
}

function trainWeights(samples: Sample[]): IntentWeights {
  const weights = createWeights(samples);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const sample of shuffleSamples(samples)) {
      updateWeights(weights, sample, LEARNING_RATE * (1 - epoch / EPOCH_COUNT));
    }
    weights.forEach(row => row.set(row.map(weight => weight * WEIGHT_DECAY_PER_EPOCH)));
  }
  return weights;
}

function encodeWeights(weights: IntentWeights): StoredWeights {
  const storedWeights: StoredWeights = {};
  INTENTS.forEach((intent, intentIndex) => {
    const featuresByStepCount: Record<string, string> = {};
    for (const [feature, row] of weights) {
      const stepCount = Math.round((row[intentIndex] ?? 0) / WEIGHT_STEP);
      if (Math.abs(stepCount) >= MIN_STORED_STEP_COUNT) {
        const storedFeatures = featuresByStepCount[stepCount];
        featuresByStepCount[stepCount] = storedFeatures ? `${storedFeatures}|${feature}` : feature;
      }
    }
    storedWeights[intent] = featuresByStepCount;
  });
  return storedWeights;
}

const samples = generateExamples().map(({ text, intent }) => ({
  features: extractFeatures(parseQuestion(text, TODAY)),
  intentIndex: INTENTS.indexOf(intent),
}));
const storedWeights = encodeWeights(trainWeights(samples));
writeFileSync(OUTPUT_URL, `${JSON.stringify(storedWeights, null, 1)}\n`);

const decodedWeights = decodeWeights(storedWeights);
const correctCount = samples.filter(({ features, intentIndex }) => {
  const probabilities = predictProbabilities(decodedWeights, features);
  return probabilities[intentIndex] === Math.max(...probabilities);
}).length;
console.log(`Features: ${decodedWeights.size}`);
console.log(`Fit to the training examples: ${formatShare(correctCount, samples.length)}`);
