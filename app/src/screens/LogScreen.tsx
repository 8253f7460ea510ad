import { type ReactElement, useEffect, useState } from 'react';
import { MyFoodsButton } from '../components/Foods/MyFoodsButton';
import { MealLogger } from '../components/Log/MealLogger';
import { TabHeader } from '../components/TabHeader';
import { formatLongDate } from '../helpers/date.helper';
import { useToday } from '../hooks/useToday';
import type { LogMode, TabScreenProps } from '../navigation/navigation.types';

export function LogScreen({ navigation, route }: TabScreenProps<'Log'>): ReactElement {
  const today = useToday();
  const [mode, setMode] = useState<LogMode>('scan');
  const requestedMode = route.params?.mode;

  // The parameter is consumed, so that the next request for the same mode is also a change.
  useEffect(() => {
    if (requestedMode) {
      setMode(requestedMode);
      navigation.setParams({ mode: undefined });
    }
  }, [requestedMode, navigation]);

  return (
    <MealLogger
      header={
        <TabHeader
          caption={formatLongDate(today)}
          title="Log a meal"
          trailing={<MyFoodsButton />}
        />
      }
      mode={requestedMode ?? mode}
      isStartRequested={requestedMode !== undefined}
      onModeChange={setMode}
    />
  );
}
