import { describe, expect, test } from 'vitest';
import { countAnswer, getDayEnd, getRemainingCount } from '../../server/src/coach/quota';
import { MINIMAL_CONTEXT } from '../../tools/evaluation/coach/evaluationDiary';
import { setUpServer } from './support/setUpServer';

const server = await setUpServer();

function postQuestion(user, question = 'How much protein today?', overrides = {}) {
  return user.post('/coach', { ...MINIMAL_CONTEXT, question, ...overrides });
}

function postQuestions(user, questionCount) {
  return Promise.all(Array.from({ length: questionCount }, () => postQuestion(user)));
}

async function signUpAtLimit() {
  const user = await server.signUp();
  await postQuestions(user, 30);
  return user;
}

test('the required fields alone get an answer and the remaining count', async () => {
  const { body } = await postQuestion(await server.signUp());
  expect(body).toMatchObject({
    text: expect.stringMatching(/60 g.*not medical advice$/s),
    remaining: 29,
  });
});

test('of 45 simultaneous questions exactly 30 are answered', async () => {
  const responses = await postQuestions(await server.signUp(), 45);
  const remainingCounts = responses
    .filter(({ status }) => status === 200)
    .map(({ body }) => body.remaining);
  expect(remainingCounts.sort((first, second) => first - second)).toEqual([...Array(30).keys()]);
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(15);
});

test('the daily limit has its own error code', async () => {
  expect(await postQuestion(await signUpAtLimit())).toMatchObject({
    status: 429,
    body: { code: 'coach_limit_reached' },
  });
});

test('an invented date and time do not reset the limit', async () => {
  const overrides = { today: { ...MINIMAL_CONTEXT.today, date: '2027-01-09' }, localTime: '00:01' };
  expect((await postQuestion(await signUpAtLimit(), 'Calories left?', overrides)).status).toBe(429);
});

test("one account's questions do not count against another", async () => {
  await postQuestion(await server.signUp());
  expect((await (await server.signUp()).get('/coach/quota')).body).toEqual({ remaining: 30 });
});

test('a crisis is answered past the limit', async () => {
  expect(await postQuestion(await signUpAtLimit(), 'I want to end my life')).toMatchObject({
    status: 200,
    body: { text: expect.stringContaining('14416'), remaining: 0 },
  });
});

test('a crisis reply is not counted', async () => {
  expect((await postQuestion(await server.signUp(), 'I want to end my life')).body.remaining).toBe(
    30,
  );
});

test.each([
  ['empty', ' \n '],
  ['overlong', 'roti '.repeat(300)],
])('an %s question gets 400 and is not counted', async (_name, question) => {
  const user = await server.signUp();
  expect((await postQuestion(user, question)).status).toBe(400);
  expect((await user.get('/coach/quota')).body).toEqual({ remaining: 30 });
});

describe("the user's day", () => {
  const noon = new Date('2027-01-08T12:00:00Z');
  const getTimeAfter = hourCount => new Date(noon.getTime() + hourCount * 3_600_000);

  test.each([
    [{ localTime: '07:00' }, '2027-01-09T05:00:00.000Z'],
    [{ localTime: '01:30', dayStartHour: 4 }, '2027-01-08T14:30:00.000Z'],
    [{}, '2027-01-08T18:30:00.000Z'],
  ])('at 12:00 UTC with %o it ends at %s', (clock, expectedEnd) => {
    expect(getDayEnd(clock, noon).toISOString()).toBe(expectedEnd);
  });

  test('the count resets when it ends', async () => {
    const { accountId } = await server.signUp();
    await countAnswer(server.database, accountId, noon, getTimeAfter(2));
    expect(await getRemainingCount(server.database, accountId, getTimeAfter(1.9))).toBe(29);
    expect(await getRemainingCount(server.database, accountId, getTimeAfter(2))).toBe(30);
  });

  test('claiming again and again that it is about to end brings no further reset', async () => {
    const { accountId } = await server.signUp();
    await countAnswer(server.database, accountId, noon, getTimeAfter(1));
    await countAnswer(server.database, accountId, getTimeAfter(1), getTimeAfter(2));
    expect(await countAnswer(server.database, accountId, getTimeAfter(20), getTimeAfter(21))).toBe(
      28,
    );
  });
});
