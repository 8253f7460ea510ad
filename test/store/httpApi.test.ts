import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { HttpClient } from '../../app/src/config/HttpClient';
import { getErrorMessage } from '../../app/src/services/ApiError';
import { createHttpApi } from '../../app/src/services/createHttpApi';
import type { FileAccess } from '../../app/src/services/meal.service';

const fileAccess = {
  files: {
    appendToFormData: async (formData, fieldName, file) =>
      formData.append(fieldName, new Blob([file.uri], { type: file.mimeType })),
  },
} as FileAccess;

async function startStubServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const api = createHttpApi(url, fileAccess);
  const onUnauthorised = vi.fn();
  api.setAuthorisation({ token: 'secret', onUnauthorised });
  return { api, url, onUnauthorised };
}

function createResponder(status: number, body: object | string): RequestListener {
  return (_request, response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

const refuseSession = createResponder(401, { code: 'invalid_session', message: 'Sign in again.' });

it.each([
  [400, 'invalid_code', 'rejected'],
  [401, 'invalid_credentials', 'rejected'],
  [401, 'invalid_session', 'unauthorised'],
  [429, 'coach_limit_reached', 'limit'],
  [503, 'unavailable', 'server'],
])('maps status %i with code %s to kind %s', async (status, code, kind) => {
  const { api, onUnauthorised } = await startStubServer(
    createResponder(status, { code, message: 'From the server.' }),
  );

  const error = await api.getAccount().catch(reason => reason);

  expect(error).toMatchObject({ kind, code });
  expect(getErrorMessage(error)).toBe('From the server.');
  expect(onUnauthorised).toHaveBeenCalledTimes(kind === 'unauthorised' ? 1 : 0);
});

it.each([200, 502])("treats a proxy's HTML page with status %i as a server error", async status => {
  const { api } = await startStubServer(createResponder(status, '<html>Proxy</html>'));

  await expect(api.getAccount()).rejects.toMatchObject({
    kind: 'server',
    serverMessage: undefined,
  });
});

it('reports a dropped connection as offline', async () => {
  const { api } = await startStubServer(request => request.socket.destroy());

  await expect(api.getAccount()).rejects.toMatchObject({ kind: 'offline' });
});

it('reports a missing response as a timeout', async () => {
  const { url } = await startStubServer(() => {});

  const request = new HttpClient(url).sendRequest(z.unknown(), { url: '/', timeout: 20 });

  await expect(request).rejects.toMatchObject({ kind: 'timeout' });
});

it('reports an aborted request as cancelled', async () => {
  const abortController = new AbortController();
  const { api } = await startStubServer(() => abortController.abort());

  const request = api.parseText('2 roti', abortController.signal);

  await expect(request).rejects.toMatchObject({ kind: 'cancelled' });
});

it("cancels a session's requests when the session ends", async () => {
  const { api } = await startStubServer(() => api.setAuthorisation(undefined));

  await expect(api.exportDiary()).rejects.toMatchObject({ kind: 'cancelled' });
});

it('receives the confirmation of a deletion although the session ended first', async () => {
  const { api } = await startStubServer((_request, response) => {
    api.setAuthorisation(undefined);
    response.writeHead(204).end();
  });

  await expect(api.deleteAccount()).resolves.toBeUndefined();
});

it('does not end a new session for a 401 to the previous one', async () => {
  const { api } = await startStubServer(refuseSession);
  const onNewSessionUnauthorised = vi.fn();

  const request = api.deleteAccount();
  api.setAuthorisation({ token: 'new secret', onUnauthorised: onNewSessionUnauthorised });

  await expect(request).rejects.toMatchObject({ kind: 'unauthorised' });
  expect(onNewSessionUnauthorised).not.toHaveBeenCalled();
});

it("signs out with the given token, not the current session's", async () => {
  let authorization: string | undefined;
  const { api } = await startStubServer((request, response) => {
    authorization = request.headers.authorization;
    response.writeHead(204).end();
  });

  await api.signOut('previous');

  expect(authorization).toBe('Bearer previous');
});

it('keeps the current session when a signed-out token gets a 401', async () => {
  const { api, onUnauthorised } = await startStubServer(refuseSession);

  await api.signOut('previous');

  expect(onUnauthorised).not.toHaveBeenCalled();
});

it('uploads a photo as multipart with the bearer token, and omits an empty note', async () => {
  const received = { authorization: '', fieldNames: [] as string[] };
  const { api } = await startStubServer(async (request, response) => {
    const headers = { 'content-type': request.headers['content-type']! };
    const formData = await new Response(await text(request), { headers }).formData();
    received.authorization = request.headers.authorization!;
    received.fieldNames = [...formData.keys()];
    response.writeHead(503).end();
  });
  const photo = { uri: 'file:///photo.jpg', mimeType: 'image/jpeg' };

  await api.analysePhoto({ mealId: 'id', note: '', mealType: 'lunch', photo }).catch(() => {});

  expect(received).toEqual({
    authorization: 'Bearer secret',
    fieldNames: ['mealId', 'mealType', 'photo'],
  });
});
