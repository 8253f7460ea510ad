import {
  CONJUNCTIONS,
  type FoodIndex,
  type FoodName,
  getNameKey,
  LINKING_WORDS,
} from '../search/foodIndex';
import { matchWord, SPELLING_VARIANT_COST, type WordMatches } from '../search/matchWord';
import { getSingular } from '../search/wordForms';
import { MAX_VARIANT_COST } from './confidence';
import { findKeyword, isFamiliarWord, matchKeyword } from './keywords';
import type { FoodMatch, Keyword, Token } from './term.types';
import { hasRole } from './termQueries';
import { findAdditive } from './vocabulary/additives';
import { PREPARATION_WORDS } from './vocabulary/dishWords';

/** A word that is a whole name has no neighbour to confirm it, so it must be a closer match. */
const MAX_SINGLE_WORD_COST = 0.24;
/** Among thousands of short names, some rare one is a letter away from almost any short word. */
const MAX_RARE_NAME_COST = 0.15;
const MAX_NAME_COST = 0.55;
const REORDERED_COST = 0.06;
const OMITTED_CONJUNCTION_COST = 0.02;
const RESPACED_COST = 0.02;
const MAX_RESPACED_WORD_COUNT = 4;

export interface NameMatch extends FoodMatch {
  tokenCount: number;
}

/** A token with everything that the name matcher needs to know about it. */
export interface NameToken {
  word: string;
  keyword: Keyword | undefined;
  matches: WordMatches;
  maxSingleWordCost: number;
  /** True for the "ghee" of "bina ghee ki roti", which must not become part of "ghee roti". */
  isNegatedAdditive: boolean;
}

function isNegatedAdditive(tokens: Token[], position: number): boolean {
  if (!findAdditive(tokens[position]?.word ?? '')) {
    return false;
  }
  const next = matchKeyword(tokens, position + 1)?.keyword;
  return (
    /^(without|bina|bagair)$/.test(tokens[position - 1]?.word ?? '') ||
    (next?.kind === 'negation' && next.target === 'previous')
  );
}

/** True for the brand of "had a Cadbury" or the unit of "4 cloves", which have no food to describe. */
function standsAlone(tokens: Token[], position: number): boolean {
  const [previous, next] = [position - 1, position + 1].map(index =>
    findKeyword(tokens[index]?.word ?? '.'),
  );
  const startsPhrase =
    previous?.kind === 'separator' || previous?.kind === 'number' || hasRole(previous, 'eating');
  return startsPhrase && (next?.kind === 'separator' || tokens[position + 1]?.word === 'for');
}

/** Returns how closely `tokens[position]` must match a one-word name, or -1 when it cannot be one. */
function getMaxSingleWordCost(tokens: Token[], position: number, index: FoodIndex): number {
  const word = tokens[position]?.word ?? '';
  const keyword = findKeyword(word);
  if (keyword) {
    return (keyword.kind === 'unit' || hasRole(keyword, 'descriptor', 'eating', 'context')) &&
      standsAlone(tokens, position)
      ? 0
      : -1;
  }
  if (PREPARATION_WORDS.has(word)) {
    return 0;
  }
  if (index.namesByWord.has(word) && !isFamiliarWord(word)) {
    return word.length > 5 ? MAX_RARE_NAME_COST : MAX_VARIANT_COST;
  }
  // "Rise" is an ordinary word, except in "1 bowl of rise".
  const previousPosition = tokens[position - 1]?.word === 'of' ? position - 2 : position - 1;
  const followsUnit = findKeyword(tokens[previousPosition]?.word ?? '')?.kind === 'unit';
  return isFamiliarWord(word) && !followsUnit ? 0 : MAX_SINGLE_WORD_COST;
}

/** A keyword is no misspelling: "kaccha paneer" is raw paneer, not kadai paneer. */
function matchToken(word: string, keyword: Keyword | undefined, index: FoodIndex): WordMatches {
  const singular = getSingular(word);
  if (keyword && keyword.kind !== 'style') {
    return new Map([[singular, 0]]);
  }
  const matches = matchWord(index, singular);
  return keyword ? new Map([...matches].filter(([, cost]) => cost <= MAX_VARIANT_COST)) : matches;
}

export function createNameTokens(tokens: Token[], index: FoodIndex): NameToken[] {
  const matchesByWord = new Map<string, WordMatches>();
  return tokens.map(({ word }, position) => {
    const keyword = findKeyword(word);
    const matches = matchesByWord.get(word) ?? matchToken(word, keyword, index);
    matchesByWord.set(word, matches);
    return {
      word,
      keyword,
      matches,
      maxSingleWordCost: getMaxSingleWordCost(tokens, position, index),
      isNegatedAdditive: isNegatedAdditive(tokens, position),
    };
  });
}

function isSkippable(word: string): boolean {
  return LINKING_WORDS.has(word) || word === '(' || word === ')';
}

/** Amounts are never part of a name out of order: "noodles 1 cup" are not cup noodles. */
function isReorderable({ keyword }: NameToken): boolean {
  return keyword === undefined || keyword.kind === 'style' || keyword.kind === 'filler';
}

/** Matches the words of `name`, in any order, to consecutive tokens from `start`. */
function matchName(name: FoodName, tokens: NameToken[], start: number): NameMatch | undefined {
  const remainingWords = [...name.words];
  const match: NameMatch = { food: name.food, words: [], cost: 0, tokenCount: 0 };
  while (remainingWords.length > 0) {
    const token = tokens[start + match.tokenCount++];
    if (!token || match.tokenCount > name.words.length * 2 + 1) {
      return undefined;
    }
    const word = remainingWords.find(remainingWord => token.matches.has(remainingWord));
    if (word !== undefined) {
      remainingWords.splice(remainingWords.indexOf(word), 1);
      match.words.push(word);
      match.cost += token.matches.get(word) ?? 0;
    } else if (
      remainingWords.length > 1 &&
      token.matches.has(`${remainingWords[0]}${remainingWords[1]}`)
    ) {
      match.words.push(...remainingWords.splice(0, 2));
    } else if (remainingWords[0] === `${token.word}${tokens[start + match.tokenCount]?.word}`) {
      match.words.push(...remainingWords.splice(0, 1));
      match.tokenCount++;
    } else if (name.conjunction && CONJUNCTIONS.get(token.word) === name.conjunction) {
      match.conjunction = name.conjunction;
    } else if (!isSkippable(token.word)) {
      return undefined;
    }
  }
  match.cost += name.conjunction === match.conjunction ? 0 : OMITTED_CONJUNCTION_COST;
  if (match.words.every((word, position) => word === name.words[position])) {
    return match;
  }
  const canReorder =
    name.food.category !== 'combination' &&
    !name.conjunction &&
    tokens.slice(start, start + match.tokenCount).every(isReorderable);
  return canReorder
    ? { ...match, cost: match.cost + REORDERED_COST, isReordered: true }
    : undefined;
}

/** Matches names that are spaced differently from the text, such as "panipuri" or "ras malai". */
function matchRespacedNames(tokens: NameToken[], start: number, index: FoodIndex): NameMatch[] {
  const matches: NameMatch[] = [];
  const words: string[] = [];
  let hasKeyword = false;
  for (const { word, keyword } of tokens.slice(start, start + MAX_RESPACED_WORD_COUNT)) {
    if (!/^[a-z]+$/.test(word) || (keyword && (word.length < 3 || keyword.kind === 'separator'))) {
      break;
    }
    words.push(getSingular(word));
    hasKeyword ||= keyword !== undefined;
    for (const name of index.namesByKey.get(getNameKey(words)) ?? []) {
      const isSameSpelling = name.words.join('') === words.join('');
      if (name.words.length !== words.length && (isSameSpelling || !hasKeyword)) {
        const cost = RESPACED_COST + (isSameSpelling ? 0 : SPELLING_VARIANT_COST);
        matches.push({ food: name.food, words: name.words, cost, tokenCount: words.length });
      }
    }
  }
  return matches;
}

function isAcceptable(match: NameMatch, span: NameToken[]): boolean {
  const [first] = span;
  if (match.food.category === 'user' && match.cost === 0 && span.length > 1) {
    return span.some(({ keyword, word }) => keyword?.kind !== 'number' && !/^\d/.test(word));
  }
  if (first && span.length === 1) {
    const { name, popularity } = match.food;
    const isMainName = name.toLowerCase().includes(match.words.join(' '));
    const isCloseEnough =
      match.cost <= MAX_RARE_NAME_COST ||
      (isMainName && (popularity === 3 || first.word.length > 5));
    return isCloseEnough && match.cost <= first.maxSingleWordCost;
  }
  return match.cost <= MAX_NAME_COST && !span.some(token => token.isNegatedAdditive);
}

/** Breaks ties in favour of the user's own foods, then of popular ones. */
function getRank({ cost, food }: NameMatch): number {
  return cost - (food.category === 'user' ? 0.01 : food.popularity * 0.001);
}

/** Returns the best food name of each length that starts at `tokens[start]`. */
export function matchFoodNames(tokens: NameToken[], start: number, index: FoodIndex): NameMatch[] {
  const candidates = matchRespacedNames(tokens, start, index);
  for (const word of tokens[start]?.matches.keys() ?? []) {
    for (const name of index.namesByWord.get(word) ?? []) {
      const match = matchName(name, tokens, start);
      if (match) {
        candidates.push(match);
      }
    }
  }

  const bestByLength = new Map<number, NameMatch>();
  for (const match of candidates) {
    const best = bestByLength.get(match.tokenCount);
    const isBetter = !best || getRank(match) < getRank(best);
    if (isBetter && isAcceptable(match, tokens.slice(start, start + match.tokenCount))) {
      bestByLength.set(match.tokenCount, match);
    }
  }
  return [...bestByLength.values()];
}
