import type { Answer, AnswerBuilder, CoachContext } from '../coach.types';
import { describeRecentIntake } from '../diary/diaryFigures';
import { joinParagraphs } from '../formatting';
import { countForeignWords, isAboutNutrition } from '../intents/features';
import { parseQuestion } from '../language/parseQuestion';
import type { Question } from '../language/question.types';
import { fillPlaceholders } from './fillPlaceholders';
import { GUIDANCE_ENTRIES, type GuidanceEntry, SOURCES } from './guidanceEntries';
import { findKeywordMatches } from './keywordMatches';
import { type GuidanceResult, searchGuidance } from './searchGuidance';

/** Without a keyword match, an entry must use this fraction of the question's content words. */
const MIN_ANSWER_COVERAGE = 0.75;
const MIN_NEAREST_COVERAGE = 0.4;
const MIN_RELATED_COVERAGE = 0.3;
const MIN_FOREIGN_WORD_COUNT = 2;
const RELATED_QUESTION_COUNT = 3;

function isConfident({ keywordMatch, coverage }: GuidanceResult): boolean {
  return keywordMatch !== undefined || coverage >= MIN_ANSWER_COVERAGE;
}

/** True when one keyword, such as "skin" or "travel", is the only sign that the entry is relevant. */
function isIncidentalMatch(
  { keywordMatch, coverage }: GuidanceResult,
  question: Question,
): boolean {
  return (
    keywordMatch?.groupCount === 1 &&
    coverage < MIN_NEAREST_COVERAGE &&
    question.foods.length === 0 &&
    !isAboutNutrition(question) &&
    countForeignWords(question) >= MIN_FOREIGN_WORD_COUNT
  );
}

function listQuestions(results: GuidanceResult[]): string[] {
  return results.slice(0, RELATED_QUESTION_COUNT).map(({ entry }) => entry.questions[0]);
}

export function formatGuidance(entry: GuidanceEntry, context: CoachContext, note?: string): string {
  return joinParagraphs(
    fillPlaceholders(entry.answer, context),
    note,
    entry.diaryNutrient && describeRecentIntake(entry.diaryNutrient, context),
    `Main source: ${SOURCES[entry.source]}.`,
  );
}

export function findNearestQuestions(question: Question): string[] {
  return listQuestions(
    searchGuidance(question).filter(result => result.coverage >= MIN_RELATED_COVERAGE),
  );
}

/** Guidance quotes the user's calorie goal, which misleads when it is set for another aim. */
export function describeGoalMismatch(
  aim: 'lose' | 'gain' | undefined,
  { goal }: CoachContext,
): string | undefined {
  const currentAim = goal.goal === 'muscle' ? 'gain' : goal.goal;
  return aim && aim !== currentAim
    ? `Your current targets are not set to ${aim} weight. If that is your aim, change your goal in Settings first.`
    : undefined;
}

function createAnswer(
  results: GuidanceResult[],
  question: Question,
  context: CoachContext,
): Answer | undefined {
  const [bestResult, ...otherResults] = results;
  if (!bestResult || !isConfident(bestResult) || isIncidentalMatch(bestResult, question)) {
    return undefined;
  }
  const lossAim =
    /\bweightloss\b/.test(question.gloss) && bestResult.entry.answer.includes('{calorieGoal}')
      ? 'lose'
      : undefined;
  const aim = bestResult.entry.id === 'gain_weight' ? 'gain' : lossAim;
  return {
    text: formatGuidance(bestResult.entry, context, describeGoalMismatch(aim, context)),
    relatedQuestions: listQuestions(otherResults.filter(isConfident).slice(0, 2)),
  };
}

export const answerGuidance: AnswerBuilder = (question, context) =>
  createAnswer(searchGuidance(question), question, context);

/** Answers only from an entry about the very food that `question` names. */
export const answerFoodGuidance: AnswerBuilder = (question, context) => {
  const entries = findKeywordMatches(question)
    .filter(match => match.isAboutFood)
    .map(match => match.entry);
  return createAnswer(
    searchGuidance(question).filter(({ entry }) => entries.includes(entry)),
    question,
    context,
  );
};

/** Answers a question that is exactly one which the coach offers, such as a pressed chip. */
export const answerOfferedQuestion: AnswerBuilder = (question, context) => {
  const entry = GUIDANCE_ENTRIES.find(({ questions }) => questions[0] === question.text);
  return entry && { text: formatGuidance(entry, context) };
};

/** Returns the guidance on a nutrient that the food table lacks, such as iron. */
export function describeUntrackedNutrient(
  nutrientName: string,
  context: CoachContext,
): string | undefined {
  return answerGuidance(parseQuestion(nutrientName, context.today.date), context)?.text;
}

/** Offers the nearest entry, named as such, when no entry matches with confidence. */
export const answerNearestGuidance: AnswerBuilder = (question, context) => {
  const [nearest, ...others] = searchGuidance(question);
  const isInScope =
    isAboutNutrition(question) || question.foods.length > 0 || countForeignWords(question) === 0;
  return isInScope && nearest && nearest.coverage >= MIN_NEAREST_COVERAGE
    ? {
        text: joinParagraphs(
          `I am not sure that I understood. The nearest question I know is “${nearest.entry.questions[0]}”`,
          formatGuidance(nearest.entry, context),
        ),
        relatedQuestions: listQuestions(
          others.filter(result => result.coverage >= MIN_RELATED_COVERAGE),
        ),
      }
    : undefined;
};
