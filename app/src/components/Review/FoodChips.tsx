import { getFoodKey } from '@katori/core/meals/mealHistory';
import type { FoodAmount } from '@katori/core/schemas/meal.schemas';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';

interface FoodChipsProps {
  caption: string;
  amounts: FoodAmount[];
  /** Precedes the food's name in each chip's accessible name. */
  actionLabel: string;
  icon?: IconName;
  /** The parent's horizontal padding, through which the chips scroll. */
  inset?: number;
  onSelect: (amount: FoodAmount) => void;
}

export function FoodChips({
  caption,
  amounts,
  actionLabel,
  icon,
  inset = 0,
  onSelect,
}: FoodChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.frame, { marginHorizontal: -inset }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: inset }]}
    >
      <AppText variant="detail" color="textSecondary">
        {caption}
      </AppText>
      {amounts.map(amount => (
        <Chip
          key={getFoodKey(amount)}
          label={amount.name}
          icon={icon}
          aria-label={`${actionLabel} ${amount.name}`}
          onPress={() => onSelect(amount)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  content: { alignItems: 'center', gap: spacing.xs },
});
