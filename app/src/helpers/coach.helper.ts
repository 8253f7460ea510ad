import { MAX_PREVIOUS_QUESTION_COUNT } from '@katori/core/schemas/coach.schemas';
import type { CoachMessage } from '@katori/core/schemas/coachMessage.schemas';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

/** An older question is not taken as the context of a follow-up. */
const CONVERSATION_TIMEOUT_MINUTES = 60;

/** Returns the latest answered questions of the current conversation, oldest first. */
export function listPreviousQuestions(messages: readonly CoachMessage[], now: Date): string[] {
  return messages
    .filter(({ role, state }) => role === 'user' && state === 'done')
    .slice(-MAX_PREVIOUS_QUESTION_COUNT)
    .filter(({ createdAt }) => differenceInMinutes(now, createdAt) < CONVERSATION_TIMEOUT_MINUTES)
    .map(({ text }) => text);
}

/** Returns the current time, or just after `previous` if the clock is behind it, so that order holds. */
export function getNextCreatedAt(previous: CoachMessage | undefined, now: Date): string {
  const earliestTime = previous ? Date.parse(previous.createdAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}
