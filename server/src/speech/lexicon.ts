import { getAllFoods } from '@katori/core/foods/foodTable';
import { splitWords } from '@katori/core/search/normalizeText';
import { splitList } from '@katori/core/search/wordList';

const NUMBER_WORDS =
  'a, an, one, two, three, four, five, six, seven, eight, ten, twenty, fifty, hundred, half, some, few, 1, 2, 3, 4, 5, 6, 8, 10, 20, 30, 50, 100, 150, 200, 250, 300';
const UNIT_WORDS = `bowl, bowls, katori, katoris, plate, plates, cup, cups, glass, glasses, piece, pieces, slice, slices,
  spoon, spoons, tablespoon, tablespoons, teaspoon, teaspoons, scoop, scoops, packet, handful, bottle, grams, small, large`;
const CONNECTING_WORDS =
  'i, had, ate, drank, and, with, without, of, for, breakfast, lunch, dinner, snack, today';
const CONNECTING_PAIRS =
  'i had, i ate, i drank, for breakfast, for lunch, for dinner, without sugar, half a';

/** How much more often a food is mentioned than a rare one, indexed by its popularity. */
const MENTION_WEIGHTS = [0, 1, 5, 25];
const ALIAS_SHARE = 0.3;
const PLURAL_SHARE = 0.3;
const GRAMMAR_WORD_WEIGHT = 60;

export type WordClass = 'food' | 'number' | 'unit' | 'connector';

/** A node of a trie over the letters of the words that people use to describe a meal. */
export interface LexiconNode {
  children: Map<string, LexiconNode>;
  /** The relative frequency of the word that ends here, or 0. */
  weight: number;
  /** The highest weight at or below this node. */
  maxWeight: number;
  wordClass?: WordClass;
}

export interface SpokenName {
  words: string[];
  weight: number;
}

export interface Lexicon {
  root: LexiconNode;
  /** The words that follow each word in a name or a set phrase. */
  successors: Map<string, Set<string>>;
  names: SpokenName[];
}

function createNode(): LexiconNode {
  return { children: new Map(), weight: 0, maxWeight: 0 };
}

function addWord(node: LexiconNode, letters: string, wordClass: WordClass, weight: number): void {
  const [letter] = letters;
  if (letter === undefined) {
    node.wordClass ??= wordClass;
    node.weight += weight;
    node.maxWeight = Math.max(node.maxWeight, node.weight);
    return;
  }
  const child = node.children.get(letter) ?? createNode();
  node.children.set(letter, child);
  addWord(child, letters.slice(1), wordClass, weight);
  node.maxWeight = Math.max(node.maxWeight, child.maxWeight);
}

function addPairs({ successors }: Lexicon, words: string[]): void {
  words.slice(1).forEach((word, index) => {
    const previousWord = words[index] ?? '';
    successors.set(previousWord, (successors.get(previousWord) ?? new Set<string>()).add(word));
  });
}

/** Moonshine writes Latin letters only, so names in other scripts are left out. */
function listTableNames(): SpokenName[] {
  return getAllFoods().flatMap(food =>
    [food.name, ...food.aliases]
      .filter(name => /^[a-z]/i.test(name))
      .flatMap(name => {
        const weight =
          (MENTION_WEIGHTS[food.popularity] ?? 1) * (name === food.name ? 1 : ALIAS_SHARE);
        const hasPlural = food.portions[0].unit === 'piece' && /[^s]$/.test(name);
        const plurals = hasPlural
          ? [{ words: splitWords(`${name}s`), weight: weight * PLURAL_SHARE }]
          : [];
        return [{ words: splitWords(name), weight }, ...plurals];
      }),
  );
}

export function createLexicon(): Lexicon {
  const lexicon: Lexicon = { root: createNode(), successors: new Map(), names: listTableNames() };
  const wordsByClass = { number: NUMBER_WORDS, unit: UNIT_WORDS, connector: CONNECTING_WORDS };
  for (const wordClass of ['number', 'unit', 'connector'] as const) {
    splitList(wordsByClass[wordClass]).forEach(word =>
      addWord(lexicon.root, word, wordClass, GRAMMAR_WORD_WEIGHT),
    );
  }
  splitList(CONNECTING_PAIRS).forEach(pair => addPairs(lexicon, pair.split(' ')));
  splitList(UNIT_WORDS).forEach(unit => addPairs(lexicon, [unit, 'of']));
  for (const { words, weight } of lexicon.names) {
    words.forEach(word => addWord(lexicon.root, word, 'food', weight));
    addPairs(lexicon, words);
  }
  return lexicon;
}
