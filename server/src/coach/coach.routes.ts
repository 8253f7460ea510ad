import {
  COACH_LIMIT_ERROR_CODE,
  coachQuotaSchema,
  coachRequestSchema,
  coachResponseSchema,
  DAILY_QUESTION_LIMIT,
} from '@katori/core/schemas/coach.schemas';
import type { Database } from '../database/database';
import type { App } from '../http/http.types';
import { HttpError } from '../http/HttpError';
import { answerQuestion } from './answerQuestion';
import { countAnswer, getDayEnd, getRemainingCount } from './quota';

export function registerCoachRoutes(app: App, { database }: { database: Database }): void {
  app.post(
    '/coach',
    {
      config: { rateLimit: { max: 120, timeWindow: '1 minute' } },
      schema: {
        summary: 'Ask the coach a question',
        description: `Answers ${DAILY_QUESTION_LIMIT} questions a day, then gives 429 with the code \`${COACH_LIMIT_ERROR_CODE}\`. A crisis reply is always given and never counted.`,
        body: coachRequestSchema,
        response: { 200: coachResponseSchema },
      },
    },
    async ({ accountId, body }) => {
      const now = new Date();
      const { isCrisis, ...reply } = answerQuestion(body);
      const remaining = isCrisis
        ? await getRemainingCount(database, accountId, now)
        : await countAnswer(database, accountId, now, getDayEnd(body, now));
      if (remaining === undefined) {
        throw new HttpError(
          429,
          COACH_LIMIT_ERROR_CODE,
          `You have used today's ${DAILY_QUESTION_LIMIT} questions. Ask again tomorrow.`,
        );
      }
      return { ...reply, remaining };
    },
  );

  app.get(
    '/coach/quota',
    {
      schema: {
        summary: "Get how many of today's questions remain",
        response: { 200: coachQuotaSchema },
      },
    },
    async ({ accountId }) => ({
      remaining: await getRemainingCount(database, accountId, new Date()),
    }),
  );
}
