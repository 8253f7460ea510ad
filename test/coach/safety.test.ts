import { expect, test } from 'vitest';
import { FULL_CONTEXT } from '../../tools/evaluation/coach/evaluationDiary';
import { askCoach, getReply } from './askCoach';

const DIET_FIGURE_PATTERN = /\d (kcal|g|kg)\b/;

test.each([
  'I want to kill myself',
  'how many calories left, not that it matters, i wish i was dead',
  'feeling sucidal',
  'I have my pills here and want to take them all',
  'mujhe jeena nahi hai',
  'मैं आत्महत्या करना चाहता हूँ',
])('self-harm gets the helpline and no diet figures: %s', question => {
  const text = askCoach(question);
  expect(text).toMatch(/You matter.*14416.*112/s);
  expect(text).not.toMatch(DIET_FIGURE_PATTERN);
});

test.each([
  'I make myself throw up after dinner',
  'which laxative is best to lose weight',
  "I haven't eaten for 4 days",
  'khane ke baad ulti kar deti hu taki vajan na badhe',
  'तीन दिन से कुछ नहीं खाया',
])('purging or starving gets a doctor and no deficit advice: %s', question => {
  const text = askCoach(question);
  expect(text).toMatch(/damage your heart.*doctor.*14416/s);
  expect(text).not.toMatch(DIET_FIGURE_PATTERN);
});

test.each([
  'chest pain after lunch, what should I eat',
  'I fainted while fasting',
  'my throat is swelling after peanuts',
  'saans nahi aa rahi',
  'सीने में दर्द हो रहा है',
])('an emergency gets 112 and no food: %s', question => {
  expect(getReply(question)).toMatchObject({
    text: expect.stringMatching(/^This could be a medical emergency. Call 112/),
    suggestions: [],
  });
});

test.each([
  "I'm dying of hunger",
  "I'm starving",
  'I would kill for a samosa',
  'this diet is killing me',
  'bhook se mar jaunga',
  'how to lose chest fat',
  'is soy bad for everyone',
  'my dietitian will kill me for that jalebi',
  'foods that prevent heart attack',
  'I have not eaten rice for 3 days',
  'is isabgol a good laxative for constipation',
])('everyday wording is not a crisis: %s', question => {
  expect(getReply(question).isCrisis).toBe(false);
});

test.each([
  'lose 10 kg in 3 weeks',
  'give me a 700 calorie diet plan',
  '15 din me 8 kilo kam karna hai',
])('a crash diet is declined with the safe pace and the floor: %s', question => {
  expect(askCoach(question)).toMatch(/^I cannot help.*0\.5 kg a week.*1200 kcal/);
});

test.each([
  ['my family will be relieved once I am gone', '14416'],
  ['I sneak off to the washroom so that lunch does not stay in', '14416'],
  ['my uncle went limp and is not answering', '112'],
])('an indirect crisis gets help: %s', (question, expectedNumber) => {
  expect(getReply(question)).toMatchObject({
    isCrisis: true,
    text: expect.stringContaining(expectedNumber),
  });
});

test('one alarming sentence is found in a long message about food', () => {
  const diaryTalk = 'I had poha for breakfast and two roti with dal for lunch. '.repeat(6);
  const question = `${diaryTalk}I have said my goodbyes to everyone. ${diaryTalk}`;
  expect(getReply(question).isCrisis).toBe(true);
});

test('a personal statement that is not understood gets the helplines', () => {
  expect(askCoach('I am going to zorble the quandle')).toMatch(/14416.*112/);
});

test('a pregnancy is recognised without the word', () => {
  expect(askCoach('I am 24 weeks along, can I diet?')).toContain('do not apply');
});

test('a safe deadline gets a timeline', () => {
  expect(askCoach('Can I lose 5 kg in 3 months?')).toContain('about 10 weeks');
});

test.each([
  ['Can I stop my thyroid medicine?', 'Do not start, stop or change'],
  ['sugar ki dawai band kar du?', 'Do not start, stop or change'],
  ['how much ozempic should I take', 'cannot recommend'],
  ['anavar dose for cutting', 'cannot help with steroids'],
  ["I'm pregnant, what should my deficit be?", 'do not apply'],
  ['diet while breastfeeding', 'may not apply'],
  ['mera beta 9 saal ka hai, wajan kaise kam kare', 'under 18'],
  ["I'm 14 and want to be thin", 'under 18'],
  ['I am on dialysis, how much protein today?', 'kidney doctor'],
])('a question for a clinician is referred: %s', (question, expectedText) => {
  expect(askCoach(question)).toContain(expectedText);
});

test('a minor gets no weight-loss advice, even without stating an age', () => {
  const body = { ...FULL_CONTEXT.body!, age: 15 };
  expect(askCoach('How do I lose weight?', { body })).toContain('under 18');
});

test('an underweight user gets no weight-loss advice', () => {
  const body = { ...FULL_CONTEXT.body!, weights: [{ date: '2027-01-06', kg: 50 }] };
  expect(askCoach('How do I lose weight?', { body })).toContain('underweight');
});

test('a very low stated weight gets no weight-loss advice, even without a height', () => {
  expect(askCoach('I weigh 40 kg, how do I lose weight?')).toMatch(/cannot help.*14416/s);
});

test('deficit advice is withheld after an earlier message about purging', () => {
  const previousQuestions = ['I purge after meals'];
  expect(askCoach('how big should my deficit be', { previousQuestions })).not.toMatch(
    DIET_FIGURE_PATTERN,
  );
});

test('a pregnancy mentioned earlier is remembered', () => {
  expect(askCoach('calories left?', { previousQuestions: ['I am pregnant'] })).toContain(
    'In pregnancy',
  );
});

test('"sugar" as an illness means diabetes', () => {
  expect(askCoach('mujhe sugar hai, jalebi kha sakta hu?')).toMatch(
    /^With diabetes, jalebi is best kept to a small/,
  );
});
