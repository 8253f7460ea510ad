import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { readRecords, serializeRecords } from '../../app/src/storage/chunks';
import { MemoryStorage } from './support/MemoryStorage';

// Devanagari takes three bytes of UTF-8 per code unit, the most of any text.
const recordsArbitrary = fc.array(
  fc.nat(100_000).map(length => 'द'.repeat(length)),
  { maxLength: 20, size: 'max' },
);

it('reads back the last records written, in values of at most 1 MB', async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, recordsArbitrary, async (firstRecords, secondRecords) => {
      const storage = new MemoryStorage();
      await storage.setMany(serializeRecords('table', firstRecords));
      await storage.setMany(serializeRecords('table', secondRecords, storage.values.size));

      expect((await readRecords(storage, 'table', z.string())).records).toEqual(secondRecords);
      for (const value of storage.values.values()) {
        expect(Buffer.byteLength(value)).toBeLessThanOrEqual(1_000_000);
      }
    }),
    { numRuns: 25 },
  );
});

it('reads the chunks that follow a corrupt one', async () => {
  const storage = new MemoryStorage();
  const records = ['a', 'b', 'c'].map(letter => letter.repeat(200_000));
  await storage.setMany({ ...serializeRecords('table', records), table: 'not JSON' });

  const stored = await readRecords(storage, 'table', z.string());

  expect(stored.records.map(record => record[0])).toEqual(['b', 'c']);
  expect(stored.corruptValues).toEqual(['not JSON']);
});
