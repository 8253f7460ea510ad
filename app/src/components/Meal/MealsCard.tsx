import { sumMeals } from '@katori/core/nutrition/totals';
import { type LocalDate, type MealType, mealTypeSchema } from '@katori/core/schemas/common.schemas';
import type { Meal } from '@katori/core/schemas/meal.schemas';
import type { ReactElement } from 'react';
import { MEAL_TYPES } from '../../constants/mealTypes';
import { formatKcal } from '../../helpers/number.helper';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Column';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { MealRow } from './MealRow';

function MealGroup({ type, meals }: { type: MealType; meals: Meal[] }): ReactElement | null {
  if (meals.length === 0) {
    return null;
  }
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Icon name={MEAL_TYPES[type].icon} size={18} color="dangerIcon" />
        <AppText role="heading" variant="rowTitle" weight="bold" color="danger" fill>
          {MEAL_TYPES[type].label}
        </AppText>
        <AppText variant="label" color="calories">
          {formatKcal(sumMeals(meals).kcal)}
        </AppText>
      </Row>
      {meals.map(meal => (
        <MealRow key={meal.id} meal={meal} />
      ))}
    </Column>
  );
}

function NoMeals({ date }: { date: LocalDate }): ReactElement {
  const navigation = useMainNavigation();
  const today = useToday();
  if (date !== today) {
    return (
      <EmptyState
        icon="bowl-outline"
        title="No meals on this day"
        hint="You can still add what you remember."
      />
    );
  }
  return (
    <EmptyState title="No meals yet today" hint="Take a photo of your plate to log the first.">
      <Button
        label="Scan a meal"
        icon="camera"
        onPress={() => navigation.popTo('Tabs', { screen: 'Log', params: { mode: 'scan' } })}
      />
    </EmptyState>
  );
}

export function MealsCard({ date, meals }: { date: LocalDate; meals: Meal[] }): ReactElement {
  return (
    <Card title="Meals">
      {meals.length === 0 && <NoMeals date={date} />}
      {mealTypeSchema.options.map(type => (
        <MealGroup key={type} type={type} meals={meals.filter(meal => meal.type === type)} />
      ))}
    </Card>
  );
}
