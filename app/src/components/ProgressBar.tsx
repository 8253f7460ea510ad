import { clampNumber } from '@katori/core/numbers/clampNumber';
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { type ColorName, colors } from '../constants/colors';
import { radii } from '../constants/layout';

interface ProgressBarProps {
  value: number;
  max: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Hidden from screen readers: the text beside a bar states its figures. */
export function ProgressBar({
  value,
  max,
  color = 'brand',
  trackColor = 'border',
}: ProgressBarProps): ReactElement {
  const fraction = max > 0 ? clampNumber(value / max, 0, 1) : 0;
  const [scaleX] = useState(() => new Animated.Value(fraction));

  useEffect(() => {
    const animation = Animated.timing(scaleX, {
      toValue: fraction,
      duration: 700,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [fraction, scaleX]);

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[color], transform: [{ scaleX }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: radii.pill, transformOrigin: 'left' },
});
