import { z } from 'zod';
import { localDateSchema, timestampSchema } from './common.schemas';

export const coachMessageSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: z.string().min(1).max(8000),
  viaVoice: z.boolean(),
  state: z.enum(['sending', 'done', 'failed']),
  date: localDateSchema,
  createdAt: timestampSchema,
});
export type CoachMessage = z.infer<typeof coachMessageSchema> & { id: string };
