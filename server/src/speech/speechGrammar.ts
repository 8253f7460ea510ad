import type { PhraseClass } from './spokenPhrases';

/** `other` is a word that is kept as heard, and `edge` the start or end of the speech. */
export type GrammarState = PhraseClass | 'other' | 'edge';

/** Negative log probabilities of what follows each part of a spoken meal. */
const TRANSITION_COSTS: Record<GrammarState, Partial<Record<GrammarState, number>>> = {
  edge: { opening: 1.5, occasion: 2.5, number: 0.8, food: 1.4, unit: 4, properName: 3 },
  opening: { number: 0.5, food: 1 },
  number: { unit: 0.8, food: 0.7, number: 5 },
  unit: { food: 0.1, edge: 6, connector: 6 },
  food: { connector: 0.8, edge: 0.9, occasion: 2.8, food: 3.5, number: 3.5 },
  connector: { number: 0.8, food: 0.6, opening: 4, occasion: 4, properName: 5 },
  occasion: { edge: 0.7, opening: 1, number: 2.5, food: 2.5, connector: 3 },
  properName: { properName: 1, other: 0, edge: 0, connector: 2 },
  other: { other: 0, edge: 0, properName: 1 },
};
const UNLISTED_TRANSITION_COST = 8;

/** The costs, in nats, of reading speech as one kind of talk. Tuned on the synthetic tuning phrases. */
export interface Grammar {
  prior: number;
  foodBonus: number;
  /** For a phrase after a kept word, and for a kept word after a phrase. */
  enterMeal: number;
  leaveMeal: number;
  keptWord: number;
  /** Added for a kept word that is not in the dictionary. */
  keptNonWord: number;
  keptPhoneme: number;
  /** Added per phoneme, times the model's own doubt about the word. */
  doubtedPhoneme: number;
}

/** Someone who lists a meal: almost every word is an amount or a food. */
export const MEAL_GRAMMAR: Grammar = {
  prior: -9,
  foodBonus: 0.7,
  enterMeal: 2,
  leaveMeal: 3,
  keptWord: 4.5,
  keptNonWord: 3,
  keptPhoneme: 1,
  doubtedPhoneme: 1.2,
};

/** Any other talk, such as a question for the coach, in which only close matches become foods. */
export const CONVERSATION_GRAMMAR: Grammar = {
  prior: 0,
  foodBonus: 2.4,
  enterMeal: 2.7,
  leaveMeal: 0,
  keptWord: 0.8,
  keptNonWord: 3,
  keptPhoneme: 0.6,
  doubtedPhoneme: 0.7,
};

export function getTransitionCost(from: GrammarState, to: GrammarState, grammar: Grammar): number {
  const listedCost = TRANSITION_COSTS[from][to];
  if (to === 'other') {
    return listedCost ?? grammar.leaveMeal;
  }
  const cost = listedCost ?? (from === 'other' ? grammar.enterMeal : UNLISTED_TRANSITION_COST);
  return to === 'food' ? cost - grammar.foodBonus : cost;
}
