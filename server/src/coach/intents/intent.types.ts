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
] as const;
export type Intent = (typeof INTENTS)[number];

export interface IntentPrediction {
  intent: Intent;
  probability: number;
}
