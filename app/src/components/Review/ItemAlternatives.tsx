import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { findFood, getFood } from '@katori/core/foods/foodTable';
import { isWeighed } from '@katori/core/meals/editAmount';
import { keepAmount, swapFood } from '@katori/core/meals/swapFood';
import type { DetectedItem } from '@katori/core/schemas/analysis.schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { useProfile } from '../../hooks/useProfile';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { FoodChips } from './FoodChips';

interface ItemAlternativesProps {
  item: DetectedItem;
  onChange: (item: DetectedItem) => void;
  onSearch: () => void;
}

/** Offers the other likely foods, then the item's raw, cooked, home and restaurant versions. */
export function ItemAlternatives({
  item,
  onChange,
  onSearch,
}: ItemAlternativesProps): ReactElement {
  const { portionSizes } = useProfile();
  const variantIds = findFood(item.foodId ?? '')?.variantIds ?? {};
  const variants = Object.values(variantIds)
    // Only a weight can have been measured before cooking.
    .filter(id => id !== variantIds.raw || isWeighed(item))
    .filter(id => ![item, ...item.alternatives].some(({ foodId }) => foodId === id))
    .map(id => createFoodAmount(getFood(id), undefined, portionSizes));
  const amounts = [...item.alternatives, ...variants];
  return (
    <Row gap="xs" style={styles.row}>
      <FoodChips
        caption={amounts.length > 0 ? 'Or is it' : 'Something else?'}
        amounts={amounts}
        actionLabel="Change to"
        onSelect={alternative => onChange(swapFood(item, keepAmount(item, alternative)))}
      />
      <IconButton
        icon="magnify"
        label="Search for another food"
        onPress={onSearch}
        style={styles.search}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: spacing.xxs },
  search: { borderRadius: radii.pill, backgroundColor: colors.primarySurface },
});
