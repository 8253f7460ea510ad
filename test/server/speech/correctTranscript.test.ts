import { parseMeal } from '@katori/core/parser/parseMeal';
import { expect, test } from 'vitest';
import { correctTranscript } from '../../../server/src/speech/correctTranscript';
import { parseTranscript } from '../../../server/src/speech/parseTranscript';
import { createPhraseTries } from '../../../server/src/speech/phraseTries';
import { listSpokenPhrases } from '../../../server/src/speech/spokenPhrases';

const tries = createPhraseTries(listSpokenPhrases());

function buildCandidate(text, wordCost, nonEnglishBonus = 0) {
  const wordCosts = text.split(/\W+/).map(() => wordCost);
  const cost = wordCost * wordCosts.length;
  const score = nonEnglishBonus - cost;
  return { text, wordCosts, cost, score, nonEnglishBonus, isUnbiased: nonEnglishBonus === 0 };
}

function correctText(text, wordCost) {
  return correctTranscript([buildCandidate(text, wordCost)], tries).transcript;
}

function parseSpeech({ biasedText, unbiasedText }) {
  const candidates = [buildCandidate(biasedText, 0.3, 5), buildCandidate(unbiasedText, 0.05)];
  return parseTranscript(correctTranscript(candidates, tries), parseMeal);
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

test('a long, common food that only the lexicon brings out is an item of lower confidence', () => {
  const { items } = parseSpeech({
    biasedText: 'Nobody told me where they have kept the kachori',
    unbiasedText: 'Nobody told me where they have kept the cutlery',
  });
  expect(items).toMatchObject([{ foodId: 'kachori', confidence: 0.65 }]);
});

test('a short food that only the lexicon brings out of other talk is no item', () => {
  const { items } = parseSpeech({
    biasedText: 'Nobody told me where they have kept the ghee',
    unbiasedText: 'Nobody told me where they have kept the key',
  });
  expect(items).toEqual([]);
});
