import { isFamiliarWord } from '@katori/core/parser/keywords';
import { createWordSet } from '@katori/core/search/wordList';
import { isDictionaryWord } from './dictionary';
import type { SpokenPhrase } from './spokenPhrases';

/** Indian food words that the dictionary has, but that the model seldom writes by itself. */
const LOANWORDS = createWordSet(`
  dal, roti, ghee, chana, puri, puris, naan, chai, gobi, maggi, kathi, ras, alu, wada, wadas, vadas,
  kebab, pao, dum, dalia, atta, doi, kanda, neer, rogan, josh, muri, kanji, matta, maida, kappa, hing,
  chutney, tandoori, samosa, til, gola, dalma, poli, macher, nolen, curd, curry, soya
`);

export interface Lexicon {
  allWords: LexiconNode;
  nonEnglishWords: LexiconNode;
}

/** A node of a trie over the letters of the words that people use to describe a meal. */
export interface LexiconNode {
  children: Map<string, LexiconNode>;
  /** The highest relative frequency of a word at or below this node. */
  maxWeight: number;
  entry?: LexiconEntry;
}

interface LexiconEntry {
  weight: number;
  /** True for a word of a food or proper name, false for a number, unit or connector. */
  isName: boolean;
  isEnglish: boolean;
  /** True for an English word that is common or long, which the model hears without much help. */
  isEasilyHeard: boolean;
  /** A trie of the words that follow this one in some phrase. */
  successors: LexiconNode;
}

function createNode(): LexiconNode {
  return { children: new Map(), maxWeight: 0 };
}

function isEnglishWord(word: string): boolean {
  return isDictionaryWord(word) && !LOANWORDS.has(word);
}

function addWord(root: LexiconNode, word: string, entry: LexiconEntry): void {
  let node = root;
  for (const letter of word) {
    const child = node.children.get(letter) ?? createNode();
    node.children.set(letter, child);
    node = child;
    node.maxWeight = Math.max(node.maxWeight, entry.weight);
  }
  node.entry = entry;
}

export function findNode(start: LexiconNode | undefined, letters: string): LexiconNode | undefined {
  let node = start;
  for (let index = 0; node && index < letters.length; index++) {
    node = node.children.get(letters.charAt(index));
  }
  return node;
}

export function createLexicon(phrases: SpokenPhrase[]): Lexicon {
  const allWords = createNode();
  const nonEnglishWords = createNode();
  for (const { phraseClass, words, weight } of phrases) {
    const isName = phraseClass === 'food' || phraseClass === 'properName';
    let previous: LexiconEntry | undefined;
    for (const word of words) {
      const entry = findNode(allWords, word)?.entry ?? {
        weight: 0,
        isName,
        isEnglish: !isName || isEnglishWord(word),
        isEasilyHeard: !isName || isFamiliarWord(word) || (word.length > 5 && isEnglishWord(word)),
        successors: createNode(),
      };
      entry.weight += weight;
      addWord(allWords, word, entry);
      if (!entry.isEnglish) {
        addWord(nonEnglishWords, word, entry);
      }
      if (previous) {
        addWord(previous.successors, word, entry);
      }
      previous = entry;
    }
  }
  return { allWords, nonEnglishWords };
}
