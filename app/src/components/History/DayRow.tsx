import type { DaySummary } from '@katori/core/schemas/diary.schemas';
import type { ReactElement } from 'react';
import { formatRelativeDate } from '../../helpers/date.helper';
import { formatKcal } from '../../helpers/number.helper';
import { useTargets } from '../../hooks/useTargets';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

function describeResult(
  { kcal, goalMet }: DaySummary,
  calorieGoal: number,
  isToday: boolean,
): string {
  if (goalMet) {
    return 'Goal met';
  }
  const difference = Math.round(kcal) - calorieGoal;
  if (difference > 0) {
    return `${formatKcal(difference)} over goal`;
  }
  return `${formatKcal(-difference)} ${isToday ? 'left' : 'under goal'}`;
}

export function DayRow({
  summary,
  onPress,
}: {
  summary: DaySummary;
  onPress: () => void;
}): ReactElement {
  const { calorieGoal } = useTargets(summary.date);
  const today = useToday();
  const dateText = formatRelativeDate(summary.date, today);
  const result = describeResult(summary, calorieGoal, summary.date === today);
  return (
    <Touchable aria-label={`${dateText}, ${formatKcal(summary.kcal)}, ${result}`} onPress={onPress}>
      <Card variant="item">
        <Row gap="xxs">
          <AppText variant="rowTitle" fill>
            {dateText}
          </AppText>
          <AppText weight="bold" color="calories">
            {formatKcal(summary.kcal)}
          </AppText>
          <Icon name="chevron-right" color="textMuted" />
        </Row>
        <ProgressBar
          value={summary.kcal}
          max={calorieGoal}
          color={summary.goalMet ? 'brand' : 'caloriesOnDark'}
        />
        <AppText variant="caption" color={summary.goalMet ? 'primary' : 'textMuted'}>
          {result}
        </AppText>
      </Card>
    </Touchable>
  );
}
