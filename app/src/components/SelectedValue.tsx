import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../constants/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../constants/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

/** The closed state of a field whose value is chosen in a picker. */
export function SelectedValue({ text, icon }: { text: string; icon: IconName }): ReactElement {
  return (
    <Row gap="xxs" style={styles.frame}>
      <AppText fill>{text}</AppText>
      <Icon name={icon} size={18} />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
});
