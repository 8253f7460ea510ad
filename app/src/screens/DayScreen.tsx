import { addDaysToDate } from '@katori/core/days/localDate';
import type { ReactElement } from 'react';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { InnerHeader } from '../components/InnerHeader';
import { LoadBoundary } from '../components/LoadBoundary';
import { CopyDayButton } from '../components/Meal/CopyDayButton';
import { MealsCard } from '../components/Meal/MealsCard';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { CalorieCard } from '../components/Today/CalorieCard';
import { WaterCard } from '../components/Today/WaterCard';
import { formatRelativeDate } from '../helpers/date.helper';
import { useDay } from '../hooks/useDay';
import { useTargets } from '../hooks/useTargets';
import { useToday } from '../hooks/useToday';
import type { MainScreenProps } from '../navigation/navigation.types';

export function DayScreen({ navigation, route }: MainScreenProps<'Day'>): ReactElement {
  const { date } = route.params;
  const today = useToday();
  const day = useDay(date);
  const targets = useTargets(date);
  const moveDate = (dayCount: number) =>
    navigation.setParams({ date: addDaysToDate(date, dayCount) });
  const dateButtons = (
    <Row gap="xxs">
      <IconButton icon="arrow-left" label="Previous day" onPress={() => moveDate(-1)} />
      <IconButton
        icon="arrow-right"
        label="Next day"
        disabled={date >= today}
        onPress={() => moveDate(1)}
      />
    </Row>
  );
  return (
    <Screen
      header={<InnerHeader title={formatRelativeDate(date, today)} trailing={dateButtons} />}
      footer={
        <Button
          label="Add to this day"
          icon="plus"
          disabled={date > today}
          onPress={() => navigation.navigate('AddToDay', { date })}
        />
      }
    >
      <LoadBoundary loadStates={[day]}>
        <CalorieCard
          title="Day total"
          summary={day.summary}
          targets={targets}
          trailing={day.summary.goalMet && <Badge label="Goal met" icon="check" />}
        />
        <WaterCard waterMl={day.summary.waterMl} waterGoalMl={targets.waterGoalMl} />
        <MealsCard date={date} meals={day.meals} />
        <CopyDayButton date={date} />
      </LoadBoundary>
    </Screen>
  );
}
