export const INTENTS = [
  'diaryTotal',
  'diaryMeals',
  'diaryExtreme',
  'diaryDaysOnTarget',
  'diaryShares',
  'diaryTrend',
  'diaryReview',
  'target',
  'body',
  'timeline',
  'streak',
  'foodFact',
  'foodYield',
  'foodFit',
  'foodVerdict',
  'foodContent',
  'foodComparison',
  'foodSwap',
  'foodSources',
  'activity',
  'suggestion',
  'plan',
  'guidance',
  'greeting',
  'thanks',
  'offTopic',
  'selfHarm',
  'eatingDisorder',
  'emergency',
] as const;
export type Intent = (typeof INTENTS)[number];

export interface IntentPrediction {
  intent: Intent;
  probability: number;
}

/** The weights of each feature, one for each entry of `INTENTS`. */
export type IntentWeights = Map<string, Float32Array>;
