import type {
  Account,
  CodeDelivery,
  CodeRecipient,
  EmailCode,
  Session,
  SignInMethods,
} from '@katori/core/schemas/account.schemas';
import type {
  AnalysePointResponse,
  AnalyseResponse,
  DetectedItem,
  ParseTextResponse,
  ParseVoiceResponse,
} from '@katori/core/schemas/analysis.schemas';
import {
  COACH_LIMIT_ERROR_CODE,
  type CoachQuota,
  type CoachResponse,
  DAILY_QUESTION_LIMIT,
} from '@katori/core/schemas/coach.schemas';
import type { SyncRequest, SyncResponse } from '@katori/core/schemas/sync.schemas';
import { createId } from '../app/src/helpers/createId';
import { ApiError, type ApiErrorKind } from '../app/src/services/ApiError';
import type { AnalysePhotoRequest, Api, Authorisation } from '../app/src/types/api.types';
import type { LocalFile } from '../app/src/types/device.types';
import { LocalDiary } from './LocalDiary';

interface LocalUser {
  account: Account;
  diary: LocalDiary;
}

function createRoti(): DetectedItem {
  return {
    id: createId(),
    foodId: 'roti',
    name: 'Roti',
    qty: 1,
    unit: 'piece',
    grams: 40,
    kcal: 120,
    proteinG: 4,
    carbsG: 20,
    fatG: 3,
    fiberG: 3,
    sugarG: 0,
    sodiumMg: 120,
    confidence: 0.95,
    edited: false,
    alternatives: [],
  };
}

/**
 * An in-memory `Api` that needs no server. It accepts any password or code and recognises every
 * meal as one roti of 120 kcal. Its accounts last until the page or process restarts.
 */
export class LocalApi implements Api {
  /** While set, every call fails with this kind of error, such as `timeout`, `limit` or `offline`. */
  failure: ApiErrorKind | undefined;
  coachCallCount = 0;
  private authorisation: Authorisation | undefined;
  private users: LocalUser[] = [];
  private readonly photosByKey = new Map<string, LocalFile>();

  setAuthorisation(authorisation: Authorisation | undefined): void {
    this.authorisation = authorisation;
  }

  async getSignInMethods(): Promise<SignInMethods> {
    this.throwConfiguredFailure();
    return { emailCode: true, phoneCode: true };
  }

  async signIn(recipient: CodeRecipient): Promise<Session> {
    this.throwConfiguredFailure();
    const email = 'email' in recipient ? recipient.email : null;
    const phone = 'phone' in recipient ? recipient.phone : null;
    const user = this.users.find(
      ({ account }) => account.email === email && account.phone === phone,
    );
    if (user) {
      return { token: user.account.id, account: user.account, isNewAccount: false };
    }
    const createdAt = new Date().toISOString();
    const account = { id: createId(), email, phone, isEmailVerified: email !== null, createdAt };
    this.users.push({ account, diary: new LocalDiary() });
    return { token: account.id, account, isNewAccount: true };
  }

  readonly signUp = this.signIn;
  readonly signInWithCode = this.signIn;
  readonly resetPassword = this.signIn;

  async requestCode(): Promise<CodeDelivery> {
    this.throwConfiguredFailure();
    return { isDelayed: false };
  }

  readonly requestEmailCode = this.requestCode;

  async signOut(): Promise<void> {
    this.throwConfiguredFailure();
  }

  async getAccount(): Promise<Account> {
    return this.authenticateUser().account;
  }

  async verifyEmail({ email }: EmailCode): Promise<Account> {
    const user = this.authenticateUser();
    user.account = { ...user.account, email, isEmailVerified: true };
    return user.account;
  }

  async deleteAccount(): Promise<void> {
    const deletedUser = this.authenticateUser();
    this.users = this.users.filter(user => user !== deletedUser);
  }

  async analysePhoto({ mealId, photo }: AnalysePhotoRequest): Promise<AnalyseResponse> {
    const parsedMeal = await this.parseText();
    this.photosByKey.set(mealId, photo);
    return { ...parsedMeal, mealId, photoKey: mealId, sides: [] };
  }

  async analysePoint(): Promise<AnalysePointResponse> {
    this.authenticateUser();
    return { item: createRoti() };
  }

  async parseText(): Promise<ParseTextResponse> {
    this.authenticateUser();
    return { items: [createRoti()], unmatched: [] };
  }

  async parseVoice(): Promise<ParseVoiceResponse> {
    return { ...(await this.parseText()), transcript: '1 roti' };
  }

  async loadPhoto(photoKey: string): Promise<LocalFile> {
    const photo = this.photosByKey.get(photoKey);
    if (!photo) {
      throw new ApiError('rejected', { status: 404 });
    }
    return photo;
  }

  async askCoach(): Promise<CoachResponse> {
    const { remaining } = await this.getCoachQuota();
    if (remaining === 0) {
      throw new ApiError('limit', { status: 429, code: COACH_LIMIT_ERROR_CODE });
    }
    this.coachCallCount += 1;
    const text = 'One roti has about 120 kcal. General guidance, not medical advice';
    return { text, remaining: remaining - 1, suggestions: [], relatedQuestions: [] };
  }

  async getCoachQuota(): Promise<CoachQuota> {
    this.authenticateUser();
    return { remaining: Math.max(DAILY_QUESTION_LIMIT - this.coachCallCount, 0) };
  }

  async syncRows(request: SyncRequest): Promise<SyncResponse> {
    return this.authenticateUser().diary.syncRows(request);
  }

  async exportDiary(): Promise<string> {
    const { account, diary } = this.authenticateUser();
    return diary.exportRows(account);
  }

  private throwConfiguredFailure(): void {
    if (this.failure) {
      throw new ApiError(this.failure);
    }
  }

  private authenticateUser(): LocalUser {
    const user = this.users.find(({ account }) => account.id === this.authorisation?.token);
    if (!user || this.failure === 'unauthorised') {
      this.authorisation?.onUnauthorised();
      throw new ApiError('unauthorised');
    }
    this.throwConfiguredFailure();
    return user;
  }
}
