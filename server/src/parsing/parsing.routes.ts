import {
  parseTextRequestSchema,
  parseTextResponseSchema,
} from '@katori/core/schemas/analysis.schemas';
import type { DiaryRepository } from '../diary/DiaryRepository';
import { loadUserContext } from '../diary/userContext';
import type { App } from '../http/http.types';
import { parseMealForAccount } from './parseMealForAccount';

export function registerParsingRoutes(app: App, { diary }: { diary: DiaryRepository }): void {
  app.post(
    '/meals/parse-text',
    {
      schema: {
        summary: 'Find the foods and amounts in a typed meal',
        body: parseTextRequestSchema,
        response: { 200: parseTextResponseSchema },
      },
    },
    async ({ accountId, body }) =>
      parseMealForAccount(body.text, await loadUserContext(diary, accountId)),
  );
}
