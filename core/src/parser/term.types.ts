import type { Food, Unit } from '../foods/food.types';
import type { TextSpan } from './parser.types';

export interface Token extends TextSpan {
  /** A `figure` is a number that is never a quantity, such as a time, price or percentage. */
  kind: 'word' | 'number' | 'figure' | 'symbol';
  /** The normalised text. */
  word: string;
  value?: number;
}

/** What one of a unit word stands for. A `spoon` is a tsp or a tbsp, depending on the food. */
export type Measure =
  | { unit: Unit | 'spoon'; ml?: number; isPerUnit?: true }
  | { grams: number }
  | { ml: number }
  | { inches: number }
  | { times: number };

export type Style =
  'raw' | 'dry' | 'cooked' | 'fried' | 'home' | 'restaurant' | 'lightOil' | 'extraOil';

/**
 * Fillers carry no food or amount, but decide what a number or a negation refers to:
 * - `descriptor` may stand between an amount and its food ("2 hot rotis");
 * - `link` joins the words of a dish name ("aloo ki sabzi") and `of` an amount to its food;
 * - `eating` ("had") and `grammar` ("at") part a number from the food after them;
 * - `context` names a meal, time, place or person;
 * - `counted` follows a number that is not an amount ("8 pm"), and `label` precedes one ("Rs 10");
 * - `apposition` ties the next amount to the previous food ("weighing", an opening bracket).
 */
export type FillerRole =
  | 'descriptor'
  | 'link'
  | 'of'
  | 'eating'
  | 'grammar'
  | 'context'
  | 'counted'
  | 'label'
  | 'apposition'
  | 'punctuation';

export type Separator = 'sentence' | 'list' | 'and' | 'or' | 'with';

export type Keyword =
  /** An article such as "a" is an implicit number: any other count overrides it. */
  | { kind: 'number'; value: number; isImplicit?: boolean }
  | { kind: 'multiplier'; value: number }
  | { kind: 'offset'; value: number }
  | { kind: 'unit'; measure: Measure; needsCount: boolean }
  | { kind: 'size'; factor: number }
  | { kind: 'servingFactor'; factor: number }
  | { kind: 'andAHalf' }
  | { kind: 'each' }
  | { kind: 'more' }
  | { kind: 'style'; style: Style }
  | { kind: 'negation'; target: 'next' | 'previous' }
  | { kind: 'separator'; separator: Separator }
  | { kind: 'filler'; role: FillerRole };

export interface StatedAmount {
  count?: number;
  isCountImplicit?: boolean;
  unit?: Unit | 'spoon';
  grams?: number;
  ml?: number;
  inches?: number;
  /** How often the amount was eaten, as in "tea twice". */
  times?: number;
  /** Scales the weight of one unit, as in "a small bowl". */
  sizeFactor?: number;
  /** Scales the usual serving, as in "a little rice". */
  servingFactor?: number;
  /** True when the text says "each". */
  isEach?: boolean;
  /** True when `grams` or `ml` is known to be the size of one unit, not the total. */
  isPerUnit?: boolean;
  isAdditional?: boolean;
}

export interface FoodMatch {
  food: Food;
  /** The indexed words of the matched name, in the order of the text. */
  words: string[];
  /** 0 for an exact match. */
  cost: number;
  /** The conjunction that the match spans in the text, as in "oats with milk". */
  conjunction?: string;
  isReordered?: boolean;
  isEmoji?: boolean;
}

export type FoodTerm = TextSpan & FoodMatch & { kind: 'food' };

export interface WordTerm extends TextSpan {
  kind: 'word';
  word: string;
  /** True for an everyday English word that is not edible. */
  isFamiliar: boolean;
}

export interface AmountTerm extends TextSpan {
  kind: 'amount';
  amount: StatedAmount;
  /** Set when the wording allows the amount to belong to one neighbour only. */
  target?: 'next' | 'previous';
}

/** One dish as named in the text. Later passes fill in what the words around it say. */
export interface Mention extends TextSpan {
  kind: 'mention';
  /** `undefined` when the words match no food. */
  food: Food | undefined;
  words: string[];
  conjunction?: string;
  confidence: number;
  /** Words of the dish name that the matched food does not explain. */
  unknownSpans: TextSpan[];
  /** True when all the words are everyday English that is not edible. */
  isFamiliar: boolean;
  amounts: AmountTerm[];
  styles: Style[];
}

export type Term = (Keyword & TextSpan) | FoodTerm | WordTerm | AmountTerm | Mention;
