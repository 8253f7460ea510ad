import { expect, test } from 'vitest';
import {
  createApiClient,
  createEmailAddress,
  createForm,
  listRoutes,
  type ApiResponse,
  type TestUser,
} from '../../support/apiClient';
import { readFixture } from '../speech/audioFiles';
import {
  COACH_REQUEST,
  createPopulatedAccount,
  createScanForm,
  PRIVATE_FOOD,
} from '../support/populatedAccount';
import { buildDeletion, buildMealRow, DATE, syncRows } from '../support/rows';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer({ models: ['photo', 'speech'] });
const routes = await listRoutes(server.url);
const owner = await createPopulatedAccount(server);
const password = 'the second password';

/** Requests a code for a new address and presents it as a code for the owner's address. */
async function requestMismatchedCode(user: TestUser, path: string) {
  const email = createEmailAddress();
  await user.post(path, { email });
  return { email: owner.email, code: server.getLatestCode(email), password };
}

type RouteCase = [expectedStatus: number, sendRequest: (user: TestUser) => Promise<ApiResponse>];

/** For each route, a request from a second account with whatever of the owner's ids it accepts. */
const ROUTE_CASES: Record<string, RouteCase> = {
  'GET /openapi.json': [200, user => user.get('/openapi.json')],
  'GET /health': [200, user => user.get('/health')],
  'GET /reachability': [204, user => user.get('/reachability')],
  'GET /auth/methods': [200, user => user.get('/auth/methods')],
  'POST /auth/sign-up': [409, user => user.post('/auth/sign-up', { email: owner.email, password })],
  'POST /auth/sign-in': [401, user => user.post('/auth/sign-in', { email: owner.email, password })],
  'POST /auth/code': [200, user => user.post('/auth/code', { email: owner.email })],
  'POST /auth/code/sign-in': [
    400,
    async user => user.post('/auth/code/sign-in', await requestMismatchedCode(user, '/auth/code')),
  ],
  'POST /auth/password-reset': [
    400,
    async user =>
      user.post('/auth/password-reset', await requestMismatchedCode(user, '/auth/code')),
  ],
  'POST /auth/sign-out': [204, user => user.post('/auth/sign-out')],
  'GET /account': [200, user => user.get(`/account?accountId=${owner.accountId}`)],
  'DELETE /account': [204, user => user.delete(`/account?accountId=${owner.accountId}`)],
  'POST /account/email/code': [
    200,
    user => user.post('/account/email/code', { email: owner.email }),
  ],
  'POST /account/email/verify': [
    400,
    async user =>
      user.post('/account/email/verify', await requestMismatchedCode(user, '/account/email/code')),
  ],
  'POST /sync': [
    200,
    user =>
      user.post('/sync', {
        accountId: owner.accountId,
        rows: owner.rows.map(row => buildDeletion(row)),
      }),
  ],
  'GET /days/{date}': [200, user => user.get(`/days/${DATE}`)],
  'GET /days': [200, user => user.get(`/days?from=${DATE}&to=${DATE}`)],
  'GET /export': [200, user => user.get('/export')],
  'GET /photos/{photoKey}': [404, user => user.get(`/photos/${owner.mealId}`)],
  'POST /meals/analyse': [
    200,
    async user => user.post('/meals/analyse', await createScanForm(owner.mealId, 'green')),
  ],
  'POST /meals/analyse-point': [
    404,
    user => user.post('/meals/analyse-point', { photoKey: owner.mealId, x: 0.5, y: 0.5 }),
  ],
  'POST /meals/parse-text': [200, user => user.post('/meals/parse-text', { text: 'zubrikka' })],
  'POST /meals/parse-voice': [
    200,
    user => user.post('/meals/parse-voice', createForm({ audio: readFixture('meal.webm') })),
  ],
  'POST /coach': [200, user => user.post('/coach', COACH_REQUEST)],
  'GET /coach/quota': [200, user => user.get('/coach/quota')],
};

async function readOwnerState() {
  const state: Record<string, unknown> = {
    photo: (await owner.get(`/photos/${owner.mealId}`)).body,
  };
  for (const table of await server.findTablesContaining(owner.accountId)) {
    const query = `select t::text from ${table} as t where strpos(t::text, $1) > 0 order by 1`;
    state[table] = await server.queryRows(query, [owner.accountId]);
  }
  return state;
}

test('every route in the OpenAPI document has a case', () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routes.map(route => route.name).sort());
});

test.each(['GET /days/{date}', 'GET /days', 'GET /export', 'POST /meals/parse-text'])(
  '%s shows the private food to its owner',
  async name => {
    const [, sendRequest] = ROUTE_CASES[name]!;
    expect(JSON.stringify((await sendRequest(owner)).body)).toContain(PRIVATE_FOOD.kcal);
  },
);

test.each(Object.entries(ROUTE_CASES))(
  "%s neither reads nor changes another account's data",
  async (_name, [expectedStatus, sendRequest]) => {
    const expectedState = await readOwnerState();
    const user = await server.signUp();
    await syncRows(user, [
      buildMealRow({ date: '2020-01-01', photoKey: owner.mealId }, owner.mealId),
    ]);

    const { status, body } = await sendRequest(user);

    expect(status).toBe(expectedStatus);
    for (const secret of [owner.accountId, owner.email, PRIVATE_FOOD.name, PRIVATE_FOOD.kcal]) {
      expect(JSON.stringify(body)).not.toContain(secret);
    }
    expect(await readOwnerState()).toEqual(expectedState);
  },
);

test.each(routes.filter(route => !route.isPublic))(
  '$name needs a valid token',
  async ({ method, path }) => {
    for (const token of [undefined, 'unknown-token']) {
      const response = await createApiClient(server.url, token).sendRequest(method, path);
      expect(response).toMatchObject({ status: 401, body: { code: 'invalid_session' } });
    }
  },
);

test('only sign-in and status routes are public', () => {
  const publicPaths = routes.filter(route => route.isPublic).map(route => route.path);
  expect(publicPaths.filter(path => !path.startsWith('/auth/')).sort()).toEqual([
    '/health',
    '/openapi.json',
    '/reachability',
  ]);
});
