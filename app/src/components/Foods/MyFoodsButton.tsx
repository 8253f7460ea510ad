import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { ReactElement } from 'react';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { Button } from '../Button';

/** `date` is the day to which My foods logs. It defaults to today. */
export function MyFoodsButton({ date }: { date?: LocalDate }): ReactElement {
  const navigation = useMainNavigation();
  return (
    <Button
      label="My foods"
      icon="notebook-outline"
      variant="soft"
      size="small"
      onPress={() => navigation.navigate('MyFoods', { date })}
    />
  );
}
