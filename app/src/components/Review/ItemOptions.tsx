import type { Unit } from '@katori/core/foods/food.types';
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
import { Chip } from '../Chip';
import { Column } from '../Column';
import { Row } from '../Row';
import { SegmentedControl } from '../SegmentedControl';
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

export function ItemOptions({ editor }: { editor: AmountEditor }): ReactElement {
  const { amount, changeAmount } = editor;
  const { portionSizes } = useProfile();
  const food = useFindFood()(amount.foodId);
  const units = new Set<Unit>(food ? [...getFoodUnits(food), 'portion'] : []);

  return (
    <Column gap="xs">
      <AppText variant="label" style={styles.label}>
        Amount
      </AppText>
      <Row gap="xs">
        <Row role="radiogroup" aria-label="Amount" gap="xs">
          {QUANTITY_OPTIONS.map(({ value, label }) => (
            <Chip
              key={label}
              label={label}
              isSelected={value === amount.qty}
              disabled={value > getMaxQuantity(amount)}
              onPress={() => changeAmount(changeQuantity(amount, value))}
            />
          ))}
        </Row>
        {amount.grams !== null && (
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
        <Row role="radiogroup" aria-label="Unit" gap="xxs" wrap>
          {[...units].map(unit => (
            <Chip
              key={unit}
              label={unit === 'portion' ? 'grams' : unit}
              style={styles.unit}
              isSelected={unit === amount.unit}
              onPress={() => changeAmount(changeUnit(amount, food, unit, portionSizes))}
            />
          ))}
        </Row>
      )}
      {food && hasOilLevels(food) && (
        <>
          <AppText variant="label" style={styles.label}>
            Oil and ghee
          </AppText>
          <SegmentedControl
            label="Oil and ghee"
            options={OIL_OPTIONS}
            value={amount.oilLevel ?? 'usual'}
            onChange={oilLevel => changeAmount(changeOilLevel(amount, food, oilLevel))}
          />
        </>
      )}
      {food && <FoodFacts food={food} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  unit: { flexGrow: 1, paddingHorizontal: spacing.xs },
  label: { marginTop: spacing.xs },
});
