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
import {
  answerFoodVerdict,
  isAboutNamedFood,
  isAboutNutrientLevel,
} from './foods/answerFoodVerdict';
import {
  answerGuidance,
  answerNearestGuidance,
  findNearestQuestions,
} from './guidance/answerGuidance';
import { isAboutNutrition } from './intents/features';
import type { Intent } from './intents/intent.types';
import { hasRequiredCue } from './intents/requiredCues';
import type { Interpretation } from './language/followUps';
import { answerPlan } from './suggestions/answerPlan';
import { answerSources, answerSwap } from './suggestions/answerSources';
import { answerSuggestion } from './suggestions/answerSuggestion';

/** A question with a word about eating is declined only when it is this probably off topic. */
const OFF_TOPIC_PROBABILITY = 0.55;
/** Any other intent this probable is tried before the guidance search. */
const LIKELY_PROBABILITY = 0.2;
/** An intent this probable is tried after it. */
const POSSIBLE_PROBABILITY = 0.06;

const EXAMPLE_QUESTIONS = [
  'How am I doing today?',
  'What should I eat next?',
  'Calories in 2 roti and dal',
];

/** Prefers figures for the foods in a question to an entry that does not mention them. */
const answerGeneralQuestion: AnswerBuilder = (question, context) => {
  const dishCount = question.foods.filter(({ food }) => food.category !== 'staple').length;
  const comparesFoods =
    dishCount > 0 && /_food (\w+ ){0,3}(or|versus|than) _food/.test(question.maskedGloss);
  return (
    (comparesFoods ? answerComparison(question, context) : undefined) ??
    (isAboutNamedFood(question) ? answerFoodVerdict : answerGuidance)(question, context)
  );
};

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
  foodFact: (question, context) =>
    (isAboutNutrientLevel(question) ? answerFoodVerdict : answerFoodFact)(question, context),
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
  guidance: answerGeneralQuestion,
  greeting: () => ({
    text: "Namaste! I am Katori's automatic nutrition coach. Ask me about your diary, any food, what to eat next or healthy eating, in English or Hindi. I reply in English.",
    relatedQuestions: EXAMPLE_QUESTIONS,
  }),
  thanks: () => ({ text: 'Any time. Ask me whenever you need help with a meal.' }),
  offTopic: () => ({
    text: 'I can help only with food, nutrition and your diary, so I cannot answer that one.',
    isDeclined: true,
    relatedQuestions: EXAMPLE_QUESTIONS,
  }),
};

/** Answers with the most probable intent that has the slots it needs, then with guidance. */
export function answerIntent(
  { question, predictions }: Interpretation,
  context: CoachContext,
): Answer | undefined {
  const offTopicProbability = isAboutNutrition(question)
    ? OFF_TOPIC_PROBABILITY
    : LIKELY_PROBABILITY;
  const listIntents = (minProbability: number): Intent[] =>
    predictions
      .filter(
        ({ intent, probability }) =>
          probability >= (intent === 'offTopic' ? offTopicProbability : minProbability),
      )
      .map(({ intent }) => intent)
      .filter(intent => hasRequiredCue(intent, question));
  const intents: Intent[] = [
    ...listIntents(LIKELY_PROBABILITY),
    'guidance',
    ...listIntents(POSSIBLE_PROBABILITY),
  ];
  for (const intent of new Set(intents)) {
    const answer = ANSWER_BUILDERS[intent]?.(question, context);
    if (answer) {
      return answer;
    }
  }
  return predictions[0]?.intent === 'guidance'
    ? answerNearestGuidance(question, context)
    : undefined;
}

export function answerUnsure({ question }: Interpretation): Answer {
  const nearestQuestions = findNearestQuestions(question);
  return {
    text: 'I am not sure that I understood, and I would rather not guess. I can help with food, nutrition and your diary: try other words, or one of these questions.',
    isDeclined: true,
    relatedQuestions: nearestQuestions.length > 0 ? nearestQuestions : EXAMPLE_QUESTIONS,
  };
}
