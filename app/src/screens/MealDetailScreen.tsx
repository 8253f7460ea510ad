import type { ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { InnerHeader } from '../components/InnerHeader';
import { LoadBoundary } from '../components/LoadBoundary';
import { MealDetails } from '../components/Meal/MealDetails';
import { Screen } from '../components/Screen';
import { useMeals } from '../hooks/useMeals';
import type { MainScreenProps } from '../navigation/navigation.types';

export function MealDetailScreen({ route }: MainScreenProps<'MealDetail'>): ReactElement {
  const { mealId, date } = route.params;
  const { meals, ...loadState } = useMeals(date, date);
  const meal = meals.find(({ id }) => id === mealId);

  if (meal) {
    return <MealDetails meal={meal} />;
  }
  return (
    <Screen header={<InnerHeader title="Meal" />}>
      <LoadBoundary loadStates={[loadState]}>
        <EmptyState
          icon="bowl-outline"
          title="This meal is no longer here"
          hint="It was deleted or moved to another day."
        />
      </LoadBoundary>
    </Screen>
  );
}
