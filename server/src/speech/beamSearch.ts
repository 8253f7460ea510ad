import { SAMPLE_RATE } from './decodeAudio';
import type { Lexicon } from './lexicon';
import {
  appendToken,
  type BiasState,
  createBiasState,
  findNode,
  finishWord,
  getBonus,
} from './lexiconBias';
import type { DecoderInput, MoonshineModel } from './MoonshineModel';

const START_TOKEN_ID = 1;
const END_TOKEN_ID = 2;
const MAX_TOKENS_PER_SECOND = 6.5;
const EXTRA_TOKEN_COUNT = 6;

export const SEARCH = {
  beamWidth: 8,
  /** How far below the best token, in nats, a token may be if it continues a lexicon word, or not. */
  lexiconTokenMargin: 11,
  otherTokenMargin: 4,
  /** Hypotheses this far below the best one are dropped, which narrows the beam on clear speech. */
  scoreMargin: 7,
  finishedMargin: 2,
};

export interface Hypothesis extends DecoderInput {
  text: string;
  /** The negative log probability that the model gives to the tokens. */
  cost: number;
  bias: BiasState;
  score: number;
}

/** Returns the tokens within `margin` of the best, with their negative log probabilities. */
function listLikelyTokens(
  logits: Float32Array,
): { tokenId: number; cost: number; isTop: boolean }[] {
  let maxLogit = -Infinity;
  for (let tokenId = 0; tokenId < logits.length; tokenId++) {
    maxLogit = Math.max(maxLogit, logits[tokenId] ?? -Infinity);
  }
  const gaps: [number, number][] = [];
  let total = 0;
  for (let tokenId = 0; tokenId < logits.length; tokenId++) {
    const gap = maxLogit - (logits[tokenId] ?? -Infinity);
    if (gap <= SEARCH.lexiconTokenMargin) {
      gaps.push([tokenId, gap]);
      total += Math.exp(-gap);
    }
  }
  const logTotal = Math.log(total);
  return gaps.map(([tokenId, gap]) => ({
    tokenId,
    cost: gap + logTotal,
    isTop: gap <= SEARCH.otherTokenMargin,
  }));
}

function listExtensions(
  parent: Hypothesis,
  parentRow: number,
  logits: Float32Array,
  { model, lexicon }: { model: MoonshineModel; lexicon: Lexicon },
): Hypothesis[] {
  const finishedBias = finishWord(parent.bias, lexicon);
  const extensions: Hypothesis[] = [];
  for (const { tokenId, cost, isTop } of listLikelyTokens(logits)) {
    const { text = '', letters = '', continuesWord = false } = model.tokens[tokenId] ?? {};
    const startBias = continuesWord ? parent.bias : finishedBias;
    const isAllowed = tokenId === END_TOKEN_ID ? parent.text !== '' : text !== '';
    if (isAllowed && (isTop || (letters !== '' && findNode(startBias.node, letters)))) {
      const bias = letters === '' ? startBias : appendToken(startBias, letters, cost);
      const totalCost = parent.cost + cost;
      extensions.push({
        tokenId,
        parentRow,
        text: parent.text + text,
        cost: totalCost,
        bias,
        score: getBonus(bias) - totalCost,
      });
    }
  }
  return extensions;
}

/** Keeps the best of the hypotheses that differ only in case and punctuation. */
function selectBest(candidates: Hypothesis[]): Hypothesis[] {
  const minScore =
    candidates.reduce((best, { score }) => Math.max(best, score), -Infinity) - SEARCH.scoreMargin;
  const selected = new Map<string, Hypothesis>();
  for (const candidate of candidates
    .filter(({ score }) => score >= minScore)
    .sort((left, right) => right.score - left.score)) {
    const key = `${candidate.tokenId === END_TOKEN_ID} ${candidate.text.toLowerCase().replace(/[^a-z\d ]/g, '')}`;
    selected.set(key, selected.get(key) ?? candidate);
    if (selected.size === SEARCH.beamWidth) {
      break;
    }
  }
  return [...selected.values()];
}

/** Transcribes `samples`, favouring the words of `lexicon`. */
export async function searchBeams(
  model: MoonshineModel,
  samples: Float32Array,
  lexicon: Lexicon,
): Promise<Hypothesis[]> {
  const maxTokenCount = (samples.length / SAMPLE_RATE) * MAX_TOKENS_PER_SECOND + EXTRA_TOKEN_COUNT;
  let state = await model.encodeAudio(samples);
  let beam: Hypothesis[] = [
    {
      tokenId: START_TOKEN_ID,
      parentRow: 0,
      text: '',
      cost: 0,
      bias: createBiasState(lexicon),
      score: 0,
    },
  ];
  let finished: Hypothesis[] = [];

  for (let tokenCount = 0; tokenCount < maxTokenCount && beam.length > 0; tokenCount++) {
    const step = await model.decodeStep(state, beam);
    state = step.state;
    const selected = selectBest(
      beam.flatMap((parent, row) =>
        listExtensions(parent, row, step.logitRows[row] ?? new Float32Array(), { model, lexicon }),
      ),
    );
    finished = selectBest([
      ...finished,
      ...selected.filter(({ tokenId }) => tokenId === END_TOKEN_ID),
    ]);
    const minScore = (finished[0]?.score ?? -Infinity) - SEARCH.finishedMargin;
    beam = selected.filter(({ tokenId, score }) => tokenId !== END_TOKEN_ID && score > minScore);
  }
  return finished.length > 0 ? finished : beam;
}
