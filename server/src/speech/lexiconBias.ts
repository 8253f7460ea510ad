import { clampNumber } from '@katori/core/numbers/clampNumber';
import { findNode, type LexiconNode } from './lexicon';

/** Bonuses are in nats, like the model's costs. Tuned on the synthetic tuning phrases. */
const BIAS = {
  perLetter: 0.9,
  base: 2.5,
  maxLetterCount: 8,
  afterAmount: 2,
  knownPair: 3,
  /** Subtracted for each factor of e by which a word is rarer than `commonWeight`. */
  rarity: 0.8,
  commonWeight: 30,
  /** The model already knows English words, above all those that are one token, so they get a share. */
  englishShare: 0.4,
  singleTokenShare: 0.2,
  /** A word must keep part of its cost, or the search would repeat it for free. */
  maxCostShare: 0.9,
};

interface UnfinishedWord {
  letterCount: number;
  tokenCount: number;
  cost: number;
  /** The word's nodes in the lexicon and among the previous word's successors, while it has any. */
  node: LexiconNode | undefined;
  successorNode: LexiconNode | undefined;
}

/** How far a hypothesis has followed the lexicon. */
export interface BiasState {
  /** The negative log probability that the model gave to each finished word. */
  wordCosts: number[];
  finishedBonus: number;
  /** The part of `finishedBonus` that non-English words earned. */
  nonEnglishBonus: number;
  followsAmount: boolean;
  word: UnfinishedWord;
}

function startWord(lexicon: LexiconNode, successorNode?: LexiconNode): UnfinishedWord {
  return { letterCount: 0, tokenCount: 0, cost: 0, node: lexicon, successorNode };
}

export function createBiasState(lexicon: LexiconNode): BiasState {
  return {
    wordCosts: [],
    finishedBonus: 0,
    nonEnglishBonus: 0,
    followsAmount: true,
    word: startWord(lexicon),
  };
}

function getWordBonus(
  { word, followsAmount }: BiasState,
  weight: number,
  share: number,
  isKnownPair: boolean,
): number {
  const spellingBonus =
    BIAS.base +
    BIAS.perLetter * Math.min(word.letterCount, BIAS.maxLetterCount) +
    (followsAmount ? BIAS.afterAmount : 0) -
    BIAS.rarity * Math.max(0, Math.log(BIAS.commonWeight / weight));
  return clampNumber(
    spellingBonus * share + (isKnownPair ? BIAS.knownPair : 0),
    0,
    BIAS.maxCostShare * word.cost,
  );
}

export function finishWord(state: BiasState, lexicon: LexiconNode): BiasState {
  const { word } = state;
  if (word.letterCount === 0) {
    return state;
  }
  const entry = word.node?.entry;
  const englishShare = word.tokenCount === 1 ? BIAS.singleTokenShare : BIAS.englishShare;
  const isKnownPair = word.successorNode?.entry !== undefined;
  const bonus = entry
    ? getWordBonus(state, entry.weight, entry.isEnglish ? englishShare : 1, isKnownPair)
    : 0;
  return {
    wordCosts: [...state.wordCosts, word.cost],
    finishedBonus: state.finishedBonus + bonus,
    nonEnglishBonus: state.nonEnglishBonus + (entry?.isEnglish ? 0 : bonus),
    followsAmount: entry !== undefined && !entry.isName,
    word: startWord(lexicon, entry?.successors),
  };
}

export function appendToken(state: BiasState, letters: string, cost: number): BiasState {
  const { word } = state;
  return {
    ...state,
    word: {
      letterCount: word.letterCount + letters.length,
      tokenCount: word.tokenCount + 1,
      cost: word.cost + cost,
      node: findNode(word.node, letters),
      successorNode: findNode(word.successorNode, letters),
    },
  };
}

/** Includes a provisional bonus for the unfinished word, which is withdrawn if it leaves the lexicon. */
export function getBonus(state: BiasState): number {
  const { node, successorNode, letterCount } = state.word;
  const isInLexicon = node !== undefined && letterCount > 0;
  return (
    state.finishedBonus +
    (isInLexicon ? getWordBonus(state, node.maxWeight, 1, successorNode !== undefined) : 0)
  );
}
