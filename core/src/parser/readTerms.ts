import { type FoodIndex, getNameKey, getNameWords, LINKING_WORDS } from '../search/foodIndex';
import { getSingular } from '../search/wordForms';
import {
  findKeyword,
  findMisspeltKeyword,
  findMisspeltUnit,
  isFamiliarWord,
  matchKeyword,
} from './keywords';
import { createNameTokens, matchFoodNames, type NameMatch, type NameToken } from './matchFoodNames';
import { shouldSplitName } from './shouldSplitName';
import type { Term, Token } from './term.types';
import { WORDS_BY_EMOJI } from './vocabulary/emoji';

/** The cheapest reading of the whole text wins, so fewer and longer terms are preferred. */
const TERM_COST = 1;
/** Prefers "steamed | chicken momos" to the two foods of "steamed chicken | momos". */
const FOOD_COST = 0.01;
const UNKNOWN_WORD_COST = 1.6;
const MISSPELT_UNIT_COST = 1.1;
const MISSPELT_KEYWORD_COST = 1.2;

type WithoutSpan<Type> = Type extends unknown ? Omit<Type, 'start' | 'end'> : never;

interface Reading {
  term: WithoutSpan<Term>;
  tokenCount: number;
  cost: number;
}

function readFood({ tokenCount, ...match }: NameMatch): Reading {
  return { term: { kind: 'food', ...match }, tokenCount, cost: TERM_COST + match.cost + FOOD_COST };
}

function readEmoji(words: string[], index: FoodIndex): Reading[] {
  const names = index.namesByKey.get(getNameKey(getNameWords(words))) ?? [];
  return names
    .slice(0, 1)
    .map(({ food }) => readFood({ food, words, cost: 0, isEmoji: true, tokenCount: 1 }));
}

function readUnknownWord(tokens: Token[], position: number, index: FoodIndex): Reading {
  const word = tokens[position]?.word ?? '';
  const isFamiliar = isFamiliarWord(word);
  if (!index.namesByWord.has(getSingular(word))) {
    const followsNumber =
      position > 0 && matchKeyword(tokens, position - 1)?.keyword.kind === 'number';
    const unit = followsNumber && !isFamiliar ? findMisspeltUnit(word) : undefined;
    if (unit) {
      return { term: unit, tokenCount: 1, cost: MISSPELT_UNIT_COST };
    }
    const keyword = isFamiliar ? undefined : findMisspeltKeyword(word);
    if (keyword) {
      return { term: keyword, tokenCount: 1, cost: MISSPELT_KEYWORD_COST };
    }
  }
  return { term: { kind: 'word', word, isFamiliar }, tokenCount: 1, cost: UNKNOWN_WORD_COST };
}

function listReadings(
  tokens: Token[],
  nameTokens: NameToken[],
  position: number,
  index: FoodIndex,
): Reading[] {
  const keywordMatch = matchKeyword(tokens, position);
  const emojiWords = WORDS_BY_EMOJI.get(tokens[position]?.word ?? '');
  const foodReadings = emojiWords
    ? readEmoji(emojiWords, index)
    : matchFoodNames(nameTokens, position, index)
        .filter(match => !shouldSplitName(match, { tokens, nameTokens, position, index }))
        .map(readFood);
  const isKeywordAnExactName = foodReadings.some(
    ({ term, tokenCount }) =>
      tokenCount === keywordMatch?.tokenCount && term.kind === 'food' && term.cost === 0,
  );
  if (isKeywordAnExactName) {
    return foodReadings;
  }
  const wordReading: Reading = keywordMatch
    ? { term: keywordMatch.keyword, tokenCount: keywordMatch.tokenCount, cost: TERM_COST }
    : readUnknownWord(tokens, position, index);
  return [...foodReadings, wordReading];
}

function isNameWord(token: Token | undefined): boolean {
  return token?.kind === 'word' && !findKeyword(token.word);
}

/** Hindi counts inside a name: "gobhi ke do parathe" is read as "do gobhi ke parathe". */
function moveInnerCounts(textTokens: Token[]): Token[] {
  const tokens = [...textTokens];
  tokens.forEach((token, position) => {
    const isInsideName =
      LINKING_WORDS.has(tokens[position - 1]?.word ?? '') &&
      isNameWord(tokens[position - 2]) &&
      isNameWord(tokens[position + 1]);
    const isNegated = findKeyword(tokens[position - 3]?.word ?? '')?.kind === 'negation';
    if (isInsideName && !isNegated && matchKeyword([token], 0)?.keyword.kind === 'number') {
      const nameStart = position - (isNameWord(tokens[position - 3]) ? 3 : 2);
      tokens.copyWithin(nameStart + 1, nameStart, position);
      tokens[nameStart] = token;
    }
  });
  return tokens;
}

/** Divides `textTokens` into food names, keywords and unknown words, by dynamic programming. */
export function readTerms(textTokens: Token[], index: FoodIndex): Term[] {
  const tokens = moveInnerCounts(textTokens);
  const nameTokens = createNameTokens(tokens, index);
  const bestReadings = new Map<number, Reading>();
  for (let position = tokens.length - 1; position >= 0; position--) {
    for (const reading of listReadings(tokens, nameTokens, position, index)) {
      const cost = reading.cost + (bestReadings.get(position + reading.tokenCount)?.cost ?? 0);
      // On a tie the longer first term wins: "paneer tikka | roll", not "paneer | tikka roll".
      const best = bestReadings.get(position);
      const isTie = best !== undefined && Math.abs(cost - best.cost) < 1e-9;
      if (!best || (isTie ? reading.tokenCount > best.tokenCount : cost < best.cost)) {
        bestReadings.set(position, { ...reading, cost });
      }
    }
  }

  const terms: Term[] = [];
  let position = 0;
  for (let reading = bestReadings.get(0); reading; reading = bestReadings.get(position)) {
    const start = tokens[position]?.start ?? 0;
    position += reading.tokenCount;
    terms.push({ ...reading.term, start, end: tokens[position - 1]?.end ?? start });
  }
  return terms;
}
