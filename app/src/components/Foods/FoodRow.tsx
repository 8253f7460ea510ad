import type { FoodAmount } from '@katori/core/schemas/meal.schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { formatAmount, NO_BREAK_SPACE } from '../../helpers/meal.helper';
import { formatKcal } from '../../helpers/number.helper';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

export function FoodLabel({ amount }: { amount: FoodAmount }): ReactElement {
  return (
    <Column fill style={styles.label}>
      <AppText variant="rowTitle">{amount.name}</AppText>
      <AppText variant="caption" color="textMuted">
        {formatAmount(amount)} ·{' '}
        <AppText variant="caption" weight="semibold" color="calories">
          {formatKcal(amount.kcal).replace(' ', NO_BREAK_SPACE)}
        </AppText>
      </AppText>
    </Column>
  );
}

interface FoodRowProps {
  amount: FoodAmount;
  /** The verb that starts the accessible name. */
  actionLabel?: string;
  icon?: IconName;
  onPress: () => void;
}

export function FoodRow({
  amount,
  actionLabel = 'Add',
  icon = 'plus-circle-outline',
  onPress,
}: FoodRowProps): ReactElement {
  return (
    <Touchable
      aria-label={`${actionLabel} ${amount.name}, ${formatAmount(amount)}, ${formatKcal(amount.kcal)}`}
      onPress={onPress}
      style={styles.row}
    >
      <FoodLabel amount={amount} />
      <Icon name={icon} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // As tall as the stepper that replaces the icon, so that adding a food moves no other row.
  label: { minHeight: 46, justifyContent: 'center' },
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
