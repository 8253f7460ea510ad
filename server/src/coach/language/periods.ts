import { addDaysToDate, parseLocalDate } from '@katori/core/days/localDate';
import { type LocalDate, localDateSchema } from '@katori/core/schemas/common.schemas';
import type { Period } from './question.types';

export const HISTORY_DAY_COUNT = 7;

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME = `(${MONTHS.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?`;

const PAST_TENSE_PATTERN = /\b(ate|was|did|had)\b/;
const FUTURE_TENSE_PATTERN = /\b(should|will|plan|suggest|for|make|can|(calorie|protein) eat)\b/;

type PeriodResolver = (match: RegExpExecArray, today: LocalDate) => Period | undefined;

export function getDayPeriod(today: LocalDate, dayOffset: number): Period {
  const date = addDaysToDate(today, dayOffset);
  return { from: date, to: date };
}

/** Returns the `dayCount` days before `today`. */
export function getRecentPeriod(today: LocalDate, dayCount = HISTORY_DAY_COUNT): Period {
  return { from: addDaysToDate(today, -Math.max(1, dayCount)), to: addDaysToDate(today, -1) };
}

function countDaysSinceWeekday(today: LocalDate, weekday: string): number {
  return (parseLocalDate(today).getDay() - WEEKDAYS.indexOf(weekday) + 7) % 7;
}

const resolveWeekday: PeriodResolver = ([, lastBefore, weekday = '', lastAfter], today) => {
  const dayCount = countDaysSinceWeekday(today, weekday);
  return getDayPeriod(today, dayCount === 0 && (lastBefore ?? lastAfter) ? -7 : -dayCount);
};

const resolveWeekend: PeriodResolver = (_match, today) => {
  const saturday = addDaysToDate(today, -(countDaysSinceWeekday(today, 'saturday') || 7));
  return { from: saturday, to: addDaysToDate(saturday, 1) };
};

/** Hindi "kal" is both yesterday and tomorrow; the tense decides. */
const resolveKal: PeriodResolver = ({ input }, today) => {
  const isFuture = !PAST_TENSE_PATTERN.test(input) && FUTURE_TENSE_PATTERN.test(input);
  return getDayPeriod(today, isFuture ? 1 : -1);
};

/** Returns the latest date up to `today` that has this `day` and `month`. */
function findCalendarDate(today: LocalDate, day = '', month = ''): Period | undefined {
  const monthNumber = String(MONTHS.indexOf(month) + 1);
  const monthAndDay = `${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const year = parseLocalDate(today).getFullYear() - (monthAndDay > today.slice(5) ? 1 : 0);
  const date = localDateSchema.safeParse(`${year}-${monthAndDay}`).data;
  return date ? { from: date, to: date } : undefined;
}

/** Longer expressions come first, because each match is removed from the text. */
const PERIOD_RULES: [string, PeriodResolver][] = [
  [
    'day before (?:yesterday|that)|(?<!\\d )day before$',
    (_match, today) => getDayPeriod(today, -2),
  ],
  ['(\\d{1,3}) day (?:ago|back|before)', ([, count], today) => getDayPeriod(today, -Number(count))],
  ['(\\d{1,3}) day', ([, count], today) => getRecentPeriod(today, Number(count))],
  ['(\\d{1,2}) week', ([, count], today) => getRecentPeriod(today, Number(count) * 7)],
  ['(?:few|couple of|something) day', (_match, today) => getRecentPeriod(today, 3)],
  [
    `(\\d{1,2})(?: st| and| rd| th)?(?: of)? ${MONTH_NAME}`,
    ([, day, month], today) => findCalendarDate(today, day, month),
  ],
  [`${MONTH_NAME} (\\d{1,2})`, ([, month, day], today) => findCalendarDate(today, day, month)],
  [
    `since (${WEEKDAYS.join('|')})`,
    ([, weekday = ''], today) => getRecentPeriod(today, countDaysSinceWeekday(today, weekday) || 7),
  ],
  [`(last (?:week )?)?(${WEEKDAYS.join('|')})( last week)?`, resolveWeekday],
  ['weekend', resolveWeekend],
  ['yesterday|last night', (_match, today) => getDayPeriod(today, -1)],
  ['tomorrow', (_match, today) => getDayPeriod(today, 1)],
  ['kal', resolveKal],
  ['today|tonight|this morning', (_match, today) => getDayPeriod(today, 0)],
  ['month|this year|last year', (_match, today) => getRecentPeriod(today, 30)],
  ['week|lately|recently|these day', (_match, today) => getRecentPeriod(today)],
];
const PERIOD_PATTERNS = PERIOD_RULES.map(
  ([source, resolve]) => [new RegExp(`\\b(?:${source})\\b`, 'g'), resolve] as const,
);

/** Returns the distinct periods that `gloss` names, in the order of the text. */
export function findPeriods(gloss: string, today: LocalDate): Period[] {
  const periodsByRange = new Map<string, { period: Period; index: number }>();
  let unmatchedText = gloss;
  for (const [pattern, resolvePeriod] of PERIOD_PATTERNS) {
    for (const match of unmatchedText.matchAll(pattern)) {
      const period = resolvePeriod(match, today);
      if (period) {
        periodsByRange.set(period.from + period.to, { period, index: match.index });
      }
    }
    unmatchedText = unmatchedText.replace(pattern, phrase => ' '.repeat(phrase.length));
  }
  return [...periodsByRange.values()]
    .sort((first, second) => first.index - second.index)
    .map(({ period }) => period);
}
