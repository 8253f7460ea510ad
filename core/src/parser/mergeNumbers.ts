import type { Term } from './term.types';

interface NumberPhrase {
  value: number;
  termCount: number;
}

/** Reads the terms of one text by position. */
interface TermReader {
  getTerm(position: number): Term | undefined;
  getText(position: number): string;
}

const RANGE_WORDS = ['-', '–', '—', '~', 'to', 'or', 'ya', 'se', 'से', 'या'];

function getExplicitValue(term: Term | undefined): number | undefined {
  return term?.kind === 'number' && !term.isImplicit ? term.value : undefined;
}

function isSpelledOut(reader: TermReader, position: number): boolean {
  return !/\d/.test(reader.getText(position));
}

/** Returns `value` extended by the terms at `position`, as "hundred" or "and a half" extend "two". */
function extendNumber(
  reader: TermReader,
  position: number,
  value: number,
): NumberPhrase | undefined {
  const term = reader.getTerm(position);
  if (term?.kind === 'multiplier') {
    return { value: value * term.value, termCount: 1 };
  }
  if (!Number.isInteger(value)) {
    return undefined;
  }
  const text = reader.getText(position);
  const termCount = ['and', '&', 'n', '-', 'point'].includes(text) ? 2 : 1;
  const addend = getExplicitValue(reader.getTerm(position + termCount - 1));
  if (addend === undefined) {
    return undefined;
  }
  if (text === 'point') {
    return { value: Number(`${value}.${addend}`), termCount };
  }
  // In "roti 2 and half bowl dal", the 2 belongs to the food before it.
  const followsFood = reader.getTerm(position - 2)?.kind === 'food';
  const precedesFood = [0, 1, 2].some(
    offset => reader.getTerm(position + termCount + offset)?.kind === 'food',
  );
  const hasOwnAmount = ['number', 'unit'].includes(reader.getTerm(position - 3)?.kind ?? '');
  const isMixedFraction = addend > 0 && addend < 1 && (termCount === 2 || !/[a-z]/.test(text));
  if (isMixedFraction && !(followsFood && precedesFood && !hasOwnAmount)) {
    return { value: value + addend, termCount };
  }
  if (!isSpelledOut(reader, position - 1) || !isSpelledOut(reader, position + termCount - 1)) {
    return undefined;
  }
  const isTensAndOnes = termCount === 1 && value >= 20 && value % 10 === 0 && addend < 10;
  if (isTensAndOnes || (value >= 100 && value % 100 === 0 && addend < 100)) {
    return { value: value + addend, termCount };
  }
  // "Two fifty grams" is 250 g.
  return termCount === 1 && value < 10 && addend >= 20
    ? { value: value * 100 + addend, termCount }
    : undefined;
}

function readFirstNumber(reader: TermReader, position: number): NumberPhrase | undefined {
  const term = reader.getTerm(position);
  if (term?.kind === 'offset') {
    const whole = getExplicitValue(reader.getTerm(position + 1));
    return { value: (whole ?? 1) + term.value, termCount: whole === undefined ? 1 : 2 };
  }
  const value = term?.kind === 'multiplier' ? term.value : getExplicitValue(term);
  return value === undefined ? undefined : { value, termCount: 1 };
}

function readNumber(reader: TermReader, position: number): NumberPhrase | undefined {
  let phrase = readFirstNumber(reader, position);
  while (phrase) {
    const extension = extendNumber(reader, position + phrase.termCount, phrase.value);
    if (!extension) {
      break;
    }
    phrase = { value: extension.value, termCount: phrase.termCount + extension.termCount };
  }
  return phrase;
}

/** Reads "2-3", "2 to 3" and "do teen" as their midpoint. */
function readRange(reader: TermReader, position: number): NumberPhrase | undefined {
  const low = readNumber(reader, position);
  if (!low) {
    return undefined;
  }
  const linkCount = RANGE_WORDS.includes(reader.getText(position + low.termCount)) ? 1 : 0;
  const high = readNumber(reader, position + low.termCount + linkCount);
  const maxHigh = linkCount > 0 ? low.value * 4 : low.value + 1;
  const followsFood = reader.getTerm(position - 1)?.kind === 'food';
  if (
    !high ||
    high.value <= low.value ||
    high.value > maxHigh ||
    (followsFood && linkCount === 0)
  ) {
    return low;
  }
  return {
    value: (low.value + high.value) / 2,
    termCount: low.termCount + linkCount + high.termCount,
  };
}

/** Replaces each compound number, mixed fraction and range in `terms` with one number. */
export function mergeNumbers(terms: Term[], text: string): Term[] {
  const reader: TermReader = {
    getTerm: position => terms[position],
    getText: position =>
      text.slice(terms[position]?.start ?? 0, terms[position]?.end ?? 0).toLowerCase(),
  };
  const merged: Term[] = [];
  let nextPosition = 0;
  terms.forEach((term, position) => {
    if (position < nextPosition) {
      return;
    }
    const phrase = readRange(reader, position);
    nextPosition = position + (phrase?.termCount ?? 1);
    const end = terms[nextPosition - 1]?.end ?? term.end;
    merged.push(phrase ? { kind: 'number', value: phrase.value, start: term.start, end } : term);
  });
  return merged;
}
