import { writeFileSync } from 'node:fs';
import {
  createModel,
  listRowOffsets,
  type LogisticModel,
  type ModelDefinition,
  predictProbabilities,
  type StoredWeights,
  WEIGHT_STEP,
} from '../../server/src/coach/logisticModel';
import { drawRandomNumber } from './generateExamples';

const EPOCH_COUNT = 12;
const LEARNING_RATE = 1;
const WEIGHT_DECAY_PER_EPOCH = 0.93;
const FEATURE_DROPOUT = 0.3;
const MIN_FEATURE_COUNT = 4;
const MIN_STORED_STEP_COUNT = 2;

interface Sample {
  features: string[];
  label: string;
}

function listFrequentFeatures(samples: Sample[]): string[] {
  const counts = new Map<string, number>();
  for (const feature of samples.flatMap(sample => sample.features)) {
    counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return [...counts].filter(([, count]) => count >= MIN_FEATURE_COUNT).map(([feature]) => feature);
}

function shuffleSamples(samples: Sample[]): Sample[] {
  return samples
    .map(sample => ({ sample, key: drawRandomNumber() }))
    .sort((first, second) => first.key - second.key)
    .map(({ sample }) => sample);
}

/** Takes one step of stochastic gradient descent on the cross-entropy loss. */
function updateWeights(model: LogisticModel, sample: Sample, learningRate: number): void {
  const features = sample.features.filter(() => drawRandomNumber() >= FEATURE_DROPOUT);
  const errors = predictProbabilities(model, features).map(
    (probability, index) => probability - Number(model.labels[index] === sample.label),
  );
  const stepSize = learningRate / Math.sqrt(features.length);
  for (const offset of listRowOffsets(model, features)) {
    errors.forEach((error, index) => {
      model.weights[offset + index] = (model.weights[offset + index] ?? 0) - stepSize * error;
    });
  }
}

function encodeWeights({ labels, rowOffsets, weights }: LogisticModel): StoredWeights {
  const storedWeights: StoredWeights = {};
  labels.forEach((label, labelIndex) => {
    const featuresByStepCount: Record<string, string> = {};
    for (const [feature, offset] of rowOffsets) {
      const stepCount = Math.round((weights[offset + labelIndex] ?? 0) / WEIGHT_STEP);
      if (Math.abs(stepCount) >= MIN_STORED_STEP_COUNT) {
        const storedFeatures = featuresByStepCount[stepCount];
        featuresByStepCount[stepCount] = storedFeatures ? `${storedFeatures}|${feature}` : feature;
      }
    }
    storedWeights[label] = featuresByStepCount;
  });
  return storedWeights;
}

/** Fits a model to `samples` and writes its weights to `outputUrl`. */
export function trainModel(definition: ModelDefinition, samples: Sample[], outputUrl: URL): void {
  const model = createModel(definition, listFrequentFeatures(samples));
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const sample of shuffleSamples(samples)) {
      updateWeights(model, sample, LEARNING_RATE * (1 - epoch / EPOCH_COUNT));
    }
    model.weights.set(model.weights.map(weight => weight * WEIGHT_DECAY_PER_EPOCH));
  }
  writeFileSync(outputUrl, `${JSON.stringify(encodeWeights(model), null, 1)}\n`);
  console.log(`Trained ${definition.labels.length} labels on ${samples.length} examples`);
}
