import { getUsualMeals } from '@katori/core/meals/mealHistory';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { formatMealTitle, formatTotalKcal } from '../../helpers/meal.helper';
import { useMealActions } from '../../hooks/useMealActions';
import { useMealHistory } from '../../hooks/useMealHistory';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const MAX_MEAL_COUNT = 3;
/** The visible width of the next card, which indicates that the row scrolls. */
const NEXT_MEAL_VISIBLE_WIDTH = 48;

/** One row of the meals that the user usually eats at this time. A tap saves one without Review. */
export function UsualMeals(): ReactElement | null {
  const { meals, slot, repeatAmount } = useMealHistory();
  const { logFoods } = useMealActions();
  const pageWidth = useWindowDimensions().width - 2 * spacing.lg;
  const usualMeals = useMemo(
    () =>
      getUsualMeals(meals, slot)
        .slice(0, MAX_MEAL_COUNT)
        .map(({ id, type, items }) => ({ id, type, amounts: items.map(repeatAmount) })),
    [meals, slot, repeatAmount],
  );

  if (usualMeals.length === 0) {
    return null;
  }
  const width = pageWidth - (usualMeals.length > 1 ? NEXT_MEAL_VISIBLE_WIDTH : 0);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      {usualMeals.map(({ id, type, amounts }) => (
        <Touchable
          key={id}
          aria-label={`Log usual ${type}: ${formatMealTitle(amounts)}, ${formatTotalKcal(amounts)}`}
          onPress={() => logFoods(amounts, { type })}
          style={[styles.meal, { width }]}
        >
          <Column fill>
            <AppText variant="caption" color="textMuted">
              Usual {type} · {formatTotalKcal(amounts)}
            </AppText>
            <AppText variant="rowTitle" numberOfLines={1}>
              {formatMealTitle(amounts)}
            </AppText>
          </Column>
          <Icon name="plus-circle" size={30} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  meal: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 420,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
