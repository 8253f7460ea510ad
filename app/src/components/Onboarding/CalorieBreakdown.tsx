import type { ReactElement } from 'react';
import { formatKcal } from '../../helpers/number.helper';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

function describeAdjustment(adjustmentKcal: number): string {
  if (adjustmentKcal === 0) {
    return 'Eat about the same';
  }
  return `Eat ${formatKcal(Math.abs(adjustmentKcal))} ${adjustmentKcal < 0 ? 'less' : 'more'} than that`;
}

interface CalorieBreakdownProps {
  expenditureKcal: number;
  calorieGoal: number;
}

export function CalorieBreakdown({
  expenditureKcal,
  calorieGoal,
}: CalorieBreakdownProps): ReactElement {
  return (
    <Card title="How it works">
      <ListRow
        icon="fire"
        title={`You burn about ${formatKcal(expenditureKcal)} a day`}
        description="An estimate from your answers"
      />
      <ListRow
        icon="silverware-fork-knife"
        title={describeAdjustment(calorieGoal - Math.round(expenditureKcal))}
        description="A day within 10% of your goal counts as met"
      />
      <ListRow
        icon="scale-bathroom"
        title="Weigh in once or twice a week"
        description="After two weeks, Progress checks the estimate against your results"
      />
    </Card>
  );
}
