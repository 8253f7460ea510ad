import { describe, expect, test } from 'vitest';
import { createLogger } from '../../../server/src/logger';
import { buildItem, buildMealRow, syncRows } from '../support/rows';
import { setUpServer } from '../support/setUpServer';

const logLines: string[] = [];
const server = await setUpServer({
  logger: createLogger('debug', { write: line => logLines.push(line) }),
  environment: { METRICS_PORT: '0' },
});
const user = await server.signUp();

function getLogEntries() {
  return logLines.map(line => JSON.parse(line));
}

describe('the log', () => {
  test('has a JSON line with the route, status and duration of a request', async () => {
    await user.get('/days/2026-03-10');
    await expect.poll(getLogEntries).toContainEqual(
      expect.objectContaining({
        route: '/days/:date',
        status: 200,
        durationMs: expect.any(Number),
      }),
    );
  });

  test('holds no token, password, address or food', async () => {
    await server.requestSignInCode(user.email);
    await syncRows(user, [buildMealRow({ items: [buildItem({ name: 'Jalebi' })] })]);
    await user.get(`/unknown?token=${user.token}`);
    for (const secret of [user.token, user.password, user.email, 'Jalebi']) {
      expect(logLines.join('')).not.toContain(secret);
    }
  });

  test('reports a failed query without the row that it was writing', async () => {
    await server.queryRows(
      "alter table diary_rows add constraint injected check (date <> '2001-01-01')",
    );
    const row = buildMealRow({ date: '2001-01-01', items: [buildItem({ name: 'Rasmalai' })] });
    const { body } = await user.post('/sync', { rows: [row] });
    expect(body.code).toBe('internal_error');
    expect(logLines.join('')).toContain('injected');
    expect(logLines.join('')).not.toContain('Rasmalai');
  });
});

describe('metrics', () => {
  test('count requests by route on their own port', async () => {
    await user.get('/account');
    const { metricsUrl } = getLogEntries().find(entry => entry.metricsUrl);
    expect(await (await fetch(metricsUrl)).text()).toContain(
      'katori_http_request_duration_seconds_count{method="GET",route="/account",status="200"} 1',
    );
  });

  test("are not served on the API's port", async () => {
    expect((await user.get('/metrics')).status).toBe(404);
  });
});
