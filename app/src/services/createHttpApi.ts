import { HttpClient } from '../config/HttpClient';
import type { Api } from '../types/api.types';
import { createAccountService } from './account.service';
import { createAuthService } from './auth.service';
import { createCoachService } from './coach.service';
import { createDiaryService } from './diary.service';
import { createMealService, type FileAccess } from './meal.service';

export function createHttpApi(baseUrl: string, fileAccess: FileAccess): Api {
  const client = new HttpClient(baseUrl);
  return {
    // These requests belong to no session, so their client has no authorisation.
    ...createAuthService(new HttpClient(baseUrl)),
    ...createAccountService(client),
    ...createMealService(client, fileAccess),
    ...createCoachService(client),
    ...createDiaryService(client),
    setAuthorisation: authorisation => client.setAuthorisation(authorisation),
  };
}
