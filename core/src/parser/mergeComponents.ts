import { findRecipe } from '../foods/recipes';
import { type FoodIndex, getNameKey } from '../search/foodIndex';
import { getSynonyms } from '../search/synonyms';
import { hasStatedUnit } from './foodTraits';
import { containsAdditive, findFoodWithout, removeAdditive } from './foodVariants';
import { hasExplicitCount } from './mergeAmounts';
import type { Mention, Term } from './term.types';
import { findNeighbour, hasRole, isMention, isSeparator } from './termQueries';
import { findAdditive } from './vocabulary/additives';
import { isClassWord } from './vocabulary/classWords';
import { HEADING_WORDS, PIECE_NAMES, SET_MEAL_WORDS } from './vocabulary/dishWords';

const MAX_SET_MEAL_TERM_COUNT = 30;
const MIN_SET_MEAL_COMPONENT_COUNT = 3;

function hasAmount(mention: Mention): boolean {
  return mention.amounts.some(({ amount }) => amount.servingFactor === undefined);
}

/** True for "omelette of 2 eggs" and "chicken curry with 2 leg pieces". */
function countsPiecesOf(dish: Mention, component: Mention): boolean {
  return (
    dish.food !== undefined &&
    dish.food.category === component.food?.category &&
    hasStatedUnit(dish.food, 'piece') &&
    PIECE_NAMES.has(component.words.join(' ')) &&
    !PIECE_NAMES.has(dish.words.join(' ')) &&
    !dish.words.some(word => word === 'boiled' || word === 'white') &&
    hasAmount(component)
  );
}

/** True for "salad with cucumber" and "poha with onion". Added fat or sugar is never implied. */
function isIngredientOf({ food: dish }: Mention, { food: component }: Mention): boolean {
  const recipe = dish && findRecipe(dish.id);
  if (!recipe || (component?.category !== 'vegetable' && component?.category !== 'fruit')) {
    return false;
  }
  const saladCategory = component.category === 'fruit' ? 'fruit' : 'salad';
  return (
    dish.category === saladCategory ||
    recipe.ingredients.some(({ name }) => name === component.name)
  );
}

function isCountedPart({ amounts }: Mention): boolean {
  return amounts.some(({ amount }) => hasExplicitCount(amount) && !amount.isAdditional);
}

/** The pav of "pav bhaji with 4 pav" replace the dish's own; a biryani's chicken pieces are part of it. */
function mergeCountedPart(dish: Mention, part: Mention, index: FoodIndex): boolean {
  const name = part.words.join(' ');
  if (dish.food?.category === 'combination') {
    const otherWords = dish.words.filter(word => !part.words.includes(word));
    dish.food = index.namesByKey.get(getNameKey(otherWords))?.[0]?.food ?? dish.food;
    dish.amounts = [];
    return false;
  }
  dish.food = (dish.food && findFoodWithout(dish.food, name, index)) ?? dish.food;
  return PIECE_NAMES.has(name) && part.food?.category !== 'egg';
}

/** Returns true when `dish` accounts for `component`, which then needs no item of its own. */
function mergeComponent(dish: Mention, component: Mention, index: FoodIndex): boolean {
  if (countsPiecesOf(dish, component)) {
    dish.amounts = component.amounts.map(term => ({
      ...term,
      amount: { unit: 'piece', ...term.amount },
    }));
    return true;
  }
  const name = component.words.join(' ');
  if (
    dish.words.length > 1 &&
    dish.words.includes(component.words[0] ?? '') &&
    isCountedPart(component)
  ) {
    return mergeCountedPart(dish, component, index);
  }
  const additive = findAdditive(name);
  if (dish.food?.category !== 'drink' || !additive || !containsAdditive(dish.food, additive)) {
    return (
      !hasAmount(component) &&
      (getSynonyms('water').includes(name) || isIngredientOf(dish, component))
    );
  }
  // The stated milk or sugar replaces what the recipe has, or it would count twice.
  if (hasAmount(component)) {
    removeAdditive(dish, additive, index);
  }
  return !hasAmount(component);
}

function introducesComponents(term: Term | undefined): boolean {
  return isSeparator(term, 'with') || hasRole(term, 'apposition', 'of');
}

/** True for the thali of "thali with 3 roti, dal and rice", which its listed dishes replace. */
function isItemisedSetMeal(sentence: Term[], position: number, { words }: Mention): boolean {
  const next = sentence[position + 1];
  if (
    !SET_MEAL_WORDS.has(words.at(-1) ?? '') ||
    !(introducesComponents(next) || hasRole(next, 'punctuation', 'eating'))
  ) {
    return false;
  }
  const components = sentence
    .slice(position + 1, position + MAX_SET_MEAL_TERM_COUNT)
    .filter(isMention);
  const hasStaple = components.some(
    ({ food }) => food?.category === 'rice' || food?.category === 'bread',
  );
  return hasStaple && components.length >= MIN_SET_MEAL_COMPONENT_COUNT;
}

/** True for the heading of "sabzi (bhindi)", "fruits: apple" or "mithai me jalebi". */
function isHeadingOf(heading: Mention, dish: Mention, sentence: Term[], position: number): boolean {
  const previous = findNeighbour(
    sentence,
    position,
    'previous',
    term => term.kind === 'filler' || term.kind === 'amount',
  );
  const link = findNeighbour(sentence, position, 'previous', term => term.kind === 'amount');
  return (
    previous === heading &&
    hasRole(link, 'apposition', 'punctuation', 'grammar') &&
    HEADING_WORDS.has(heading.words.join(' ')) &&
    dish.food !== undefined &&
    isClassWord(heading.words.join(' '), dish.food) &&
    !(hasAmount(heading) && hasAmount(dish))
  );
}

/**
 * Returns the mentions of `sentence` without those that would count a food twice, such as the milk
 * and sugar of "tea with milk and sugar".
 */
export function mergeComponents(sentence: Term[], index: FoodIndex): Mention[] {
  const mentions: Mention[] = [];
  let dish: Mention | undefined;
  sentence.forEach((term, position) => {
    if (
      isSeparator(term, 'with') ||
      (introducesComponents(term) && isMention(sentence[position - 1]))
    ) {
      dish = mentions.at(-1);
    }
    if (!isMention(term) || isItemisedSetMeal(sentence, position, term)) {
      return;
    }
    const previous = mentions.at(-1);
    if (previous && isHeadingOf(previous, term, sentence, position)) {
      term.amounts.push(...previous.amounts);
      mentions.pop();
    }
    if (!dish || !mergeComponent(dish, term, index)) {
      mentions.push(term);
      const isAdditive = findAdditive(term.words.join(' ')) !== undefined;
      const continuedDish = term.conjunction === 'with' ? term : undefined;
      dish = isAdditive ? dish : continuedDish;
    }
  });
  return mentions;
}
