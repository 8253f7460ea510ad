import { SAMPLE_RATE } from './decodeAudio';
import { findNode, type LexiconNode } from './lexicon';
import { appendToken, type BiasState, createBiasState, finishWord, getBonus } from './lexiconBias';
import type { DecoderInput, MoonshineModel } from './MoonshineModel';
import type { Transcript } from './speech.types';

const START_TOKEN_ID = 1;
const END_TOKEN_ID = 2;
const MAX_TOKENS_PER_SECOND = 6.5;
const EXTRA_TOKEN_COUNT = 6;

/** How far below the best token, in nats, a token may be if it continues a lexicon word, or not. */
const LEXICON_TOKEN_MARGIN = 11;
const OTHER_TOKEN_MARGIN = 3;
/** Hypotheses this far below the best one are dropped, which narrows the beam on clear speech. */
const SCORE_MARGIN = 6;
/** The search ends once every open hypothesis is this far below a finished one. */
const FINISHED_MARGIN = 2;

interface Hypothesis extends DecoderInput {
  text: string;
  /** The negative log probability that the model gives to the tokens. */
  cost: number;
  bias: BiasState;
  score: number;
  /** True while every token is the model's own first choice. */
  isGreedy: boolean;
}

interface Decoder {
  model: MoonshineModel;
  lexicon: LexiconNode;
  beamWidth: number;
}

interface LikelyToken {
  tokenId: number;
  cost: number;
  /** How much more the token costs than the best one. */
  gap: number;
}

function listLikelyTokens(logits: Float32Array): LikelyToken[] {
  // One pass over the 32,768 logits: a token far below the best so far is also far below the best.
  const tokenIds: number[] = [];
  let minLogit = -Infinity;
  for (let tokenId = 0; tokenId < logits.length; tokenId++) {
    const logit = logits[tokenId] ?? -Infinity;
    if (logit >= minLogit) {
      tokenIds.push(tokenId);
      minLogit = Math.max(minLogit, logit - LEXICON_TOKEN_MARGIN);
    }
  }
  const maxLogit = tokenIds.reduce(
    (max, tokenId) => Math.max(max, logits[tokenId] ?? max),
    -Infinity,
  );
  const tokens = tokenIds
    .filter(tokenId => (logits[tokenId] ?? -Infinity) >= minLogit)
    .map(tokenId => ({ tokenId, gap: maxLogit - (logits[tokenId] ?? 0) }));
  const logTotal = Math.log(tokens.reduce((total, { gap }) => total + Math.exp(-gap), 0));
  return tokens.map(({ tokenId, gap }) => ({ tokenId, gap, cost: gap + logTotal }));
}

function listExtensions(
  parent: Hypothesis,
  parentRow: number,
  logits: Float32Array,
  { model, lexicon }: Decoder,
): Hypothesis[] {
  if (parent.tokenId === START_TOKEN_ID) {
    logits[END_TOKEN_ID] = -Infinity;
  }
  const finishedBias = finishWord(parent.bias, lexicon);
  const extensions: Hypothesis[] = [];
  for (const { tokenId, cost, gap } of listLikelyTokens(logits)) {
    const token = model.tokens[tokenId];
    if (!token || (token.text === '' && tokenId !== END_TOKEN_ID)) {
      continue;
    }
    const startBias = token.continuesWord ? parent.bias : finishedBias;
    const hasLetters = token.letters !== '';
    if (gap <= OTHER_TOKEN_MARGIN || (hasLetters && findNode(startBias.word.node, token.letters))) {
      const bias = hasLetters ? appendToken(startBias, token.letters, cost) : startBias;
      extensions.push({
        tokenId,
        parentRow,
        text: parent.text + token.text,
        cost: parent.cost + cost,
        bias,
        score: getBonus(bias) - parent.cost - cost,
        isGreedy: parent.isGreedy && gap === 0,
      });
    }
  }
  return extensions;
}

function isFinished({ tokenId }: Hypothesis): boolean {
  return tokenId === END_TOKEN_ID;
}

/** Keeps the greedy hypothesis and the best others, counting those that differ only in case and punctuation once. */
function selectBest(candidates: Hypothesis[], beamWidth: number): Hypothesis[] {
  const maxScore = candidates.reduce((best, { score }) => Math.max(best, score), -Infinity);
  const ranked = candidates
    .filter(({ score }) => score >= maxScore - SCORE_MARGIN)
    .sort((left, right) => right.score - left.score);
  const selected = new Map<string, Hypothesis>();
  for (const candidate of ranked) {
    const key = `${isFinished(candidate)} ${candidate.text.toLowerCase().replace(/[^a-z\d ]/g, '')}`;
    selected.set(key, selected.get(key) ?? candidate);
    if (selected.size === beamWidth) {
      break;
    }
  }
  return [
    ...new Set([
      ...selected.values(),
      ...candidates.filter(({ isGreedy }) => isGreedy).slice(0, 1),
    ]),
  ];
}

/** Transcribes `samples` both as the model hears them and with a bias towards the lexicon. */
export async function searchBeams(samples: Float32Array, decoder: Decoder): Promise<Transcript[]> {
  const { model, lexicon, beamWidth } = decoder;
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
      isGreedy: true,
    },
  ];
  let finished: Hypothesis[] = [];

  for (let tokenCount = 0; tokenCount < maxTokenCount && beam.length > 0; tokenCount++) {
    const step = await model.decodeStep(state, beam);
    state = step.state;
    const selected = selectBest(
      beam.flatMap((parent, row) => listExtensions(parent, row, step.getLogits(row), decoder)),
      beamWidth,
    );
    finished = selectBest([...finished, ...selected.filter(isFinished)], beamWidth);
    const minScore = (finished[0]?.score ?? -Infinity) - FINISHED_MARGIN;
    beam = selected.filter(
      hypothesis => !isFinished(hypothesis) && (hypothesis.isGreedy || hypothesis.score > minScore),
    );
  }

  return (finished.length > 0 ? finished : beam).map(({ text, cost, score, bias, isGreedy }) => {
    const { nonEnglishBonus, wordCosts } = finishWord(bias, lexicon);
    return { text, cost, score, nonEnglishBonus, wordCosts, isUnbiased: isGreedy };
  });
}
