import { type ReactElement, useState } from 'react';
import { MyFoodsButton } from '../components/Foods/MyFoodsButton';
import { InnerHeader } from '../components/InnerHeader';
import { MealLogger } from '../components/Log/MealLogger';
import { formatShortDate } from '../helpers/date.helper';
import type { LogMode, MainScreenProps } from '../navigation/navigation.types';

export function AddToDayScreen({ route }: MainScreenProps<'AddToDay'>): ReactElement {
  const { date } = route.params;
  const [mode, setMode] = useState<LogMode>('type');
  return (
    <MealLogger
      header={
        <InnerHeader
          title={`Add to ${formatShortDate(date)}`}
          trailing={<MyFoodsButton date={date} />}
        />
      }
      date={date}
      mode={mode}
      onModeChange={setMode}
    />
  );
}
