import type { Question } from '../language/question.types';
import { decodeModel, predictProbabilities } from '../logisticModel';
import { extractFeatures } from './features';
import { type Intent, type IntentPrediction, INTENTS } from './intent.types';
import storedWeights from './weights.generated.json';

const model = decodeModel({ labels: INTENTS }, storedWeights);

/** The factor on the odds of an intent whose sentence pattern the question has. */
const SENTENCE_PATTERN_FACTOR = 30;

const WHAT_TO_EAT =
  '(what (else )?(should|can|to|shall|could)( i| we)? (eat|have|cook|make|order|drink)|what (should eat|make)|_food with what|^something|suggest)';
const MEAL_CONTEXT =
  '(breakfast|lunch|dinner|snack|tonight|evening|cook|left|vrat|restaurant|with _food|_food with)';

/** Word orders that a bag of n-grams cannot see, matched against the masked gloss. */
const SENTENCE_PATTERNS: Partial<Record<Intent, RegExp>> = {
  diaryTotal:
    /^(what is|how much( \w+)?( is)?) left\b(?!.* what)|\bhow much (calorie|protein)( \w+){0,3} (left|available)$/,
  diaryReview: /^what (should|can) i (improve|fix|change)$/,
  diaryTrend: /\b(each day|day by day|day wise)\b/,
  foodFact:
    /\b(calorie|protein|carb|fat|fiber|macro) (in|of)( \w+){0,3} _food$|_food (me|in) (how much )?(calorie|protein|carb|fat|fiber)$|^i (just )?(had|ate) (?!.*\b(what|should|can|feel|guilty|too|now|suggest|whole|is|did)\b).*_food/,
  foodYield: /\bhow much _food\b.*\b\d+ (g )?(of )?(calorie|protein|carb|fiber)\b/,
  foodFit: /_food\b.* (fit|left)$|\bhow much _food can i\b(?!.*\b(day|daily|week)\b)/,
  foodContent:
    /^(is|are) _food( \w+ free| vegan| jain| vegetarian)$|^(does|do) _food (have|contain) (gluten|dairy|lactose)/,
  foodVerdict: /^(is|are) _food( a)? (healthy|junk|unhealthy|balanced)\b/,
  foodComparison:
    /\b_food (or|versus)( a)? _food\b|\b_food\b.* than _food\b|\b_excluded instead _food\b/,
  foodSwap: /\bwhat\b.* instead of _excluded$|^_excluded instead what\b/,
  suggestion: new RegExp(
    `^(?!.*\\b(plan|instead|did|ate|not should|avoid)\\b)((?=.*\\b${WHAT_TO_EAT})(?=.*\\b${MEAL_CONTEXT}\\b)|(a )?(breakfast|lunch|dinner|snack) (that|for|with|under|without)\\b|.*(_excluded|intolerant|allergy)\\b.*(?<!at|in) (breakfast|lunch|dinner|snack)$)`,
  ),
  plan: /\b(diet|meal|calorie|day|gain|lose) plan\b|^plan (my|for)\b/,
};

/** Returns every intent, most probable first. */
export function classifyIntent(question: Question): IntentPrediction[] {
  const probabilities = predictProbabilities(model, extractFeatures(question));
  const scores = INTENTS.map((intent, index) => {
    const hasPattern = SENTENCE_PATTERNS[intent]?.test(question.maskedGloss);
    return {
      intent,
      score: (probabilities[index] ?? 0) * (hasPattern ? SENTENCE_PATTERN_FACTOR : 1),
    };
  });
  const total = scores.reduce((sum, { score }) => sum + score, 0);
  return scores
    .map(({ intent, score }) => ({ intent, probability: score / total }))
    .sort((first, second) => second.probability - first.probability);
}
