import { expect, test } from 'vitest';
import { correctTranscript } from '../../../server/src/speech/correctTranscript';
import { createPhraseTries } from '../../../server/src/speech/phraseTries';
import { listSpokenPhrases } from '../../../server/src/speech/spokenPhrases';

const tries = createPhraseTries(listSpokenPhrases());

function correctText(text, wordCost) {
  const wordCosts = text.split(/\W+/).map(() => wordCost);
  const cost = wordCost * wordCosts.length;
  return correctTranscript(
    [{ text, wordCosts, cost, score: -cost, nonEnglishBonus: 0, isUnbiased: true }],
    tries,
  );
}

test.each([
  ['Three idlis with some bar', 'Three idlis with sambar'],
  ['A plate of go be manchurian', 'A plate of gobi manchurian'],
  ['Butter chicken and garlic non', 'Butter chicken and garlic naan'],
  ['To samosas and for puris', 'Two samosas and four puris'],
])('"%s" becomes "%s"', (heard, expected) => {
  expect(correctText(heard, 1)).toBe(expected);
});

test.each([
  'I had 2.5 rotis, 150 grams of paneer and no rice.',
  'How much protein did I eat today?',
  'The train to Chennai leaves from platform four.',
])('"%s" stays as it was clearly heard', text => {
  expect(correctText(text, 0.05)).toBe(text);
});

test('the word that the model writes for noise is dropped', () => {
  expect(correctText(' You', 1)).toBe('');
});
