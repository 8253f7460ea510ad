import { clampNumber } from '@katori/core/numbers/clampNumber';
import type { Lexicon, LexiconNode } from './lexicon';

/** Bonuses in nats, like the model's costs. */
export const BIAS = {
  perLetter: 0.8,
  maxLetterCount: 8,
  /** The model already favours the words that it has one token for, so they get only this share. */
  singleTokenShare: 0.3,
  /** Subtracted for each factor of e by which a word is rarer than the commonest. */
  rarity: 0.5,
  knownPair: 3,
  afterAmount: 2,
  /** A word must keep part of its cost, or the search would repeat it for free. */
  maxCostShare: 0.9,
};
const MAX_WEIGHT = 30;

export interface HeardWord {
  word: string;
  /** The negative log probability that the model gives to the word's tokens. */
  cost: number;
}

/** How far a hypothesis has followed the lexicon. */
export interface BiasState {
  finishedWords: HeardWord[];
  /** The bonus that `finishedWords` earned. */
  bonus: number;
  followsAmount: boolean;
  current: HeardWord & { tokenCount: number };
  /** The trie node of the current word, while the lexicon has words that begin with it. */
  node: LexiconNode | undefined;
}

const EMPTY_WORD = { word: '', cost: 0, tokenCount: 0 };

export function createBiasState({ root }: Lexicon): BiasState {
  return { finishedWords: [], bonus: 0, followsAmount: false, current: EMPTY_WORD, node: root };
}

function getWordBonus(
  { current, followsAmount }: BiasState,
  weight: number,
  pairBonus: number,
): number {
  const spellingBonus =
    BIAS.perLetter * Math.min(current.word.length, BIAS.maxLetterCount) +
    (followsAmount ? BIAS.afterAmount : 0) -
    BIAS.rarity * Math.log(MAX_WEIGHT / Math.min(weight, MAX_WEIGHT));
  const bonus = pairBonus + spellingBonus * (current.tokenCount === 1 ? BIAS.singleTokenShare : 1);
  return clampNumber(bonus, 0, BIAS.maxCostShare * current.cost);
}

export function finishWord(state: BiasState, lexicon: Lexicon): BiasState {
  const { current, node, finishedWords } = state;
  if (current.word === '') {
    return state;
  }
  const isKnownPair = lexicon.successors.get(finishedWords.at(-1)?.word ?? '')?.has(current.word);
  const bonus = node?.wordClass
    ? getWordBonus(state, node.weight, isKnownPair ? BIAS.knownPair : 0)
    : 0;
  return {
    finishedWords: [...finishedWords, current],
    bonus: state.bonus + bonus,
    followsAmount: node?.wordClass !== undefined && node.wordClass !== 'food',
    current: EMPTY_WORD,
    node: lexicon.root,
  };
}

export function findNode(start: LexiconNode | undefined, letters: string): LexiconNode | undefined {
  let node = start;
  for (let index = 0; node && index < letters.length; index++) {
    node = node.children.get(letters.charAt(index));
  }
  return node;
}

export function appendToken(state: BiasState, letters: string, cost: number): BiasState {
  const { word, tokenCount } = state.current;
  return {
    ...state,
    current: { word: word + letters, cost: state.current.cost + cost, tokenCount: tokenCount + 1 },
    node: findNode(state.node, letters),
  };
}

/** Includes a provisional bonus for the unfinished word, which is withdrawn if it leaves the lexicon. */
export function getBonus(state: BiasState): number {
  const { current, node, bonus } = state;
  const isPrefix = node !== undefined && node.wordClass === undefined;
  const provisionalState = isPrefix ? { ...state, current: { ...current, tokenCount: 2 } } : state;
  return bonus + (node ? getWordBonus(provisionalState, node.maxWeight, 0) : 0);
}
