import { z } from 'zod';
import { coachResponseSchema } from './coach.schemas';
import { localDateSchema, timestampSchema } from './common.schemas';

export const coachMessageSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: z.string().min(1).max(8000),
  viaVoice: z.boolean(),
  state: z.enum(['sending', 'done', 'failed']),
  date: localDateSchema,
  createdAt: timestampSchema,
  suggestions: coachResponseSchema.shape.suggestions.optional(),
  relatedQuestions: coachResponseSchema.shape.relatedQuestions.optional(),
});
export type CoachMessage = z.infer<typeof coachMessageSchema> & { id: string };
