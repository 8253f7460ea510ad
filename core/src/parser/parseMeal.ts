import { MAX_MEAL_ITEM_COUNT } from '../schemas/limits';
import { type FoodIndex, getFoodIndex } from '../search/foodIndex';
import { applyNegations, type Exclusion } from './applyNegations';
import { assignAmounts, distributeEachAmount } from './assignAmounts';
import { assignStyles } from './assignStyles';
import { createItem, findAmountProblem } from './createItem';
import { removeAdditive } from './foodVariants';
import { groupMentions } from './groupMentions';
import { mergeAmounts } from './mergeAmounts';
import { mergeComponents } from './mergeComponents';
import { mergeNumbers } from './mergeNumbers';
import type { ParsedMeal, ParseOptions, TextSpan } from './parser.types';
import { readTerms } from './readTerms';
import { rejectFalseFoods } from './rejectFalseFoods';
import { resolveEmoji } from './resolveEmoji';
import { shareDishTypes } from './shareDishTypes';
import type { Mention, Term } from './term.types';
import { isSeparator, splitTerms } from './termQueries';
import { tokenizeText } from './tokenizeText';
import { findAdditive } from './vocabulary/additives';

function readSentences(text: string, index: FoodIndex): Term[][] {
  const terms = readTerms(tokenizeText(text), index);
  const termsWithAmounts = mergeAmounts(mergeNumbers(terms, text));
  const termsWithFoods = shareDishTypes(
    resolveEmoji(rejectFalseFoods(termsWithAmounts, text)),
    index,
  );
  const termsWithMentions = groupMentions(termsWithFoods, index);
  return splitTerms(termsWithMentions, term => isSeparator(term, 'sentence'));
}

function applyExclusion({ mention, dishes }: Exclusion, index: FoodIndex): void {
  const additive = findAdditive(mention.words.join(' '));
  for (const dish of dishes) {
    if (additive && removeAdditive(dish, additive, index)) {
      return;
    }
  }
}

function resolveSentence(sentence: Term[], index: FoodIndex): Mention[] {
  assignStyles(sentence);
  const mentions = mergeComponents(sentence, index);
  distributeEachAmount(mentions);
  return mentions;
}

function getText(text: string, spans: TextSpan[]): string {
  return text.slice(
    Math.min(...spans.map(({ start }) => start)),
    Math.max(...spans.map(({ end }) => end)),
  );
}

/** Reads the foods and amounts of a meal from `text`, in time linear in its length. */
export function parseMeal(text: string, options: ParseOptions = {}): ParsedMeal {
  const { index = getFoodIndex() } = options;
  const sentences = readSentences(text, index).map(terms => applyNegations(terms, text));
  const exclusions = sentences.flatMap(sentence => sentence.exclusions);
  exclusions.forEach(exclusion => applyExclusion(exclusion, index));
  assignAmounts(sentences.flatMap(({ terms }) => terms));

  const excludedFoodIds = exclusions.flatMap(({ mention }) => mention.food?.id ?? []);
  const meal: ParsedMeal = {
    items: [],
    unmatched: [],
    excludedFoodIds: [...new Set(excludedFoodIds)],
  };
  for (const mention of sentences.flatMap(({ terms }) => resolveSentence(terms, index))) {
    const phrase = getText(text, [mention, ...mention.amounts]);
    if (!mention.food) {
      meal.unmatched.push(phrase);
    } else if (meal.items.length === MAX_MEAL_ITEM_COUNT) {
      meal.unmatched.push(`${phrase} (more than ${MAX_MEAL_ITEM_COUNT} items)`);
    } else {
      const item = createItem(mention.food, mention, { ...options, index });
      const problem = findAmountProblem(item);
      if (problem) {
        meal.unmatched.push(`${phrase} (${problem})`);
      } else {
        meal.items.push(item);
        meal.unmatched.push(...mention.unknownSpans.map(span => getText(text, [span])));
      }
    }
  }
  return meal;
}
