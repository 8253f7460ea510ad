import { createWordSet } from '../../search/wordList';

const WORDS_BY_ADDITIVE = {
  sugar: createWordSet(
    'sugar, suger, chini, cheeni, shakkar, shakar, sakkarai, sakkare, sakhar, panchasara, chakkera, khand',
  ),
  milk: createWordSet('milk, doodh, dudh, paal'),
  fat: createWordSet('oil, tel, ghee, ghi, butter, makhan, makkhan'),
  yolk: createWordSet('yolk, egg yolk, yellow'),
  other: createWordSet(
    'salt, namak, cheese, cream, malai, mayo, onion, pyaz, garlic, ice, egg, masala, aloo, potato',
  ),
};

/** Something that a dish can be made with or without. */
export type Additive = keyof typeof WORDS_BY_ADDITIVE;

export function findAdditive(word: string): Additive | undefined {
  const additives = Object.keys(WORDS_BY_ADDITIVE) as Additive[];
  return additives.find(additive => WORDS_BY_ADDITIVE[additive].has(word));
}
