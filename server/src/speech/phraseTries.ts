import { getGapCost, getPronunciation, PHONEMES } from './phonemes';
import { PHRASE_CLASSES, type PhraseClass, type SpokenPhrase } from './spokenPhrases';

/** A node of a trie over the pronunciations of one class of phrases. */
export interface PhraseNode {
  id: number;
  /** An index into PHONEMES. */
  phonemeIndex: number;
  deletionCost: number;
  children: PhraseNode[];
  /** The most frequent phrase that ends here, and its negative log probability within the class. */
  phrase: SpokenPhrase | undefined;
  cost: number;
  /** The lowest `cost` at or below this node. */
  minCost: number;
}

export interface PhraseTries {
  roots: Map<PhraseClass, PhraseNode>;
  nodeCount: number;
}

function createNode(tries: PhraseTries, phoneme: string): PhraseNode {
  return {
    id: tries.nodeCount++,
    phonemeIndex: PHONEMES.indexOf(phoneme),
    deletionCost: getGapCost('deletion', phoneme),
    children: [],
    phrase: undefined,
    cost: Infinity,
    minCost: Infinity,
  };
}

function addPhrase(tries: PhraseTries, root: PhraseNode, phrase: SpokenPhrase, cost: number): void {
  let node = root;
  node.minCost = Math.min(node.minCost, cost);
  for (const phoneme of phrase.words.map(getPronunciation).join('')) {
    let child = node.children.find(candidate => PHONEMES[candidate.phonemeIndex] === phoneme);
    if (!child) {
      child = createNode(tries, phoneme);
      node.children.push(child);
    }
    node = child;
    node.minCost = Math.min(node.minCost, cost);
  }
  if (cost < node.cost) {
    node.phrase = phrase;
    node.cost = cost;
  }
}

export function createPhraseTries(phrases: SpokenPhrase[]): PhraseTries {
  const tries: PhraseTries = { roots: new Map(), nodeCount: 0 };
  for (const phraseClass of PHRASE_CLASSES) {
    const classPhrases = phrases.filter(phrase => phrase.phraseClass === phraseClass);
    const totalWeight = classPhrases.reduce((total, { weight }) => total + weight, 0);
    const root = createNode(tries, '');
    classPhrases.forEach(phrase =>
      addPhrase(tries, root, phrase, Math.log(totalWeight / phrase.weight)),
    );
    tries.roots.set(phraseClass, root);
  }
  return tries;
}
