import { compareRowVersions, getNextUpdatedAt } from '@katori/core/sync/mergeRule';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const EARLIER = '2026-03-10T08:00:00.000Z';
const LATER = '2026-03-10T08:00:00.001Z';

describe('compareRowVersions', () => {
  test('a later edit wins over an earlier deletion', () => {
    const edit = { updatedAt: LATER, data: { kg: 70 } };
    expect(compareRowVersions(edit, { updatedAt: EARLIER, data: null })).toBeGreaterThan(0);
  });

  test('a deletion wins a tie', () => {
    const edit = { updatedAt: LATER, data: { kg: 70 } };
    expect(compareRowVersions(edit, { updatedAt: LATER, data: null })).toBeLessThan(0);
  });

  test('the order of keys makes no difference', () => {
    const first = { updatedAt: LATER, data: { items: [{ qty: 1, name: 'Roti' }], type: 'lunch' } };
    const second = { updatedAt: LATER, data: { type: 'lunch', items: [{ name: 'Roti', qty: 1 }] } };
    expect(compareRowVersions(first, second)).toBe(0);
  });

  test('the same version wins in any order of arrival', () => {
    const version = fc.record({
      updatedAt: fc.constantFrom(EARLIER, LATER),
      data: fc.option(fc.record({ name: fc.string(), qty: fc.nat(20) })),
    });
    fc.assert(
      fc.property(fc.array(version, { minLength: 1 }), versions => {
        const selectWinner = (stored: (typeof versions)[0], incoming: (typeof versions)[0]) =>
          compareRowVersions(incoming, stored) > 0 ? incoming : stored;
        expect(versions.reduceRight(selectWinner)).toEqual(versions.reduce(selectWinner));
      }),
    );
  });
});

describe('getNextUpdatedAt', () => {
  test('is the current time when the clock is ahead of the previous version', () => {
    expect(getNextUpdatedAt(new Date('2026-03-11T00:00Z'), EARLIER)).toBe(
      '2026-03-11T00:00:00.000Z',
    );
  });

  test('is one millisecond after the previous version when the clock is behind', () => {
    expect(getNextUpdatedAt(new Date('2020-01-01T00:00Z'), EARLIER)).toBe(LATER);
  });
});
