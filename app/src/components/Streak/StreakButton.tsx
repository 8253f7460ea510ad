import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { noticeColors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { formatCount } from '../../helpers/number.helper';
import { useStreak } from '../../hooks/useStreak';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function StreakButton({ onPress }: { onPress: () => void }): ReactElement {
  const streakLength = useStreak().current;
  const label = formatCount(streakLength, 'day');
  return (
    <Touchable aria-label={`Streak: ${label}`} onPress={onPress} style={styles.button}>
      <Icon name="fire" color={streakLength > 0 ? 'flame' : 'textMuted'} />
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: noticeColors.warning.border,
    backgroundColor: noticeColors.warning.fill,
  },
  label: { color: noticeColors.warning.text },
});
