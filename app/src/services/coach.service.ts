import { coachQuotaSchema, coachResponseSchema } from '@katori/core/schemas/coach.schemas';
import type { HttpClient } from '../config/HttpClient';
import type { CoachApi } from '../types/api.types';

export function createCoachService(client: HttpClient): CoachApi {
  return {
    askCoach: (request, signal) => client.postData(coachResponseSchema, '/coach', request, signal),
    getCoachQuota: () => client.sendRequest(coachQuotaSchema, { url: '/coach/quota' }),
  };
}
