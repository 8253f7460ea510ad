import type { Food, Unit } from '@katori/core/foods/food.types';
import { getFoodUnits } from '@katori/core/foods/portions';
import { hasOilLevels } from '@katori/core/foods/recipes';
import {
  changeOilLevel,
  changeQuantity,
  changeUnit,
  getMaxQuantity,
} from '@katori/core/meals/editAmount';
import type { OilLevel } from '@katori/core/schemas/meal.schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import type { AmountEditor } from '../../hooks/useAmountEditor';
import { useFindFood } from '../../hooks/useFindFood';
import { useProfile } from '../../hooks/useProfile';
import type { Option } from '../../types/option.types';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { ChipGroup } from '../Meal/ChipGroup';
import { Row } from '../Row';
import { TextField } from '../TextField';
import { FoodFacts } from './FoodFacts';

const QUANTITY_OPTIONS: Option<number>[] = [
  { value: 0.5, label: '½' },
  { value: 1, label: '1' },
  { value: 2, label: '2' },
];

const OIL_OPTIONS: Option<OilLevel>[] = [
  { value: 'light', label: 'Light' },
  { value: 'usual', label: 'Usual' },
  { value: 'restaurant', label: 'Restaurant' },
];

function getUnitOptions(food: Food): Option<Unit>[] {
  const units = new Set<Unit>([...getFoodUnits(food), 'portion']);
  return [...units].map(value => ({ value, label: value === 'portion' ? 'grams' : value }));
}

export function ItemOptions({ editor }: { editor: AmountEditor }): ReactElement {
  const { amount, changeAmount } = editor;
  const { portionSizes } = useProfile();
  const food = useFindFood()(amount.foodId);

  return (
    <Column gap="xs">
      <AppText variant="label" style={styles.label}>
        Amount
      </AppText>
      <Row gap="xs">
        {/* Without `flex`, Yoga stretches the chips over the whole row and hides the field. */}
        <Column style={styles.quantities}>
          <ChipGroup
            label="Amount"
            options={QUANTITY_OPTIONS.filter(({ value }) => value <= getMaxQuantity(amount))}
            selectedValue={amount.qty}
            onChange={qty => changeAmount(changeQuantity(amount, qty))}
          />
        </Column>
        {amount.grams !== null && amount.unit !== 'portion' && (
          <TextField
            label={`Weight of ${amount.name}`}
            isLabelHidden
            unit="g"
            fill
            {...editor.getInputProps('grams')}
          />
        )}
      </Row>
      {food && (
        <ChipGroup
          label="Unit"
          options={getUnitOptions(food)}
          selectedValue={amount.unit}
          onChange={unit => changeAmount(changeUnit(amount, food, unit, portionSizes))}
        />
      )}
      {food && hasOilLevels(food) && (
        <>
          <AppText variant="label" style={styles.label}>
            Oil and ghee
          </AppText>
          <ChipGroup
            label="Oil and ghee"
            options={OIL_OPTIONS}
            selectedValue={amount.oilLevel ?? 'usual'}
            onChange={oilLevel => changeAmount(changeOilLevel(amount, food, oilLevel))}
          />
        </>
      )}
      {food && <FoodFacts food={food} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs },
  quantities: { flex: 1.3 },
});
