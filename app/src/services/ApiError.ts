export type ApiErrorKind =
  'offline' | 'timeout' | 'cancelled' | 'unauthorised' | 'limit' | 'rejected' | 'server';

interface ErrorResponse {
  status: number;
  code?: string;
  message?: string;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  /** The `code` of the server's error body. */
  readonly code: string | undefined;
  /** The `message` of the server's error body, which is worded for users. */
  readonly serverMessage: string | undefined;

  constructor(kind: ApiErrorKind, response?: ErrorResponse) {
    super(`API request failed: kind=${kind} status=${response?.status} code=${response?.code}`);
    this.kind = kind;
    this.code = response?.code;
    this.serverMessage = response?.message;
  }
}

const DEFAULT_MESSAGES: Record<ApiErrorKind, string> = {
  offline: "Couldn't reach Katori. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  cancelled: 'That was cancelled.',
  unauthorised: 'Your session has ended. Sign in again.',
  limit: 'Too many tries. Wait a minute and try again.',
  rejected: "Katori couldn't accept that. Check it and try again.",
  server: 'Katori is having trouble right now. Try again in a moment.',
};

/** Words any error for users. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    return error.serverMessage ?? DEFAULT_MESSAGES[error.kind];
  }
  return 'Something went wrong. Try again.';
}
