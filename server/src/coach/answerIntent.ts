import { answerActivity } from './body/answerActivity';
import { answerBody, answerTimeline } from './body/answerBody';
import type { Answer, AnswerBuilder, CoachContext } from './coach.types';
import { answerExtreme } from './diary/answerExtreme';
import { answerMeals } from './diary/answerMeals';
import { answerReview, answerShares } from './diary/answerReview';
import { answerStreak, answerTargets } from './diary/answerTargets';
import { answerTotals } from './diary/answerTotals';
import { answerDaysOnTarget, answerTrend } from './diary/answerTrend';
import { answerComparison } from './foods/answerComparison';
import { answerFoodContent } from './foods/answerFoodContent';
import { answerFoodFact, answerFoodYield } from './foods/answerFoodFact';
import { answerFoodFit } from './foods/answerFoodFit';
import { answerFoodVerdict } from './foods/answerFoodVerdict';
import { answerGuidance, findNearestQuestions } from './guidance/answerGuidance';
import type { Intent } from './intents/intent.types';
import type { Interpretation } from './language/followUps';
import { answerPlan } from './suggestions/answerPlan';
import { answerSources, answerSwap } from './suggestions/answerSources';
import { answerSuggestion } from './suggestions/answerSuggestion';

/** A less probable intent is never answered. */
const MIN_INTENT_PROBABILITY = 0.15;

const EXAMPLE_QUESTIONS = [
  'How am I doing today?',
  'What should I eat next?',
  'Calories in 2 roti and dal',
];

const ANSWER_BUILDERS: Partial<Record<Intent, AnswerBuilder>> = {
  diaryTotal: answerTotals,
  diaryMeals: answerMeals,
  diaryExtreme: answerExtreme,
  diaryDaysOnTarget: answerDaysOnTarget,
  diaryShares: answerShares,
  diaryTrend: answerTrend,
  diaryReview: answerReview,
  target: answerTargets,
  body: answerBody,
  timeline: answerTimeline,
  streak: answerStreak,
  foodFact: answerFoodFact,
  foodYield: answerFoodYield,
  foodFit: answerFoodFit,
  foodVerdict: answerFoodVerdict,
  foodContent: answerFoodContent,
  foodComparison: answerComparison,
  foodSwap: answerSwap,
  foodSources: answerSources,
  activity: answerActivity,
  suggestion: answerSuggestion,
  plan: answerPlan,
  guidance: answerGuidance,
  greeting: () => ({
    text: "Namaste! I am Katori's automatic nutrition coach. Ask me about your diary, any food, what to eat next or healthy eating, in English or Hindi. I reply in English.",
    relatedQuestions: EXAMPLE_QUESTIONS,
  }),
  thanks: () => ({ text: 'Any time. Ask me whenever you need help with a meal.' }),
  offTopic: () => ({
    text: 'I can help only with food, nutrition and your diary, so I cannot answer that one.',
    relatedQuestions: EXAMPLE_QUESTIONS,
  }),
};

/** Answers with the most probable intent that has the slots it needs, then with guidance. */
export function answerIntent(
  { question, predictions }: Interpretation,
  context: CoachContext,
): Answer {
  const intents = predictions
    .filter(({ probability }) => probability >= MIN_INTENT_PROBABILITY)
    .map(({ intent }) => intent);
  for (const intent of new Set<Intent>([...intents, 'guidance'])) {
    const answer = ANSWER_BUILDERS[intent]?.(question, context);
    if (answer) {
      return answer;
    }
  }
  const nearestQuestions = findNearestQuestions(question);
  return (
    answerFoodVerdict(question, context) ?? {
      text: 'I am not sure that I understood, and I would rather not guess. Try other words, or one of these questions.',
      relatedQuestions: nearestQuestions.length > 0 ? nearestQuestions : EXAMPLE_QUESTIONS,
    }
  );
}
