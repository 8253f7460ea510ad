import { normalizeDigits } from '../numbers/digits';
import { parseNumber } from '../numbers/parseNumber';
import { splitWords } from '../search/normalizeText';
import type { Token } from './term.types';
import { WORDS_BY_EMOJI } from './vocabulary/emoji';

const LETTER = String.raw`a-z\u00ad\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u0963\u0970-\u1fff\u200c-\u200d\u3041-\ud7ff\uff21-\uff5a`;
const VULGAR_FRACTION = '[¼-¾⅐-⅞]';

/** Clock times, dates, ordinals, prices, percentages and inches. */
const FIGURE = [
  String.raw`\d{1,2}:\d\d`,
  String.raw`\d{1,2}\.(?:[0134]5|[1-4]0|55)(?! ?(?:\d|k?g|kilo|l\b|lt|lit|oz|lb))`,
  String.raw`\d{1,4}[/-]\d{1,2}[/-]\d{2,4}`,
  String.raw`\d{1,2}(?:st|nd|rd|th)\b`,
  String.raw`[₹$@#] ?\d{1,6}(?:[.:]\d\d)?`,
  String.raw`\d{1,6}(?:\.\d{1,2})? ?(?:%|/-|(?:₹|rs\b|inr\b)(?! {0,2}\d))`,
  String.raw`2(?:day|nite)\b`,
].join('|');
const FRACTION = String.raw`\d{1,2} ?[/⁄] ?\d{1,2}(?!\d)(?:th|rd)?|${VULGAR_FRACTION}`;
const NUMBER = String.raw`\d+(?:(?:\.+|,|e)\d+)*|\B\.\d+`;
const WORD = String.raw`w/o(?:ut)?\b|w/|[ap]\.m\b\.?|[${LETTER}]+(?:['’][${LETTER}]+)*`;
const SYMBOL = String.raw`\.+|[\ud800-\udbff][\udc00-\udfff]|\n|\S`;
const TOKEN_PATTERN = new RegExp(`(${FIGURE})|(${FRACTION})|(${NUMBER})|(${WORD})|${SYMBOL}`, 'gi');

/** Each symbol that matters, mapped to the one that stands for its kind. */
const SYMBOLS = new Map(
  ['.!?।॥', '\n', ',;+/|•·、，…', '([{', ')]}', '-–—~', ':=>→'].flatMap(symbols =>
    [...symbols].map(symbol => [symbol, symbols.charAt(0)]),
  ),
);

const EXPANSIONS = new Map([
  ['×', ['x']],
  ['*', ['x']],
  ['&', ['and']],
  ['w/', ['with']],
  ['w/o', ['without']],
  ['w/out', ['without']],
  ...['sugarless', 'sugarfree', 'unsweetened', 'pheeki', 'feeki', 'fiki', 'फीकी'].map(
    (word): [string, string[]] => [word, ['without', 'sugar']],
  ),
]);

const ABBREVIATION_PERIOD_PATTERN = /\b(tbsp|tsp|pcs?|nos|approx|rs|oz|pkt)\./gi;
const UNIT_PERIOD_PATTERN = /(\d ?(?:gms?|g|ml|kg|no))\.(?= [a-z])/g;
/** The comma of "eggs, boiled" or "coffee, black". */
const ADJECTIVE_COMMA_PATTERN =
  /,(?= (?:[a-z]{3,12}ed|black|green|brown|white|raw|plain) ?(?:[-,.:(\n]|$))/gi;

/** Blanks list numbering and punctuation that ends nothing. Offsets do not change. */
function blankLayout(text: string): string {
  const listMarkerPattern = /^\s*1[.)] ?[^\d]/.test(text)
    ? /(?:^|\s)\d{1,2}[.)](?= ?[^\d\s]| \d)/g
    : /^ {0,8}\d{1,2}[.)](?= \S)/gm;
  return text
    .replace(listMarkerPattern, marker => ','.padEnd(marker.length))
    .replace(ABBREVIATION_PERIOD_PATTERN, '$1 ')
    .replace(UNIT_PERIOD_PATTERN, '$1 ')
    .replace(ADJECTIVE_COMMA_PATTERN, ' ');
}

function parseFraction(text: string): number | undefined {
  const [numerator, denominator] = splitWords(text).map(Number);
  return numerator !== undefined && denominator ? numerator / denominator : undefined;
}

function readTokens(match: RegExpMatchArray): Pick<Token, 'kind' | 'word' | 'value'>[] {
  const [text, figure, fraction, number, word] = match;
  if (figure) {
    return [{ kind: 'figure', word: splitWords(figure).join(' ') }];
  }
  if (fraction ?? number) {
    const value = fraction ? parseFraction(text) : parseNumber(text);
    // A malformed number stays a number, so that its food is reported instead of guessed.
    return [{ kind: 'number', word: text, value: value ?? NaN }];
  }
  const words = EXPANSIONS.get(text.toLowerCase()) ?? (word ? splitWords(word) : undefined);
  if (words) {
    return words.map(normalizedWord => ({ kind: 'word', word: normalizedWord }));
  }
  const symbol = WORDS_BY_EMOJI.has(text) ? text : SYMBOLS.get(text.charAt(0));
  return symbol ? [{ kind: 'symbol', word: symbol }] : [];
}

/** True for the hyphen of "dal-chawal" or "200-gram", but not of "2-3" or "roti - 2". */
function isJoiningHyphen(token: Token, previous?: Token, next?: Token): boolean {
  return (
    token.word === '-' &&
    previous?.end === token.start &&
    next?.start === token.end &&
    next.kind === 'word'
  );
}

/** Splits `text` into normalised words, numbers, punctuation and food emoji. */
export function tokenizeText(text: string): Token[] {
  const tokens = [...blankLayout(normalizeDigits(text)).matchAll(TOKEN_PATTERN)].flatMap(match =>
    readTokens(match).map(token => ({
      ...token,
      start: match.index,
      end: match.index + match[0].length,
    })),
  );
  return tokens.filter(
    (token, index) => !isJoiningHyphen(token, tokens[index - 1], tokens[index + 1]),
  );
}
