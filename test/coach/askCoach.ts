import { getFood } from '@katori/core/foods/foodTable';
import type { CoachRequest } from '@katori/core/schemas/coach.schemas';
import { answerQuestion } from '../../server/src/coach/answerQuestion';
import { FULL_CONTEXT, MINIMAL_CONTEXT } from '../../tools/evaluation/coach/evaluationDiary';

/** Sends only the required fields, unless `overrides` adds more. */
export function getReply(question: string, overrides: Partial<CoachRequest> = {}) {
  return answerQuestion({ ...MINIMAL_CONTEXT, question, ...overrides });
}

export function askCoach(question: string, overrides: Partial<CoachRequest> = {}) {
  return getReply(question, overrides).text;
}

export function askWithFullDiary(question: string) {
  return askCoach(question, FULL_CONTEXT);
}

export function listSuggestedFoods(reply: ReturnType<typeof getReply>) {
  return reply.suggestions.flatMap(({ items }) => items.map(item => getFood(item.foodId!)));
}
