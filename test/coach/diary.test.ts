import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { askCoach, askWithFullDiary } from './askCoach';

const NUTRIENTS = [
  { key: 'kcal', word: 'calories', unit: 'kcal', target: 2211 },
  { key: 'proteinG', word: 'protein', unit: 'g', target: 96 },
  { key: 'carbsG', word: 'carbs', unit: 'g', target: 319 },
  { key: 'fatG', word: 'fat', unit: 'g', target: 61 },
  { key: 'fiberG', word: 'fiber', unit: 'g', target: 31 },
  { key: 'waterMl', word: 'water', unit: 'ml', target: 2750 },
];
const PAST_DATES = [1, 2, 3, 4, 5, 6, 7].map(day => `2027-01-0${day}`);

function createDayArbitrary(date: string) {
  const createTotal = (max: number) =>
    fc.integer({ min: 100, max: max * 10 }).map(tenths => tenths / 10);
  return fc.record({
    date: fc.constant(date),
    kcal: createTotal(5000),
    proteinG: createTotal(250),
    carbsG: createTotal(700),
    fatG: createTotal(200),
    fiberG: createTotal(80),
    waterMl: createTotal(6000),
    goalMet: fc.boolean(),
  });
}

const nutrientArbitrary = fc.constantFrom(...NUTRIENTS);
const diaryArbitrary = fc.record({
  today: createDayArbitrary('2027-01-08'),
  last7Days: fc
    .subarray(PAST_DATES, { minLength: 1 })
    .chain(dates => fc.tuple(...dates.map(createDayArbitrary))),
});

function listFigures(text: string, unit: string) {
  return new Set(
    [...text.matchAll(new RegExp(`([\\d.]+) ${unit}\\b`, 'g'))].map(match => Number(match[1])),
  );
}

function getExpectedFigures(intake: number, target: number, ...otherFigures: number[]) {
  const gap = Math.abs(target - Math.round(intake));
  return new Set([Math.round(intake), target, gap, ...otherFigures].filter(figure => figure > 0));
}

describe('every figure in a reply comes from the diary', () => {
  test.each(['How much % today?', '% left?', 'aaj kitna % liya'])('today: %s', template => {
    fc.assert(
      fc.property(diaryArbitrary, nutrientArbitrary, (diary, { key, word, unit, target }) => {
        const text = askCoach(template.replace('%', word), diary);
        expect(listFigures(text, unit)).toEqual(getExpectedFigures(diary.today[key], target));
      }),
    );
  });

  test('a past day', () => {
    fc.assert(
      fc.property(diaryArbitrary, nutrientArbitrary, (diary, { key, word, unit, target }) => {
        const [day] = diary.last7Days;
        const text = askCoach(`How much ${word} did I have on ${day.date.at(-1)} January?`, diary);
        expect(listFigures(text, unit)).toEqual(getExpectedFigures(day[key], target));
      }),
    );
  });

  test('an average, which leaves out today', () => {
    fc.assert(
      fc.property(diaryArbitrary, nutrientArbitrary, (diary, { key, word, unit, target }) => {
        const total = diary.last7Days.reduce((sum, day) => sum + day[key], 0);
        expect(listFigures(askCoach(`What is my average ${word}?`, diary), unit)).toEqual(
          getExpectedFigures(total / diary.last7Days.length, target, Math.round(total)),
        );
      }),
    );
  });

  test('the highest day', () => {
    fc.assert(
      fc.property(diaryArbitrary, nutrientArbitrary, (diary, { key, word, unit, target }) => {
        const highest = Math.max(...diary.last7Days.map(day => day[key]));
        expect(
          listFigures(askCoach(`Which day did I have the most ${word}?`, diary), unit),
        ).toEqual(getExpectedFigures(highest, target, Math.round(diary.today[key])));
      }),
    );
  });

  test('the days on target', () => {
    fc.assert(
      fc.property(diaryArbitrary, diary => {
        const metCount = diary.last7Days.filter(day => day.goalMet).length;
        expect(askCoach('How many days did I hit my goal?', diary)).toContain(
          `on ${metCount} of ${diary.last7Days.length} logged`,
        );
      }),
    );
  });
});

test('"kal" with the past tense is yesterday', () => {
  expect(askCoach('kal kitna protein khaya tha')).toContain('88 g protein yesterday');
});

test('"kal" with the future tense is not limited by what is left today', () => {
  expect(askCoach('kal lunch me kya khau')).toContain('suits your 2211 kcal day');
});

test('a question in Devanagari gets the same reply as in English', () => {
  expect(askCoach('आज कितनी कैलोरी बची है?')).toBe(askCoach('How many calories are left today?'));
});

test('a misspelt question gets the same reply as a clean one', () => {
  expect(askCoach('HOW MUHC PROTIEN YESTERDY')).toBe(askCoach('How much protein yesterday?'));
});

test('an unlogged day gets no figure', () => {
  expect(askCoach('Calories on Tuesday?')).toMatch(/^You have no meals logged on Tuesday 5 Jan/);
});

test('an untracked nutrient is called untracked', () => {
  expect(askCoach('How much iron did I get today?')).toMatch(/^Katori does not track iron/);
});

test('a period longer than the request covers is named as such', () => {
  expect(askCoach('Average calories this month')).toContain('only today and the 7 days before');
});

test('meals are listed when the request carries them', () => {
  expect(askWithFullDiary('What did I eat last night?')).toContain(
    '3 roti and 2 katoris palak paneer (850 kcal)',
  );
});

test('without meals, a question about them gets the totals of the day', () => {
  expect(askCoach('What did I eat yesterday?')).toContain('2070 kcal and 88 g protein');
});

test('water follows the display unit', () => {
  const units = { weight: 'kg', height: 'cm', volume: 'floz' } as const;
  expect(askCoach('How much water today?', { units })).toContain('51 fl oz');
});

test('BMI uses the latest weight', () => {
  expect(askWithFullDiary('What is my BMI?')).toContain('At 80 kg your BMI is 26.1');
});

test('BMI uses a weight and height stated in the question', () => {
  expect(askCoach('BMI for 72 kg and 170 cm')).toContain('24.9, in the overweight range');
});

describe('follow-ups', () => {
  test('a new period keeps the nutrient', () => {
    const previousQuestions = ['How much fiber today?'];
    expect(askCoach('and yesterday?', { previousQuestions })).toMatch(
      /^You had 29 g fiber yesterday/,
    );
  });

  test('a chain keeps each earlier change', () => {
    const previousQuestions = ['How much fiber today?', 'and on Monday?'];
    expect(askCoach('what about fat', { previousQuestions })).toMatch(
      /^You had 54 g fat on Monday/,
    );
  });

  test('a complete question ignores the previous one', () => {
    const previousQuestions = ['Calories in a samosa'];
    expect(askCoach('protein today', { previousQuestions })).toBe(askCoach('protein today'));
  });
});
