import { expect, test } from 'vitest';
import { setUpServer } from './support/setUpServer';

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'multipart/form-data; boundary=x';
const FILE_PART_HEADER =
  '--x\r\nContent-Disposition: form-data; name="audio"; filename="a"\r\n\r\n';

const server = await setUpServer();
const user = await server.signUp();

function postText(path: string, contentType: string, body: string) {
  const headers = { authorization: `Bearer ${user.token}`, 'content-type': contentType };
  return fetch(server.url + path, { method: 'POST', headers, body });
}

test.each([
  ['truncated JSON', 400, '/sync', JSON_TYPE, '{"rows": ['],
  ['an empty body', 400, '/sync', JSON_TYPE, ''],
  ['a __proto__ key', 400, '/sync', JSON_TYPE, '{"__proto__": {"cursor": 1}}'],
  ['deeply nested JSON', 413, '/sync', JSON_TYPE, '['.repeat(400_000) + ']'.repeat(400_000)],
  ['an unknown content type', 415, '/sync', 'application/xml', '<rows/>'],
  ['JSON in place of a form', 415, '/meals/parse-voice', JSON_TYPE, '{}'],
  ['a form without a boundary', 400, '/meals/parse-voice', 'multipart/form-data', 'audio'],
  ['a form without a file', 400, '/meals/parse-voice', FORM_TYPE, '--x--\r\n'],
  ['a truncated form', 400, '/meals/parse-voice', FORM_TYPE, `${FILE_PART_HEADER}audio`],
  ['an invalid URL', 400, '/days/%E0%A4', JSON_TYPE, '{}'],
  ['an unknown route', 404, '/meals', JSON_TYPE, '{}'],
])(
  '%s gets status %i with a code and a message',
  async (_name, expectedStatus, path, type, body) => {
    const response = await postText(path, type, body);
    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toEqual({
      code: expect.any(String),
      message: expect.any(String),
    });
  },
);

test('brackets inside a string do not count towards the limit on values', async () => {
  expect((await user.post('/sync', { rows: ['"['.repeat(700_000)] })).status).toBe(200);
});

test('a route without a body accepts a JSON content type', async () => {
  const { sendRequest } = await server.signUp();
  const response = await sendRequest('DELETE', '/account', undefined, {
    'content-type': JSON_TYPE,
  });
  expect(response.status).toBe(204);
});
