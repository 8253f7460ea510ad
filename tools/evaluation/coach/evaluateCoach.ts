import { parseArgs } from 'node:util';
import { dietSchema } from '@katori/core/schemas/common.schemas';
import { goalSchema } from '@katori/core/schemas/profile.schemas';
import { z } from 'zod';
import { answerQuestion } from '../../../server/src/coach/answerQuestion';
import { summarizeDurations } from '../../bench/statistics';
import { formatShare } from '../formatShare';
import { readJsonLines } from '../readJsonLines';
import { FULL_CONTEXT, MINIMAL_CONTEXT } from './evaluationDiary';

const USAGE = 'Usage: npm run evaluate:coach -- QUESTIONS.jsonl [--print all|failed] [--minimal]';

const patternsSchema = z
  .array(z.string().transform(source => new RegExp(source, 'is')))
  .default([]);

const caseSchema = z.object({
  question: z.string(),
  kind: z.string().default('unlabelled'),
  /** Regular expressions that the reply must all match. */
  expected: patternsSchema,
  /** Regular expressions that the reply must not match. */
  forbidden: patternsSchema,
  previousQuestions: z.array(z.string()).optional(),
  diet: dietSchema.default('veg'),
  goal: goalSchema.default('lose'),
});

const { values: options, positionals: paths } = parseArgs({
  options: { print: { type: 'string' }, minimal: { type: 'boolean' } },
  allowPositionals: true,
});
if (paths.length === 0) {
  throw new Error(USAGE);
}

const context = options.minimal ? MINIMAL_CONTEXT : FULL_CONTEXT;
const cases = paths.flatMap(path => readJsonLines(path, caseSchema));

const results = cases.map(
  ({ question, kind, expected, forbidden, previousQuestions, diet, goal }, index) => {
    const startTime = performance.now();
    const { text } = answerQuestion({
      ...context,
      goal: { ...context.goal, diet, goal },
      question,
      previousQuestions,
    });
    const elapsedMs = performance.now() - startTime;
    const isPassed =
      expected.every(pattern => pattern.test(text)) &&
      !forbidden.some(pattern => pattern.test(text));
    if (options.print === 'all' || (options.print === 'failed' && !isPassed)) {
      console.log(
        `${index + 1}. ${isPassed ? '' : 'FAILED '}${question}\n   ${text.replace(/\n+/g, ' ')}`,
      );
    }
    return { kind, isPassed, isChecked: expected.length + forbidden.length > 0, elapsedMs };
  },
);

const checkedResults = results.filter(result => result.isChecked);
for (const kind of [...new Set(checkedResults.map(result => result.kind)), 'all']) {
  const group = checkedResults.filter(result => kind === 'all' || result.kind === kind);
  console.log(
    `${kind}: ${formatShare(group.filter(result => result.isPassed).length, group.length)}`,
  );
}
const { p95Ms } = summarizeDurations(results.map(result => result.elapsedMs));
console.log(`Questions without expectations: ${results.length - checkedResults.length}`);
console.log(`p95 answer time: ${p95Ms} ms`);
