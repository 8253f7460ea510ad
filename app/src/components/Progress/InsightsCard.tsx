import { addDaysToDate } from '@katori/core/days/localDate';
import { getInsights, INSIGHT_WINDOW_DAYS } from '@katori/core/insights/insights';
import type { ReactElement } from 'react';
import { useDaySummaries } from '../../hooks/useDaySummaries';
import { useMeals } from '../../hooks/useMeals';
import { useProfile } from '../../hooks/useProfile';
import { useTargetHistory } from '../../hooks/useTargetHistory';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { LoadBoundary } from '../LoadBoundary';
import { Notice } from '../Notice';

export function InsightsCard(): ReactElement {
  const today = useToday();
  const { diet } = useProfile();
  const targetHistory = useTargetHistory();
  const from = addDaysToDate(today, -INSIGHT_WINDOW_DAYS);
  const { summaries, ...summariesState } = useDaySummaries(from, today);
  const { meals, ...mealsState } = useMeals(from, today);
  const insights = getInsights({ today, diet, summaries, meals, targetHistory });
  return (
    <Card title="Insights">
      <LoadBoundary loadStates={[summariesState, mealsState]}>
        {insights.map(insight => (
          <Notice
            key={insight.finding}
            tone={insight.tone}
            title={insight.finding}
            message={insight.suggestion}
          />
        ))}
        {insights.length === 0 && (
          <AppText variant="detail" color="textMuted">
            Log your meals for a few days to see what is going well and what to change.
          </AppText>
        )}
      </LoadBoundary>
    </Card>
  );
}
