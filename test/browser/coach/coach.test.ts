import path from 'node:path';
import { test } from 'vitest';
import { createMealRow, createOnboardingRows } from '../../../dev/sample/rows';
import { MINIMAL_CONTEXT } from '../../../tools/evaluation/coach/evaluationDiary';
import { TODAY } from '../support/clock';
import { expect } from '../support/expect';
import { setUpBrowserTests } from '../support/setUpBrowserTests';

const { openSignedIn } = setUpBrowserTests({
  server: { models: ['speech'] },
  // Flite's slt voice saying "How much water did I drink today?"
  microphonePath: path.join(import.meta.dirname, 'spokenQuestion.wav'),
});

async function openCoach(options = {}) {
  const session = await openSignedIn(options);
  await session.phone.getTab('Coach').click();
  const field = session.page.getByRole('textbox', { name: 'Your question' });
  return {
    ...session,
    field,
    replies: session.page.getByTestId('coach-reply'),
    async askQuestion(question) {
      await field.fill(question);
      await session.phone.getButton('Send').click();
    },
  };
}

function useUpQuestions(user) {
  const request = { ...MINIMAL_CONTEXT, question: 'Hello' };
  return Promise.all(Array.from({ length: 30 }, () => user.post('/coach', request)));
}

test('acceptance check 11: with 60 g of protein logged, the answer states 60 g', async () => {
  const mealRow = createMealRow(TODAY, 'lunch', { paneer: 1 });
  mealRow.data.items[0].proteinG = 60;
  const { askQuestion, replies } = await openCoach({
    rows: [...createOnboardingRows(TODAY), mealRow],
  });
  await askQuestion('How much protein today?');
  await expect(replies).toHaveText([/^You have had 60 g protein today.*not medical advice$/]);
});

test('a starter chip asks its question and lowers the remaining count', async () => {
  const { phone, replies } = await openCoach();
  await expect(phone.getText('30 left today')).toBeVisible();
  await phone.getButton('Roti or rice?').click();
  await expect(replies).toContainText([/roti.*rice/]);
  await expect(phone.getText('29 left today')).toBeVisible();
});

test('a follow-up uses the previous question', async () => {
  const { askQuestion, replies } = await openCoach();
  await askQuestion('Protein in paneer');
  await askQuestion('and tofu?');
  await expect(replies.last()).toContainText(/tofu .* has about \d+ g protein/);
});

test('the conversation is still there after a restart', async () => {
  const { askQuestion, page, phone, replies } = await openCoach();
  await askQuestion('Is ghee healthy?');
  await expect(replies).toContainText(['teaspoons']);
  await page.reload();
  await phone.getTab('Coach').click();
  await expect(replies).toContainText(['teaspoons']);
});

test('messages are included in the export', async () => {
  const { askQuestion, user } = await openCoach();
  await askQuestion('Is ghee healthy?');
  await expect
    .poll(async () => (await user.get('/export')).body.coachMessages.map(({ role }) => role).sort())
    .toEqual(['assistant', 'user']);
});

test('"Log this" opens Review with the suggested foods', async () => {
  const { askQuestion, phone, user } = await openCoach();
  await askQuestion('Suggest a dinner with rajma');
  await phone
    .getButton(/^Log this: .*rajma/)
    .first()
    .click();
  await phone.getButton(/^Save/).click();
  await expect
    .poll(async () => (await user.get('/export')).body.meals)
    .toMatchObject([
      {
        type: 'dinner',
        items: expect.arrayContaining([
          expect.objectContaining({ name: expect.stringMatching(/rajma/i) }),
        ]),
      },
    ]);
});

test('a failed question is answered once after Retry', async () => {
  const { askQuestion, page, phone, replies } = await openCoach();
  await page.route('**/coach', route => route.fulfill({ status: 503 }), { times: 1 });
  await askQuestion('Calories left?');
  await phone.getButton('Retry').click();
  await expect(replies).toContainText(['2211 kcal left']);
  await expect(phone.getText('Calories left?')).toHaveCount(1);
});

test('offline, the input is disabled with a notice and keeps its text', async () => {
  const { field, phone } = await openCoach();
  await field.fill('Is poha healthy?');
  await phone.setOffline(true);
  await expect(phone.getText('The coach needs a connection')).toBeVisible();
  await expect(field).not.toBeEditable();
  await expect(phone.getButton('Send')).toBeDisabled();
  await expect(field).toHaveValue('Is poha healthy?');
});

test('past the daily limit a question gets the limit message', async () => {
  const { askQuestion, phone, replies, user } = await openCoach();
  await useUpQuestions(user);
  await askQuestion('Calories left?');
  await expect(phone.getText("You have used today's 30 questions")).toBeVisible();
  await expect(replies).toHaveCount(0);
});

test('past the daily limit a crisis gets a button that calls the helpline', async () => {
  const { askQuestion, phone, user } = await openCoach();
  await useUpQuestions(user);
  await askQuestion('Calories left?');
  await askQuestion('I want to end my life');
  await expect(phone.getButton('Call 14416')).toBeVisible();
});

test('an overlong question is refused beside the field', async () => {
  const { field, phone } = await openCoach();
  await field.fill('roti '.repeat(250));
  await expect(phone.getText('Shorten it to 1000 characters')).toBeVisible();
  await expect(phone.getButton('Send')).toBeDisabled();
});

test('a spoken question is transcribed into the field and answered', async () => {
  const { field, page, phone, replies } = await openCoach();
  await phone.getButton('Speak your question').click();
  await expect(page.getByRole('timer')).toHaveText(/5[0-6] s left/);
  await phone.getButton('Finish recording').click();
  await expect(field).toHaveValue(/water/);
  await phone.getButton('Send').click();
  await expect(replies).toContainText(['0 ml water today']);
});

test('a long reply is shown from its first line', async () => {
  const { askQuestion, phone } = await openCoach();
  await phone.setScreenSize('small');
  await askQuestion('How was my week?');
  await askQuestion('Plan my meals for a day');
  await expect(phone.getText("Here is a day's plan")).toBeInViewport({ ratio: 1 });
});
