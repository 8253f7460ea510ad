import { clampNumber } from '@katori/core/numbers/clampNumber';
import type { NumberRange } from '@katori/core/schemas/limits';
import { type RefObject, useCallback, useEffect, useMemo, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

export interface SnapSelection {
  /** Whole numbers. */
  range: NumberRange;
  /** The list keeps its position while `value` is undefined or outside `range`. */
  value: number | undefined;
  onChange: (value: number) => void;
}

interface SnapScroll {
  values: number[];
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/** Binds the offset of a scroll view, whose items are `itemSize` long, to a whole number. */
export function useSnapScroll(
  { range: { min, max }, value, onChange }: SnapSelection,
  axis: 'x' | 'y',
  itemSize: number,
): SnapScroll {
  const ref = useRef<ScrollView>(null);
  const centredValue = useRef(min);
  // Layout and `scrollTo` also emit scroll events, which must not overwrite a typed value.
  const isUserScrolling = useRef(false);
  const startUserScrolling = () => {
    isUserScrolling.current = true;
  };
  const values = useMemo(
    () => Array.from({ length: max - min + 1 }, (_, index) => min + index),
    [min, max],
  );

  const scrollToCentredValue = useCallback(() => {
    ref.current?.scrollTo({ [axis]: (centredValue.current - min) * itemSize, animated: false });
  }, [axis, min, itemSize]);

  useEffect(() => {
    const nearestValue = Math.round(value ?? centredValue.current);
    if (nearestValue !== centredValue.current && nearestValue >= min && nearestValue <= max) {
      isUserScrolling.current = false;
      centredValue.current = nearestValue;
      scrollToCentredValue();
    }
  }, [value, min, max, scrollToCentredValue]);

  return {
    values,
    scrollProps: {
      ref,
      horizontal: axis === 'x',
      snapToInterval: itemSize,
      decelerationRate: 'fast',
      nestedScrollEnabled: true,
      scrollEventThrottle: 16,
      showsHorizontalScrollIndicator: false,
      showsVerticalScrollIndicator: false,
      onContentSizeChange: scrollToCentredValue,
      onScrollBeginDrag: startUserScrolling,
      // A mouse wheel or trackpad scrolls without a drag.
      onPointerMove: startUserScrolling,
      onScroll: ({ nativeEvent }) => {
        const scrolledValue = clampNumber(
          min + Math.round(nativeEvent.contentOffset[axis] / itemSize),
          min,
          max,
        );
        if (isUserScrolling.current && scrolledValue !== centredValue.current) {
          centredValue.current = scrolledValue;
          onChange(scrolledValue);
        }
      },
    },
  };
}
