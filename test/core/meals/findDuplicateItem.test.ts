import { findDuplicateItem } from '@katori/core/meals/findDuplicateItem';
import { swapFood } from '@katori/core/meals/swapFood';
import { describe, expect, it } from 'vitest';
import { createDetectedItem } from '../../browser/logging/plateAnalysis';

describe('findDuplicateItem', () => {
  const dal = createDetectedItem('dal', 0.4, 0.1);

  it('finds the same food at nearly the same position', () => {
    expect(findDuplicateItem([dal], createDetectedItem('dal', 0.4, 0.15))).toBe(dal);
  });

  it('finds an item that the user has since corrected', () => {
    const sambar = swapFood(dal, createDetectedItem('sambar', 1, 0.1));
    expect(findDuplicateItem([sambar], createDetectedItem('dal', 0.4, 0.1))).toBe(sambar);
  });

  it('ignores the same food elsewhere in the photo', () => {
    expect(findDuplicateItem([dal], createDetectedItem('dal', 0.4, 0.6))).toBeUndefined();
  });

  it('ignores another food at the same position', () => {
    expect(findDuplicateItem([dal], createDetectedItem('rice', 0.4, 0.1))).toBeUndefined();
  });
});
