import type { CoachRequest, CoachSuggestion } from '@katori/core/schemas/coach.schemas';
import type { Question } from './language/question.types';

/** What the coach knows about the user. */
export type CoachContext = Omit<CoachRequest, 'question' | 'previousQuestions'>;

export interface Answer {
  text: string;
  /** True when `text` says that the message is off topic or was not understood. */
  isDeclined?: boolean;
  suggestions?: CoachSuggestion[];
  relatedQuestions?: string[];
}

/** Returns `undefined` when `question` lacks a slot that this kind of answer requires. */
export type AnswerBuilder = (question: Question, context: CoachContext) => Answer | undefined;
