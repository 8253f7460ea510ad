import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radii } from '../../constants/layout';
import { MAX_FIXED_FONT_SCALE } from '../../constants/typography';
import { type SnapSelection, useSnapScroll } from '../../hooks/useSnapScroll';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const ROW_HEIGHT = 48;

/** Hidden from screen readers, which use the text field above it. */
export function YearWheel(selection: SnapSelection): ReactElement {
  const { values, scrollProps } = useSnapScroll(selection, 'y', ROW_HEIGHT);
  return (
    <View aria-hidden style={styles.wheel}>
      <View style={styles.selectionBand} />
      <ScrollView {...scrollProps} contentContainerStyle={styles.content}>
        {values.map(year => (
          <Touchable
            key={year}
            tabIndex={-1}
            onPress={() => selection.onChange(year)}
            style={styles.row}
          >
            <AppText
              variant="title"
              align="center"
              color={year === selection.value ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {year}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { height: ROW_HEIGHT * 5 },
  content: { paddingVertical: ROW_HEIGHT * 2 },
  row: { height: ROW_HEIGHT },
  selectionBand: {
    position: 'absolute',
    top: ROW_HEIGHT * 2,
    width: '100%',
    height: ROW_HEIGHT,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
});
