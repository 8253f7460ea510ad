/** Stored weights are integers in units of this size. */
export const WEIGHT_STEP = 0.2;

const CHARACTER_GRAM_LENGTH = 4;
const MIN_GRAM_WORD_LENGTH = 5;

/** For each label, the features that have each non-zero weight, joined by `|`. */
export type StoredWeights = Record<string, Record<string, string>>;

export interface ModelDefinition {
  labels: readonly string[];
  /** Fixed log-odds that a label has before any feature is counted. The default is 0. */
  intercepts?: Record<string, number>;
}

export interface LogisticModel extends ModelDefinition {
  /** The index in `weights` at which the row of each feature starts. */
  rowOffsets: Map<string, number>;
  /** One row for each feature, with one weight for each entry of `labels`. */
  weights: Float32Array;
}

export function listCharacterGrams(word: string): string[] {
  if (word.length < MIN_GRAM_WORD_LENGTH || word.startsWith('_')) {
    return [];
  }
  return Array.from(
    { length: word.length - CHARACTER_GRAM_LENGTH + 1 },
    (_, index) => `#${word.slice(index, index + CHARACTER_GRAM_LENGTH)}`,
  );
}

/** `^` and `$` stand for the start and the end of `tokens`. */
export function listBigrams(tokens: string[]): string[] {
  return [...tokens, '$'].map((token, index) => `${tokens[index - 1] ?? '^'} ${token}`);
}

/** Returns a model whose weights are all zero. */
export function createModel(definition: ModelDefinition, features: string[]): LogisticModel {
  const rowLength = definition.labels.length;
  const rowOffsets = new Map(
    [...new Set(features)].map((feature, index) => [feature, index * rowLength]),
  );
  return { ...definition, rowOffsets, weights: new Float32Array(rowOffsets.size * rowLength) };
}

/** Leaves out the features that `model` does not know. */
export function listRowOffsets({ rowOffsets }: LogisticModel, features: string[]): number[] {
  return features.map(feature => rowOffsets.get(feature)).filter(offset => offset !== undefined);
}

export function decodeModel(
  definition: ModelDefinition,
  storedWeights: StoredWeights,
): LogisticModel {
  const groups = definition.labels.flatMap((label, labelIndex) =>
    Object.entries(storedWeights[label] ?? {}).map(([stepCount, features]) => ({
      labelIndex,
      weight: Number(stepCount) * WEIGHT_STEP,
      features: features.split('|'),
    })),
  );
  const model = createModel(
    definition,
    groups.flatMap(group => group.features),
  );
  for (const { labelIndex, weight, features } of groups) {
    for (const offset of listRowOffsets(model, features)) {
      model.weights[offset + labelIndex] = weight;
    }
  }
  return model;
}

/** Applies multinomial logistic regression to the binary `features`, scaled to unit length. */
export function predictProbabilities(model: LogisticModel, features: string[]): number[] {
  const { labels, intercepts, weights } = model;
  const offsets = listRowOffsets(model, features);
  const scale = 1 / Math.sqrt(features.length);
  const exponentials = labels.map((label, labelIndex) =>
    Math.exp(
      (intercepts?.[label] ?? 0) +
        scale * offsets.reduce((sum, offset) => sum + (weights[offset + labelIndex] ?? 0), 0),
    ),
  );
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map(value => value / total);
}
