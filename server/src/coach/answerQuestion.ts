import type { CoachRequest, CoachResponse } from '@katori/core/schemas/coach.schemas';
import { answerIntent, answerUnsure } from './answerIntent';
import type { Answer, CoachContext } from './coach.types';
import { joinParagraphs } from './formatting';
import { answerOfferedQuestion } from './guidance/answerGuidance';
import { splitCompoundQuestion } from './language/compoundQuestions';
import { type Interpretation, interpretQuestion } from './language/followUps';
import { answerCaution, findReminder } from './safety/cautions';
import { CRISIS_REPLIES, describeHelplines, detectCrisis } from './safety/crisis';
import { applyStandingRestrictions } from './suggestions/standingRestrictions';

const DISCLAIMER = 'General guidance, not medical advice';

/** Limits follow-ups and earlier questions, which bounds the time that a request takes. */
const MAX_CONTEXT_LENGTH = 200;

interface CoachReply extends Omit<CoachResponse, 'remaining'> {
  /** A crisis reply is exempt from the daily limit. */
  isCrisis: boolean;
}

function createReply(
  { text, suggestions = [], relatedQuestions = [] }: Answer,
  isCrisis: boolean,
): CoachReply {
  return { text: joinParagraphs(text, DISCLAIMER), suggestions, relatedQuestions, isCrisis };
}

function interpretConversation(texts: string[], context: CoachContext): Interpretation[] {
  const interpretations: Interpretation[] = [];
  for (const text of texts) {
    interpretations.push(
      interpretQuestion(text.slice(0, MAX_CONTEXT_LENGTH), context, interpretations.at(-1)),
    );
  }
  return interpretations;
}

function answerParts(parts: Interpretation[], context: CoachContext): Answer | undefined {
  const [first, second] = parts.map(part => answerIntent(part, context));
  return (
    first && second && { ...second, text: joinParagraphs(...new Set([first.text, second.text])) }
  );
}

/** Answers from the request alone: the same request always gets the same reply. */
export function answerQuestion({
  question: text,
  previousQuestions = [],
  ...context
}: CoachRequest): CoachReply {
  const standalone = interpretQuestion(text, context);
  // The coach's own questions are harmless, whatever the risk classifier scores them.
  const offeredAnswer = answerOfferedQuestion(standalone.question, context);
  const crisis = offeredAnswer ? undefined : detectCrisis(standalone);
  if (crisis) {
    return createReply({ text: CRISIS_REPLIES[crisis] }, true);
  }

  const history = interpretConversation(previousQuestions, context);
  const asksForDeficit = /\b(weightloss|deficit|fasting|burn|skip)\b/.test(
    standalone.question.gloss,
  );
  if (asksForDeficit && history.some(earlier => detectCrisis(earlier) === 'eatingDisorder')) {
    return createReply({ text: CRISIS_REPLIES.eatingDisorder }, true);
  }
  const caution = answerCaution(standalone, context);
  if (caution) {
    return createReply(caution, false);
  }

  const previous = history.at(-1);
  const earlierQuestions = history.map(({ question }) => question);
  const whole = applyStandingRestrictions(
    previous && text.length <= MAX_CONTEXT_LENGTH
      ? interpretQuestion(text, context, previous)
      : standalone,
    earlierQuestions,
  );
  const answer =
    offeredAnswer ??
    answerParts(splitCompoundQuestion(text, context) ?? [], context) ??
    answerIntent(whole, context) ??
    answerUnsure(whole);
  const helplines = offeredAnswer ? undefined : describeHelplines(standalone, answer);
  const reminder = findReminder(history, context);
  return createReply(
    {
      ...answer,
      text: joinParagraphs(answer.text, reminder, helplines),
    },
    false,
  );
}
