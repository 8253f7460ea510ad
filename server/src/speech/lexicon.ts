import { isFamiliarWord } from '@katori/core/parser/keywords';
import { isDictionaryWord } from './dictionary';
import type { SpokenPhrase } from './spokenPhrases';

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
  /** A trie of the words that follow this one in some phrase. */
  successors: LexiconNode;
}

function createNode(): LexiconNode {
  return { children: new Map(), maxWeight: 0 };
}

/** The dictionary's short words include names that are also Indian foods, such as Dal and Puri. */
function isEnglishWord(word: string): boolean {
  return isFamiliarWord(word) || (word.length > 5 && isDictionaryWord(word));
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

export function createLexicon(phrases: SpokenPhrase[]): LexiconNode {
  const root = createNode();
  for (const { phraseClass, words, weight } of phrases) {
    const isName = phraseClass === 'food' || phraseClass === 'properName';
    let previous: LexiconEntry | undefined;
    for (const word of words) {
      const entry = findNode(root, word)?.entry ?? {
        weight: 0,
        isName,
        isEnglish: !isName || isEnglishWord(word),
        successors: createNode(),
      };
      entry.weight += weight;
      addWord(root, word, entry);
      if (previous) {
        addWord(previous.successors, word, entry);
      }
      previous = entry;
    }
  }
  return root;
}
