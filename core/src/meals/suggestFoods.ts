import type { Food } from '../foods/food.types';
import { getFoodUnits } from '../foods/portions';
import { findAmountProblem } from '../parser/createItem';
import { measureFood } from '../parser/measureFood';
import { hasMeasure, mergeAmounts } from '../parser/mergeAmounts';
import { mergeNumbers } from '../parser/mergeNumbers';
import type { ParseOptions } from '../parser/parser.types';
import { readTerms } from '../parser/readTerms';
import type { FillerRole, StatedAmount, Term } from '../parser/term.types';
import { tokenizeText } from '../parser/tokenizeText';
import type { FoodAmount } from '../schemas/meal.schemas';
import { getFoodIndex, getNameWords } from '../search/foodIndex';
import { splitWords } from '../search/normalizeText';
import { getPhoneticKey } from '../search/phoneticKey';
import { searchFoods } from '../search/searchFoods';

export interface FoodSuggestion {
  /** The food in the amount that was typed before it, or else its usual serving. */
  amount: FoodAmount;
  hasStatedAmount: boolean;
  /** The phrases before the one that is being typed, without the last separator. */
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

function readAmount(terms: Term[], text: string): StatedAmount {
  return mergeAmounts(mergeNumbers(terms, text))
    .filter(term => term.kind === 'amount')
    .reduce((amount, term) => ({ ...amount, ...term.amount }), {});
}

/** After "a glass of", drinks rank above dishes. */
function sortByUnit(foods: Food[], { unit }: StatedAmount): Food[] {
  const lacksUnit = (food: Food) => !getFoodUnits(food).some(foodUnit => foodUnit === unit);
  return [...foods.filter(food => !lacksUnit(food)), ...foods.filter(lacksUnit)];
}

/** Suggests foods for the words at the end of `text`, such as "dal ta" in "2 roti and dal ta". */
export function suggestFoods(text: string, options: ParseOptions, limit: number): FoodSuggestion[] {
  const { index = getFoodIndex(), portionSizes } = options;
  const terms = readTerms(tokenizeText(text), index);
  const nameTerms = takeLastWhile(terms, term => isQueryTerm(term, text));

  for (const firstTerm of nameTerms.slice(-MAX_QUERY_TERM_COUNT)) {
    const query = text.slice(firstTerm.start);
    const foods = searchFoods(query, { index, limit }).filter(
      food => firstTerm === terms.at(-1) || hasEveryWord(food, query),
    );
    if (foods.length > 0) {
      const amountTerms = takeLastWhile(
        terms.slice(0, terms.indexOf(firstTerm)),
        term => !isNameTerm(term) && term.kind !== 'separator',
      );
      const amount = readAmount(amountTerms, text);
      const precedingTerms = terms
        .slice(0, terms.indexOf(amountTerms[0] ?? firstTerm))
        .filter(term => term.kind !== 'separator');
      return sortByUnit(foods, amount)
        .map(food => ({
          amount: measureFood(food, amount, portionSizes).foodAmount,
          hasStatedAmount: amount.count !== undefined || hasMeasure(amount),
          precedingText: text.slice(0, precedingTerms.at(-1)?.end ?? 0),
          completedText: text.slice(0, firstTerm.start) + food.name,
        }))
        .filter(suggestion => !findAmountProblem(suggestion.amount));
    }
  }
  return [];
}
