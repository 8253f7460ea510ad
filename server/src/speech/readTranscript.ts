import { isDictionaryWord } from './dictionary';
import { getPronunciation } from './phonemes';
import { PhraseAligner } from './PhraseAligner';
import type { PhraseTries } from './phraseTries';
import type { Transcript } from './speech.types';
import { getTransitionCost, type Grammar, type GrammarState } from './speechGrammar';

/** The cheapest reading of the first `end` phonemes that ends in `state`. */
interface Reading {
  state: GrammarState;
  end: number;
  cost: number;
  /** The last phrase, or the last word if it was kept. */
  words: string[];
  previous?: Reading;
}

interface HeardWord {
  word: string;
  /** With its case and trailing punctuation. */
  text: string;
  modelCost: number;
  phonemes: string;
  /** Offsets into the phonemes of the whole transcript. */
  start: number;
  end: number;
}

function listHeardWords({ text, wordCosts }: Transcript): HeardWord[] {
  let end = 0;
  return [...text.matchAll(/([a-z\d']+)[^a-z\d']*/gi)].map(([wordText, letters = ''], index) => {
    const word = letters.toLowerCase();
    const phonemes = getPronunciation(word);
    const start = end;
    end += phonemes.length;
    return { word, text: wordText, modelCost: wordCosts[index] ?? 0, phonemes, start, end };
  });
}

/** Returns the best of `readings` to continue with `state`, with the transition in its cost. */
function chooseOrigin(readings: Reading[], state: GrammarState, grammar: Grammar): Reading {
  const getCost = (reading: Reading): number =>
    reading.cost + getTransitionCost(reading.state, state, grammar);
  const origin = readings.reduce((best, reading) =>
    getCost(reading) < getCost(best) ? reading : best,
  );
  return { ...origin, cost: getCost(origin) };
}

function listFinishedPhrases({ alignments }: PhraseAligner<Reading>, end: number): Reading[] {
  const readings = new Map<GrammarState, Reading>();
  for (const { node, cost: alignmentCost, origin } of alignments) {
    const { phrase } = node;
    const cost = alignmentCost + node.cost;
    if (phrase && cost < (readings.get(phrase.phraseClass)?.cost ?? Infinity)) {
      readings.set(phrase.phraseClass, {
        state: phrase.phraseClass,
        end,
        cost,
        words: phrase.words,
        previous: origin,
      });
    }
  }
  return [...readings.values()];
}

function keepWord(
  readings: Reading[],
  { word, modelCost, phonemes, end }: HeardWord,
  grammar: Grammar,
): Reading {
  const isNumber = /\d/.test(word);
  const state = isNumber ? 'number' : 'other';
  const previous = chooseOrigin(readings, state, grammar);
  const phonemeCost = grammar.keptPhoneme + grammar.doubtedPhoneme * (1 - Math.exp(-modelCost));
  const wordCost =
    grammar.keptWord +
    (isDictionaryWord(word) ? 0 : grammar.keptNonWord) +
    phonemeCost * phonemes.length;
  return { state, end, cost: previous.cost + (isNumber ? 0 : wordCost), words: [word], previous };
}

/** Keeps the model's own case and punctuation wherever it heard exactly the words of a phrase. */
function formatReading({ previous, end, words }: Reading, heardWords: HeardWord[]): string {
  if (!previous) {
    return '';
  }
  const covered = heardWords.filter(word => word.start < end && word.end > previous.end);
  const isAsHeard = covered.map(({ word }) => word).join() === words.join();
  const text = isAsHeard ? covered.map(word => word.text).join('') : words.join(' ');
  return formatReading(previous, heardWords) + (/\w$/.test(text) ? `${text} ` : text);
}

/** Finds the cheapest division of the heard phonemes into meal phrases and kept words (Viterbi). */
export function readTranscript(
  transcript: Transcript,
  tries: PhraseTries,
  grammar: Grammar,
): { text: string; cost: number; phonemeCount: number } {
  const heardWords = listHeardWords(transcript);
  const aligner = new PhraseAligner<Reading>(tries.nodeCount);
  let readings: Reading[] = [{ state: 'edge', end: 0, cost: grammar.prior, words: [] }];

  for (const word of heardWords) {
    const keptReading = keepWord(readings, word, grammar);
    // Digits are never corrected.
    if (keptReading.state === 'number') {
      aligner.clearAlignments();
      readings = [keptReading];
      continue;
    }
    for (const [offset, phoneme] of [...word.phonemes].entries()) {
      for (const [phraseClass, root] of readings.length > 0 ? tries.roots : []) {
        const origin = chooseOrigin(readings, phraseClass, grammar);
        aligner.startPhrases(root, origin.cost, origin);
      }
      aligner.consumePhoneme(phoneme);
      readings = listFinishedPhrases(aligner, word.start + offset + 1);
    }
    readings.push(keptReading);
  }

  const reading = chooseOrigin(readings, 'edge', grammar);
  return {
    text: formatReading(reading, heardWords).trim(),
    cost: reading.cost,
    phonemeCount: reading.end,
  };
}
