import type { Meal } from '@katori/core/schemas/meal.schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { formatTime } from '../../helpers/date.helper';
import { formatMealTitle } from '../../helpers/meal.helper';
import { formatCount } from '../../helpers/number.helper';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useRowSyncState } from '../../hooks/useRowSyncState';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { MealThumbnail } from './MealThumbnail';
import { SYNC_MARKS, SyncMark } from './SyncMark';

export function MealRow({ meal }: { meal: Meal }): ReactElement {
  const navigation = useMainNavigation();
  const syncState = useRowSyncState('meals', meal.id);
  const title = formatMealTitle(meal.items);
  const description = `${formatTime(new Date(meal.eatenAt))} · ${formatCount(meal.items.length, 'item')}`;
  const syncLabel = syncState === 'synced' ? '' : `, ${SYNC_MARKS[syncState].label}`;
  return (
    <Touchable
      aria-label={`${title}, ${description}${syncLabel}`}
      onPress={() => navigation.navigate('MealDetail', { mealId: meal.id, date: meal.date })}
      style={styles.row}
    >
      <MealThumbnail meal={meal} />
      <Column fill>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </Column>
      {syncState !== 'synced' && <SyncMark syncState={syncState} isLabelHidden />}
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
