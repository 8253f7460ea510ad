import { copyMeals } from '@katori/core/meals/createMeal';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { ReactElement } from 'react';
import { createId } from '../../helpers/createId';
import { useDiaryClock } from '../../hooks/useDiaryClock';
import { useMealActions } from '../../hooks/useMealActions';
import { useMeals } from '../../hooks/useMeals';
import { useToday } from '../../hooks/useToday';
import { Button } from '../Button';

/** Copies the meals of `date` to today. Renders nothing for today and for a day without meals. */
export function CopyDayButton({ date }: { date: LocalDate }): ReactElement | null {
  const { meals } = useMeals(date, date);
  const { addMeals } = useMealActions();
  const readClock = useDiaryClock();
  const today = useToday();

  if (date === today || meals.length === 0) {
    return null;
  }
  return (
    <Button
      label="Copy these meals to today"
      icon="content-copy"
      variant="outline"
      onPress={() => addMeals(copyMeals(meals, today, readClock(), createId))}
    />
  );
}
