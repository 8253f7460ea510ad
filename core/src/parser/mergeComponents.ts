import type { FoodIndex } from '../search/foodIndex';
import { getSynonyms } from '../search/synonyms';
import { containsAdditive, removeAdditive } from './foodVariants';
import type { Mention, Term } from './term.types';
import { hasRole, isMention, isSeparator } from './termQueries';
import { findAdditive } from './vocabulary/dishWords';

function isNamed(mention: Mention, word: string): boolean {
  return getSynonyms(word).includes(mention.words.join(' '));
}

/** Returns true when `dish` accounts for `component`, which then needs no item of its own. */
function mergeComponent(dish: Mention, component: Mention, index: FoodIndex): boolean {
  const hasAmount = component.amounts.some(({ amount }) => amount.servingFactor === undefined);
  if (dish.food?.category === 'egg' && !isNamed(dish, 'egg') && isNamed(component, 'egg')) {
    const isEggCount = hasAmount && !dish.words.includes('white') && !dish.words.includes('boiled');
    dish.amounts = isEggCount ? component.amounts : dish.amounts;
    return isEggCount;
  }
  if (dish.food?.category !== 'drink') {
    return !hasAmount && isNamed(component, 'water');
  }
  const additive = findAdditive(component.words.join(' '));
  if (!additive || !containsAdditive(dish.food, additive)) {
    return !hasAmount && isNamed(component, 'water');
  }
  // The stated milk or sugar replaces what the recipe has, or it would count twice.
  if (hasAmount) {
    removeAdditive(dish, additive, index);
  }
  return !hasAmount;
}

/**
 * Returns the mentions of `sentence` without those that only describe the dish before them, as in
 * "tea with milk and sugar" or "omelette of 2 eggs".
 */
export function mergeComponents(sentence: Term[], index: FoodIndex): Mention[] {
  const mentions: Mention[] = [];
  let dish: Mention | undefined;
  for (const term of sentence) {
    if (isSeparator(term, 'with') || hasRole(term, 'apposition')) {
      dish = mentions.at(-1);
    } else if (hasRole(term, 'of') && mentions.at(-1)?.end === term.start - 1) {
      dish = mentions.at(-1);
    } else if (isMention(term) && !(dish && mergeComponent(dish, term, index))) {
      mentions.push(term);
      dish = findAdditive(term.words.join(' ')) ? dish : undefined;
    }
  }
  return mentions;
}
