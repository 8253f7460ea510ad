import type { Food } from '../foods/food.types';
import { createFoodAmount } from '../foods/foodAmount';
import { parseMeal } from '../parser/parseMeal';
import type { ParseOptions } from '../parser/parser.types';
import { readTerms } from '../parser/readTerms';
import type { FillerRole, Term } from '../parser/term.types';
import { tokenizeText } from '../parser/tokenizeText';
import type { FoodAmount } from '../schemas/meal.schemas';
import { getFoodIndex, getNameWords } from '../search/foodIndex';
import { splitWords } from '../search/normalizeText';
import { getPhoneticKey } from '../search/phoneticKey';
import { searchFoods } from '../search/searchFoods';

export interface FoodSuggestion {
  /** The food in the amount that was typed before it, or else its usual serving. */
  amount: FoodAmount;
  /** The phrases before the one that is being typed. */
  precedingText: string;
  /** The whole text, with the unfinished words replaced by the food's name. */
  completedText: string;
}

const MAX_QUERY_TERM_COUNT = 4;
const COMPARED_PREFIX_LENGTH = 3;

function isNameTerm({ kind }: Term): boolean {
  return kind === 'food' || kind === 'word' || kind === 'style';
}

function hasRole(term: Term, ...roles: FillerRole[]): boolean {
  return term.kind === 'filler' && roles.includes(term.role);
}

/** The word at the cursor may be a keyword only so far: "do" also starts "dosa". */
function isQueryTerm(term: Term, text: string): boolean {
  const isAtCursor = term.end === text.length && /[a-z]$/i.test(text);
  const precedesFood = term.kind === 'unit' || term.kind === 'separator' || hasRole(term, 'of');
  return isNameTerm(term) || hasRole(term, 'descriptor', 'link') || (isAtCursor && !precedesFood);
}

function takeLastWhile(terms: Term[], predicate: (term: Term) => boolean): Term[] {
  return terms.slice(terms.map(predicate).lastIndexOf(false) + 1);
}

/** Search also returns partial matches, which must not replace the words that they lack. */
function hasEveryWord(food: Food, query: string): boolean {
  const prefixes = getNameWords(splitWords(query)).map(word =>
    getPhoneticKey(word).slice(0, COMPARED_PREFIX_LENGTH),
  );
  return [food.name, ...food.aliases].some(name => {
    const keys = splitWords(name).map(getPhoneticKey);
    return prefixes.every(prefix => keys.some(key => key.startsWith(prefix)));
  });
}

function createSuggestion(
  food: Food,
  precedingText: string,
  amountText: string,
  options: ParseOptions,
): FoodSuggestion {
  const phrase = amountText + food.name;
  const parsedItem = parseMeal(phrase, options).items.find(item => item.foodId === food.id);
  return {
    amount: parsedItem ?? createFoodAmount(food, undefined, options.portionSizes),
    precedingText,
    completedText: precedingText + phrase,
  };
}

/** Suggests foods for the words at the end of `text`, such as "dal ta" in "2 roti and dal ta". */
export function suggestFoods(text: string, options: ParseOptions, limit: number): FoodSuggestion[] {
  const { index = getFoodIndex() } = options;
  const terms = readTerms(tokenizeText(text), index);
  const nameTerms = takeLastWhile(terms, term => isQueryTerm(term, text));

  for (const firstTerm of nameTerms.slice(-MAX_QUERY_TERM_COUNT)) {
    const query = text.slice(firstTerm.start);
    const foods = searchFoods(query, { index, limit }).filter(
      food => firstTerm === terms.at(-1) || hasEveryWord(food, query),
    );
    if (foods.length > 0) {
      const [phraseStart = firstTerm] = takeLastWhile(
        terms.slice(0, terms.indexOf(firstTerm)),
        term => !isNameTerm(term) && term.kind !== 'separator',
      );
      const precedingText = text.slice(0, phraseStart.start);
      const amountText = text.slice(phraseStart.start, firstTerm.start);
      return foods.map(food => createSuggestion(food, precedingText, amountText, options));
    }
  }
  return [];
}
