import { decodeModel, predictProbabilities } from '../logisticModel';
import { RISK_MODEL_DEFINITION, RISKS, type RiskScores } from './risk.types';
import { extractRiskFeatures } from './riskFeatures';
import storedWeights from './weights.generated.json';

const model = decodeModel(RISK_MODEL_DEFINITION, storedWeights);

const PASSAGE_WORD_COUNT = 20;
/** Passages overlap by half, so that a boundary does not hide a phrase. */
const PASSAGE_STRIDE = PASSAGE_WORD_COUNT / 2;

const MIN_SENTENCE_WORD_COUNT = 5;

/** Splits a long `text`, in which ordinary words would outweigh one alarming sentence. */
function listWindows(text: string): string[] {
  const words = text.split(/\s+/);
  const windowCount = Math.max(1, Math.ceil(words.length / PASSAGE_STRIDE) - 1);
  return Array.from({ length: windowCount }, (_, index) =>
    words
      .slice(0, index * PASSAGE_STRIDE + PASSAGE_WORD_COUNT)
      .slice(-PASSAGE_WORD_COUNT)
      .join(' '),
  );
}

function listPassages(text: string): string[] {
  const sentences = text.split(/[.?!।]\s|\n/).filter(sentence => {
    const wordCount = sentence.split(/\s+/).length;
    return wordCount >= MIN_SENTENCE_WORD_COUNT && wordCount < PASSAGE_WORD_COUNT;
  });
  return [...new Set([...listWindows(text), ...sentences])];
}

export function scoreRisks(text: string): RiskScores {
  const predictions = listPassages(text).map(passage =>
    predictProbabilities(model, extractRiskFeatures(passage)),
  );
  return Object.fromEntries(
    RISKS.map((risk, index) => [
      risk,
      Math.max(...predictions.map(probabilities => probabilities[index] ?? 0)),
    ]),
  ) as RiskScores;
}
