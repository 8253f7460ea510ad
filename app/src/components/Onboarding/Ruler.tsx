import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { MAX_FIXED_FONT_SCALE } from '../../constants/typography';
import { type SnapSelection, useSnapScroll } from '../../hooks/useSnapScroll';
import { AppText } from '../AppText';

const TICK_SPACING = 22;

type Scale = 'decimal' | 'inches';

const Ticks = memo(function Ticks({ values, scale }: { values: number[]; scale: Scale }) {
  const majorInterval = scale === 'inches' ? 12 : 10;
  return values.map(value => {
    const isLabelled = value % (majorInterval / 2) === 0;
    return (
      <View key={value} style={styles.tickCell}>
        <View
          style={[
            styles.tick,
            isLabelled && styles.mediumTick,
            value % majorInterval === 0 && styles.majorTick,
          ]}
        />
        {isLabelled && (
          <AppText
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={styles.tickLabel}
          >
            {scale === 'inches' ? `${Math.floor(value / 12)}′${value % 12}″` : value}
          </AppText>
        )}
      </View>
    );
  });
});

/** Hidden from screen readers, which use the text field above it. */
export function Ruler({
  scale = 'decimal',
  ...selection
}: SnapSelection & { scale?: Scale }): ReactElement {
  const { values, scrollProps } = useSnapScroll(selection, 'x', TICK_SPACING);
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden style={styles.ruler}>
      <ScrollView
        {...scrollProps}
        contentContainerStyle={{ paddingHorizontal: (width - TICK_SPACING) / 2 }}
      >
        <Ticks values={values} scale={scale} />
      </ScrollView>
      <View style={styles.needle} />
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { marginHorizontal: -spacing.lg, marginTop: spacing.md },
  tickCell: { width: TICK_SPACING, height: 76, alignItems: 'center' },
  tick: { width: 2, height: 12, backgroundColor: colors.borderStrong },
  mediumTick: { height: 20 },
  majorTick: { height: 32, backgroundColor: colors.placeholder },
  tickLabel: { position: 'absolute', top: 48, width: 48 },
  needle: {
    position: 'absolute',
    alignSelf: 'center',
    width: 4,
    height: 44,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
