import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface DarkPillProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** The outlined link beside the title of the dark card. */
export function DarkPill({ label, icon, onPress }: DarkPillProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <Row gap="xxs" style={styles.pill}>
        <Icon name={icon} size={16} color="textOnDark" />
        <AppText variant="label" color="textOnDark">
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginVertical: -spacing.xs },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textOnDark,
  },
});
