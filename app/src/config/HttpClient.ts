import axios, { AxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { ApiError, type ApiErrorKind } from '../services/ApiError';
import type { Authorisation } from '../types/api.types';

const REQUEST_TIMEOUT_MS = 30_000;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

function getErrorKind(status: number, code: string | undefined): ApiErrorKind {
  // A wrong password or a proxy's login page also gives a 401, and must not end the session.
  if (status === 401 && code === 'invalid_session') {
    return 'unauthorised';
  }
  if (status === 429) {
    return 'limit';
  }
  return status >= 500 ? 'server' : 'rejected';
}

function convertAxiosError(error: AxiosError): ApiError {
  if (error.response) {
    const { status, data } = error.response;
    const body = errorBodySchema.safeParse(data).data;
    return new ApiError(getErrorKind(status, body?.code), { status, ...body });
  }
  if (error.code === AxiosError.ERR_CANCELED) {
    return new ApiError('cancelled');
  }
  return new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
}

/** The axios instance. Adds the bearer token, validates responses and throws `ApiError`. */
export class HttpClient {
  authorisation: Authorisation | undefined;
  private abortController = new AbortController();
  private readonly instance: AxiosInstance;

  constructor(baseUrl: string) {
    this.instance = axios.create({
      baseURL: baseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
    });
  }

  setAuthorisation(authorisation: Authorisation | undefined): void {
    // A late response would otherwise be shown to, or saved for, the next account.
    this.abortController.abort();
    this.abortController = new AbortController();
    this.authorisation = authorisation;
  }

  getUrl(path: string): string {
    return this.instance.getUri({ url: path });
  }

  async sendRequest<Body>(schema: z.ZodType<Body>, config: AxiosRequestConfig): Promise<Body> {
    // Read once, so that a late 401 is reported to the session that sent the request.
    const { authorisation } = this;
    const headers = {
      Authorization: authorisation && `Bearer ${authorisation.token}`,
      ...config.headers,
    };
    const signal = config.signal ?? this.abortController.signal;
    const request = this.instance.request({ ...config, headers, signal });
    const response = await request.catch((error: unknown) => {
      if (!axios.isAxiosError(error)) {
        throw error;
      }
      const apiError = convertAxiosError(error);
      if (apiError.kind === 'unauthorised') {
        authorisation?.onUnauthorised();
      }
      throw apiError;
    });
    const result = schema.safeParse(response.data);
    if (!result.success) {
      throw new ApiError('server', { status: response.status, code: 'invalid_response' });
    }
    return result.data;
  }

  /** Sends a `FormData` as multipart and any other `data` as JSON. */
  postData<Body>(
    schema: z.ZodType<Body>,
    url: string,
    data: object,
    signal?: AbortSignal,
  ): Promise<Body> {
    return this.sendRequest(schema, { method: 'POST', url, data, signal });
  }
}
