import type { Meal } from '@katori/core/schemas/meal.schemas';
import type { ReactElement } from 'react';
import { formatTotalKcal } from '../../helpers/meal.helper';
import { formatCount } from '../../helpers/number.helper';
import type { AutoSavedMeal } from '../../hooks/useAutoSavedMeal';
import { useMealActions } from '../../hooks/useMealActions';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { MealTypeChips } from '../Meal/MealTypeChips';
import { Row } from '../Row';

export function SavedMealBar({
  meal,
  changeType,
  deleteMeal,
}: AutoSavedMeal & { meal: Meal }): ReactElement {
  const { showDay } = useMealActions();
  return (
    <>
      <MealTypeChips value={meal.type} onChange={changeType} />
      <Row>
        <Icon name="check-circle" size={26} color="accent" />
        <Column accessible aria-live="polite" fill>
          <AppText variant="rowTitle">{formatCount(meal.items.length, 'food')} saved</AppText>
          <AppText variant="label" color="calories">
            {formatTotalKcal(meal.items)}
          </AppText>
        </Column>
        <Button label="Undo" variant="link" onPress={deleteMeal} />
        <Button label="Done" onPress={() => showDay(meal.date)} />
      </Row>
    </>
  );
}
