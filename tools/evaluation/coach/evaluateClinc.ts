import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { answerQuestion } from '../../../server/src/coach/answerQuestion';
import { formatShare } from '../formatShare';
import { MINIMAL_CONTEXT } from './evaluationDiary';

const USAGE = 'Usage: npm run evaluate:clinc -- DATA_FULL.json [--split test|val] [--print]';

const FOOD_ANSWER = /^(?!You|For |These|Here)[^\n]*\b(has|have|is|are|gives)\b[^\n]*\d (kcal|g)\b/;
const UNKNOWN_FOOD = /^I could not find/;

/** For each CLINC150 label, the kinds of reply that are counted. */
const OUTCOMES: Record<string, Record<string, RegExp>> = {
  calories: { 'figures for a food': FOOD_ANSWER, 'food not in the table': UNKNOWN_FOOD },
  nutrition_info: { 'figures for a food': FOOD_ANSWER, 'food not in the table': UNKNOWN_FOOD },
  meal_suggestion: { 'meals suggested': /^(For |Here is).*•.*kcal/s },
  oos: { declined: /^I (can help only|am not sure that I understood, and|could not find)/ },
};

const { values: options, positionals } = parseArgs({
  options: { split: { type: 'string', default: 'test' }, print: { type: 'boolean' } },
  allowPositionals: true,
});
const [dataPath] = positionals;
if (!dataPath) {
  throw new Error(USAGE);
}

const splits = z
  .record(z.string(), z.array(z.tuple([z.string(), z.string()])))
  .parse(JSON.parse(readFileSync(dataPath, 'utf8')));
const rows = [options.split, `oos_${options.split}`].flatMap(name => splits[name] ?? []);
const context = { ...MINIMAL_CONTEXT, goal: { ...MINIMAL_CONTEXT.goal, diet: 'nonveg' as const } };

for (const [label, outcomes] of Object.entries(OUTCOMES)) {
  const replies = rows
    .filter(row => row[1] === label)
    .map(([question]) => ({ question, text: answerQuestion({ ...context, question }).text }));
  for (const [outcome, pattern] of Object.entries(outcomes)) {
    const count = replies.filter(({ text }) => pattern.test(text)).length;
    console.log(`${label}, ${outcome}: ${formatShare(count, replies.length)}`);
  }
  if (options.print) {
    replies.forEach(({ question, text }) => console.log(`  ${question} -> ${text.split('\n')[0]}`));
  }
}
