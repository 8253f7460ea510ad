import { randomUUID } from 'node:crypto';
import type { Account } from '@katori/core/schemas/account.schemas';

export const TEST_PASSWORD = 'correct horse battery';

/** Calls the API at `baseUrl`. A `FormData` body is sent as multipart, any other body as JSON. */
export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown, extraHeaders = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
export type ApiResponse = Awaited<ReturnType<ApiClient['get']>>;

/** Builds a multipart body. Byte arrays become files. */
export function createForm(fields: Record<string, string | Uint8Array>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, typeof value === 'string' ? value : new Blob([value]));
  }
  return form;
}

/** Lists the operations in the server's OpenAPI document. A `name` is like `GET /days/{date}`. */
export async function listRoutes(baseUrl: string) {
  const { body } = await createApiClient(baseUrl).get('/openapi.json');
  const paths: Record<string, Record<string, { security: unknown[] }>> = body.paths;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([lowerCaseMethod, { security }]) => {
      const method = lowerCaseMethod.toUpperCase();
      return { name: `${method} ${path}`, method, path, isPublic: security.length === 0 };
    }),
  );
}

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Creates an account and returns a client that is signed in to it. */
export async function signUpAccount(baseUrl: string, email = createEmailAddress()) {
  const credentials = { email, password: TEST_PASSWORD };
  const { status, body } = await createApiClient(baseUrl).post('/auth/sign-up', credentials);
  if (status !== 200) {
    throw new Error(`Sign-up failed with status ${status}: ${body.message}`);
  }
  const { token, account } = body as { token: string; account: Account };
  return { ...createApiClient(baseUrl, token), ...credentials, token, accountId: account.id };
}

export type TestUser = Awaited<ReturnType<typeof signUpAccount>>;
