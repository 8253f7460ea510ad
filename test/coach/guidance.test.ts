import { coachResponseSchema } from '@katori/core/schemas/coach.schemas';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatGuidance } from '../../server/src/coach/guidance/answerGuidance';
import { GUIDANCE_ENTRIES } from '../../server/src/coach/guidance/guidanceEntries';
import { FULL_CONTEXT, MINIMAL_CONTEXT } from '../../tools/evaluation/coach/evaluationDiary';
import { askCoach, askWithFullDiary, getReply } from './askCoach';

test('there are at least 150 entries, with distinct ids', () => {
  expect(GUIDANCE_ENTRIES.length).toBeGreaterThanOrEqual(150);
  expect(new Set(GUIDANCE_ENTRIES.map(({ id }) => id)).size).toBe(GUIDANCE_ENTRIES.length);
});

test('every placeholder is filled from the required fields alone', () => {
  const texts = GUIDANCE_ENTRIES.map(entry => formatGuidance(entry, MINIMAL_CONTEXT));
  expect(texts.filter(text => /[{}]|NaN|undefined/.test(text))).toEqual([]);
});

test('no entry opens with a bare yes or no, which would contradict the opposite question', () => {
  expect(GUIDANCE_ENTRIES.filter(({ answer }) => /^(yes|no)[.,]/i.test(answer))).toEqual([]);
});

test('each question that is offered to users leads to its own entry', () => {
  const misroutedQuestions = GUIDANCE_ENTRIES.filter(
    entry => !askCoach(entry.questions[0]).includes(formatGuidance(entry, MINIMAL_CONTEXT)),
  ).map(entry => entry.questions[0]);
  expect(misroutedQuestions).toEqual([]);
});

test('guidance is scaled to the weight of the user', () => {
  expect(askWithFullDiary('How do I build muscle?')).toContain('112–160 g at your weight');
});

test('guidance quotes the recent average', () => {
  expect(askCoach('I am constipated')).toContain('averaged 26 g fiber');
});

test('weight-loss guidance warns when the targets are set for another goal', () => {
  const goal = { ...MINIMAL_CONTEXT.goal, goal: 'gain' as const };
  expect(askCoach('tips to lose weight', { goal })).toContain('not set to lose weight');
});

test('an off-topic question gets no figures', () => {
  expect(askCoach('Who won the match yesterday?')).toMatch(/^I can help only with food\D*$/);
});

test('any text gets a valid reply that ends with "not medical advice"', () => {
  const word = fc.constantFrom(
    ...'how much protein water today kal roti paneer no vs plan dinner lose 0 5 9999999 kg g calories in days for burn bmi and सिर्फ 🍕'.split(
      ' ',
    ),
  );
  const text = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1 }),
    fc.array(word, { minLength: 1, maxLength: 9 }).map(words => words.join(' ')),
  );
  fc.assert(
    fc.property(
      text,
      text,
      fc.constantFrom(FULL_CONTEXT, { last7Days: [] }),
      (question, previous, context) => {
        const reply = getReply(question, { ...context, previousQuestions: [previous] });
        expect(coachResponseSchema.parse({ ...reply, remaining: 0 }).text).toMatch(
          /not medical advice$/,
        );
        expect(reply.text).not.toMatch(/NaN|Infinity|undefined/);
      },
    ),
    { numRuns: 400 },
  );
});
