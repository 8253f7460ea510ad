import type { LocalDate } from '@katori/core/schemas/common.schemas';
import { type ReactElement, useState } from 'react';
import { Column } from '../components/Column';
import { DateField } from '../components/DateField';
import { EmptyState } from '../components/EmptyState';
import { DayRow } from '../components/History/DayRow';
import { HistoryCalendar } from '../components/History/HistoryCalendar';
import { InnerHeader } from '../components/InnerHeader';
import { LoadBoundary } from '../components/LoadBoundary';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { ScreenList } from '../components/ScreenList';
import { useDaySummaries } from '../hooks/useDaySummaries';
import { useLoggedDates } from '../hooks/useLoggedDates';
import { useToday } from '../hooks/useToday';
import type { MainScreenProps } from '../navigation/navigation.types';

export function HistoryScreen({ navigation }: MainScreenProps<'History'>): ReactElement {
  const today = useToday();
  const loggedDates = useLoggedDates();
  const firstDate = loggedDates[0] ?? today;
  const lastDate = loggedDates.at(-1) ?? today;
  const history = useDaySummaries(firstDate, lastDate);
  const [filter, setFilter] = useState<{ from?: LocalDate; to?: LocalDate }>({});
  const { from = firstDate, to = lastDate } = filter;
  const visibleDays = history.summaries.filter(day => day.date >= from && day.date <= to).reverse();
  const openDay = (date: LocalDate) => navigation.navigate('Day', { date });

  const listHeader = (
    <Column gap="md">
      <HistoryCalendar today={today} summaries={history.summaries} onDayPress={openDay} />
      {loggedDates.length > 0 && (
        <Row align="flex-start">
          <DateField
            label="From"
            value={from}
            maximumDate={today}
            fill
            onChange={date => setFilter({ from: date, to: date > to ? date : filter.to })}
          />
          <DateField
            label="To"
            value={to}
            maximumDate={today}
            fill
            onChange={date => setFilter({ from: date < from ? date : filter.from, to: date })}
          />
        </Row>
      )}
    </Column>
  );
  return (
    <Screen header={<InnerHeader title="History" />} isScrollable={false}>
      <LoadBoundary loadStates={[history]}>
        <ScreenList
          data={visibleDays}
          keyExtractor={day => day.date}
          renderItem={({ item }) => <DayRow summary={item} onPress={() => openDay(item.date)} />}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={
            <EmptyState
              icon="calendar-blank-outline"
              title={loggedDates.length > 0 ? 'No meals on these dates' : 'No meals yet'}
              hint="Tap a day in the calendar to add what you ate."
            />
          }
        />
      </LoadBoundary>
    </Screen>
  );
}
