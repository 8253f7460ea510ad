import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { AppText } from './AppText';
import { Column } from './Column';

interface StatTileProps {
  label: string;
  value: string;
  note?: string;
  noteColor?: ColorName;
}

export function StatTile({
  label,
  value,
  note,
  noteColor = 'textMuted',
}: StatTileProps): ReactElement {
  return (
    <Column
      accessible
      role="group"
      aria-label={[label, value, note].filter(Boolean).join(', ')}
      fill
      style={styles.tile}
    >
      <AppText variant="caption" color="textMuted" align="center">
        {label}
      </AppText>
      <AppText variant="title" align="center">
        {value}
      </AppText>
      {note !== undefined && (
        <AppText variant="caption" weight="semibold" color={noteColor} align="center">
          {note}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'stretch',
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
});
