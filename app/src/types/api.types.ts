import type {
  Account,
  CodeDelivery,
  CodeRecipient,
  CodeSignInRequest,
  Credentials,
  EmailCode,
  PasswordResetRequest,
  Session,
  SignInMethods,
} from '@katori/core/schemas/account.schemas';
import type {
  AnalysePointRequest,
  AnalysePointResponse,
  AnalyseResponse,
  ParseTextResponse,
  ParseVoiceResponse,
} from '@katori/core/schemas/analysis.schemas';
import type { CoachQuota, CoachRequest, CoachResponse } from '@katori/core/schemas/coach.schemas';
import type { MealType } from '@katori/core/schemas/common.schemas';
import type { SyncRequest, SyncResponse } from '@katori/core/schemas/sync.schemas';
import type { LocalFile } from './device.types';

export interface AuthApi {
  getSignInMethods(): Promise<SignInMethods>;
  signUp(credentials: Credentials): Promise<Session>;
  signIn(credentials: Credentials): Promise<Session>;
  requestCode(recipient: CodeRecipient): Promise<CodeDelivery>;
  signInWithCode(request: CodeSignInRequest): Promise<Session>;
  resetPassword(request: PasswordResetRequest): Promise<Session>;
  /** Revokes `token`. Also resolves if it was revoked before. */
  signOut(token: string): Promise<void>;
}

export interface AccountApi {
  getAccount(): Promise<Account>;
  requestEmailCode(email: string): Promise<CodeDelivery>;
  /** Sets the account's address to `request.email` and marks it verified. */
  verifyEmail(request: EmailCode): Promise<Account>;
  deleteAccount(): Promise<void>;
}

export interface AnalysePhotoRequest {
  mealId: string;
  photo: LocalFile;
  note?: string;
  mealType?: MealType;
}

export interface MealApi {
  analysePhoto(request: AnalysePhotoRequest, signal?: AbortSignal): Promise<AnalyseResponse>;
  analysePoint(request: AnalysePointRequest, signal?: AbortSignal): Promise<AnalysePointResponse>;
  parseText(text: string, signal?: AbortSignal): Promise<ParseTextResponse>;
  parseVoice(audio: LocalFile, signal?: AbortSignal): Promise<ParseVoiceResponse>;
  /** Returns the cached copy of a meal photo, downloading it first if needed. */
  loadPhoto(photoKey: string): Promise<LocalFile>;
}

export interface CoachApi {
  askCoach(request: CoachRequest, signal?: AbortSignal): Promise<CoachResponse>;
  getCoachQuota(): Promise<CoachQuota>;
}

export interface DiaryApi {
  syncRows(request: SyncRequest): Promise<SyncResponse>;
  /** Returns the export as JSON text. */
  exportDiary(): Promise<string>;
}

export interface Authorisation {
  token: string;
  /** Called when the server refuses `token`. */
  onUnauthorised(): void;
}

/** Every call to the backend. A failed request rejects with an `ApiError`. */
export interface Api extends AuthApi, AccountApi, MealApi, CoachApi, DiaryApi {
  /** Cancels the previous session's requests, except those whose caller passed a `signal`. */
  setAuthorisation(authorisation: Authorisation | undefined): void;
}
