import { addDaysToDate } from '@katori/core/days/localDate';
import { type ReactElement, useState } from 'react';
import { Button } from '../components/Button';
import { LoadBoundary } from '../components/LoadBoundary';
import { AveragesCard } from '../components/Progress/AveragesCard';
import { InsightsCard } from '../components/Progress/InsightsCard';
import { WeeklyReviewCard } from '../components/Progress/WeeklyReviewCard';
import { WeightCard } from '../components/Progress/WeightCard';
import { WeightDialog } from '../components/Progress/WeightDialog';
import { WeightTargetNotice } from '../components/Progress/WeightTargetNotice';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { TabHeader } from '../components/TabHeader';
import { formatShortDate } from '../helpers/date.helper';
import { useDaySummaries } from '../hooks/useDaySummaries';
import { useTargetInputs } from '../hooks/useTargetInputs';
import { useTargets } from '../hooks/useTargets';
import { useToday } from '../hooks/useToday';
import { useWeights } from '../hooks/useWeights';

const PERIOD_OPTIONS = [7, 30, 90].map(dayCount => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

export function ProgressScreen(): ReactElement {
  const [dayCount, setDayCount] = useState(30);
  const [isAddingWeight, setIsAddingWeight] = useState(false);
  const today = useToday();
  const from = addDaysToDate(today, -dayCount);
  const targets = useTargets(today);
  const inputs = useTargetInputs();
  const { weights, ...weightsState } = useWeights();
  const { summaries, ...summariesState } = useDaySummaries(from, addDaysToDate(today, -1));

  const header = (
    <TabHeader
      caption={`${formatShortDate(from)} to ${formatShortDate(today)}`}
      title="Your progress"
      trailing={
        <Button
          label="Weight"
          aria-label="Add weight"
          icon="plus"
          variant="soft"
          size="small"
          onPress={() => setIsAddingWeight(true)}
        />
      }
    />
  );
  return (
    <Screen header={header}>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <LoadBoundary loadStates={[weightsState, summariesState]}>
        {inputs && <WeightTargetNotice inputs={inputs} />}
        <WeightCard weights={weights} from={from} to={today} />
        <AveragesCard summaries={summaries} targets={targets} />
        <InsightsCard />
        {inputs && <WeeklyReviewCard inputs={inputs} />}
      </LoadBoundary>
      {isAddingWeight && <WeightDialog onClose={() => setIsAddingWeight(false)} />}
    </Screen>
  );
}
