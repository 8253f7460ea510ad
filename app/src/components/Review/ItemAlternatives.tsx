import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { findFood, getFood } from '@katori/core/foods/foodTable';
import { keepAmount, swapFood } from '@katori/core/meals/swapFood';
import type { DetectedItem } from '@katori/core/schemas/analysis.schemas';
import type { ReactElement } from 'react';
import { spacing } from '../../constants/layout';
import { useProfile } from '../../hooks/useProfile';
import { Chip } from '../Chip';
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
  const variants = Object.values(findFood(item.foodId ?? '')?.variantIds ?? {})
    .filter(id => ![item, ...item.alternatives].some(({ foodId }) => foodId === id))
    .map(id => createFoodAmount(getFood(id), undefined, portionSizes));
  return (
    <FoodChips
      caption="Or is it"
      amounts={[...item.alternatives, ...variants]}
      actionLabel="Change to"
      inset={spacing.md}
      onSelect={alternative => onChange(swapFood(item, keepAmount(item, alternative)))}
    >
      <Chip label="Something else" icon="magnify" onPress={onSearch} />
    </FoodChips>
  );
}
