import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

interface DarkTileProps {
  label: string;
  value: string;
  children?: ReactNode;
}

/** One of four macro tiles in a wrapping row on the dark card. */
export function DarkTile({ label, value, children }: DarkTileProps): ReactElement {
  const isTwoColumn = useIsNarrowScreen();
  const valueText = (
    <AppText variant="caption" color="textOnDark" align="center">
      {value}
    </AppText>
  );
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      gap="xxs"
      style={[styles.tile, { flexBasis: isTwoColumn ? '40%' : '20%' }]}
    >
      <Row gap="xxs" justify="center" wrap>
        <AppText variant="label" color="textOnDark">
          {label}
        </AppText>
        {isTwoColumn && valueText}
      </Row>
      {children && <Column style={styles.content}>{children}</Column>}
      {!isTwoColumn && valueText}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.darkBorder,
    backgroundColor: colors.darkTile,
  },
  content: { paddingHorizontal: spacing.xs },
});
