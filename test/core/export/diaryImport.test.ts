import { ImportError, parseDiaryExport, readDiaryExport } from '@katori/core/export/diaryImport';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import exportVersion1 from './exportVersion1.json';

const EXPORT_TEXT = JSON.stringify(exportVersion1);

function changeExport(changes: object) {
  return JSON.stringify({ ...exportVersion1, ...changes });
}

it('reads every collection of a version 1 export', () => {
  const { rows } = parseDiaryExport(EXPORT_TEXT);

  expect(rows.map(row => row.collection)).toEqual([
    'profile',
    'targets',
    'meals',
    'waterLogs',
    'weightLogs',
    'milestones',
    'coachMessages',
    'userFoods',
    'favourites',
  ]);
  expect(rows[4]).toMatchObject({ id: '2015-01-01', data: { kg: 80, date: '2015-01-01' } });
});

it('reads an export that a Windows editor saved again', () => {
  const editedText = `\uFEFF${JSON.stringify(exportVersion1, null, '\t').replaceAll('\n', '\r\n')}`;

  expect(parseDiaryExport(editedText)).toEqual(parseDiaryExport(EXPORT_TEXT));
});

it.each(['2026-03-10 08:00:00Z', '2026-03-10T13:30:00+05:30', '2026-03-10T01:00:00.000-0700'])(
  'reads %s as the same instant',
  timestamp => {
    const editedText = EXPORT_TEXT.replace('2026-03-10T08:00:00.000Z', timestamp);

    expect(editedText).not.toBe(EXPORT_TEXT);
    expect(parseDiaryExport(editedText)).toEqual(parseDiaryExport(EXPORT_TEXT));
  },
);

it.each([
  ['an ambiguous date', EXPORT_TEXT.replace('"2026-03-10"', '"10/03/2026"'), 'YYYY-MM-DD'],
  ['an empty file', ' \n', 'is empty'],
  ['a truncated file', EXPORT_TEXT.slice(0, -20), 'is cut short'],
  ['a CSV file', 'Date,Time\r\n', "isn't JSON"],
  ['other JSON', '{"meals":[]}', "isn't a Katori export"],
  ['a later version', changeExport({ version: 2 }), 'newer version of Katori'],
  [
    'a repeated id',
    changeExport({ meals: [...exportVersion1.meals, ...exportVersion1.meals] }),
    'Meal 2 in that file is damaged: "id" repeats an earlier entry.',
  ],
  ['a missing section', changeExport({ meals: undefined }), '"meals" section'],
  [
    'a value out of range',
    EXPORT_TEXT.replace('"kg":80', '"kg":400'),
    'Weight 1 in that file is damaged: "kg" is above the limit of 300.',
  ],
  [
    'a nested value of the wrong type',
    EXPORT_TEXT.replace('"kcal":120', '"kcal":"120"'),
    'Meal 1 in that file is damaged: "items[0].kcal" is missing or invalid.',
  ],
  [
    'a weight whose date differs from its id',
    changeExport({ weightLogs: [{ ...exportVersion1.weightLogs[0], date: '2016-02-02' }] }),
    'Weight 1 in that file is damaged',
  ],
])('names the cause for %s', (_description, text, expectedCause) => {
  expect(() => parseDiaryExport(text)).toThrow(expectedCause);
});

it('refuses a file over the size limit before it is read', async () => {
  const file = { byteCount: 100_000_001, readText: () => expect.unreachable() };

  await expect(readDiaryExport(file)).rejects.toThrow('limit of 100 MB');
});

it('names the cause when the file cannot be decoded', async () => {
  const file = { byteCount: 10, readText: () => Promise.reject(new Error('Invalid UTF-8')) };

  await expect(readDiaryExport(file)).rejects.toThrow("couldn't be read as UTF-8 text");
});

it('throws nothing but an ImportError for a section that holds arbitrary JSON', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(exportVersion1)), fc.jsonValue(), (key, value) => {
      try {
        return parseDiaryExport(changeExport({ [key]: value })).rows.length >= 8;
      } catch (error) {
        return error instanceof ImportError;
      }
    }),
  );
});
