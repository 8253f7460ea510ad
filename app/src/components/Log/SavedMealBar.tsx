import type { Meal } from '@katori/core/schemas/meal.schemas';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatTotalKcal } from '../../helpers/meal.helper';
import { formatCount } from '../../helpers/number.helper';
import type { AutoSavedMeal } from '../../hooks/useAutoSavedMeal';
import { useMealActions } from '../../hooks/useMealActions';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { MealTypeChips } from '../Meal/MealTypeChips';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

export function SavedMealBar({
  meal,
  changeType,
  deleteMeal,
}: AutoSavedMeal & { meal: Meal }): ReactElement {
  const { showDay } = useMealActions();
  const today = useToday();
  // The current time says nothing about which meal of a past day this is.
  const [isTypeShown, setIsTypeShown] = useState(meal.date !== today);
  const summary = `${formatCount(meal.items.length, 'food')} · ${formatTotalKcal(meal.items)}`;
  return (
    <>
      {isTypeShown && <MealTypeChips value={meal.type} onChange={changeType} />}
      <Row gap="xxs">
        <Touchable
          aria-label={`Saved to ${meal.type}, ${summary}`}
          aria-expanded={isTypeShown}
          aria-live="polite"
          onPress={() => setIsTypeShown(!isTypeShown)}
          style={styles.summary}
        >
          <Row gap="xxs">
            <AppText variant="rowTitle">Saved to {meal.type}</AppText>
            <Icon name={isTypeShown ? 'chevron-up' : 'chevron-down'} size={18} />
          </Row>
          <AppText variant="label" color="calories">
            {summary}
          </AppText>
        </Touchable>
        <Button label="Undo" variant="link" onPress={deleteMeal} />
        <Button label="Done" onPress={() => showDay(meal.date)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
