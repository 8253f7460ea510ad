import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { parseMeal } from '@katori/core/parser/parseMeal';
import type { ParsedMeal } from '@katori/core/parser/parser.types';
import { formatShare } from '../formatShare';
import { readJsonLines } from '../readJsonLines';
import { isPhraseCorrect, phraseSchema } from './comparePhrase';

const PHRASE_DIRECTORY = path.join(import.meta.dirname, 'phrases');

function formatMeal({ items, unmatched }: ParsedMeal): string {
  const itemTexts = items.map(
    ({ foodId, qty, unit, grams, confidence }) =>
      `${foodId} ${qty} ${unit} ${grams?.toFixed(0)} g (${confidence})`,
  );
  return [...itemTexts, ...unmatched.map(text => `unmatched "${text}"`)].join('; ');
}

const { values, positionals } = parseArgs({
  options: { list: { type: 'boolean' } },
  allowPositionals: true,
});
const defaultPaths = readdirSync(PHRASE_DIRECTORY).map(name => path.join(PHRASE_DIRECTORY, name));

for (const filePath of positionals.length > 0 ? positionals : defaultPaths) {
  const phrases = readJsonLines(filePath, phraseSchema);
  let correctCount = 0;
  for (const phrase of phrases) {
    const meal = parseMeal(phrase.text, { mode: phrase.mode });
    if (isPhraseCorrect(meal, phrase)) {
      correctCount++;
    } else if (values.list) {
      console.log(`${JSON.stringify(phrase.text)} gave ${formatMeal(meal)}`);
    }
  }
  console.log(
    `${path.basename(filePath)}: ${formatShare(correctCount, phrases.length)} fully correct`,
  );
}
