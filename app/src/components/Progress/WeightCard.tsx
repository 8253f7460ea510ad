import { calculateWeightTrend } from '@katori/core/body/weightTrend';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { WeightLog } from '@katori/core/schemas/diary.schemas';
import { type ReactElement, useMemo } from 'react';
import { formatWeight } from '../../helpers/measurement.helper';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useProfile';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Row } from '../Row';
import { BodyTiles } from './BodyTiles';
import { WeightChart } from './WeightChart';

interface WeightCardProps {
  /** Every weigh-in, oldest first. */
  weights: readonly WeightLog[];
  from: LocalDate;
  to: LocalDate;
}

export function WeightCard({ weights, from, to }: WeightCardProps): ReactElement {
  const navigation = useMainNavigation();
  const unit = useProfile().units.weight;
  const fullTrend = useMemo(() => calculateWeightTrend(weights), [weights]);
  const trend = fullTrend.filter(point => point.date >= from && point.date <= to);
  const first = trend[0];
  const last = trend.at(-1);
  return (
    <Card>
      <BodyTiles
        weightKg={weights.at(-1)?.kg}
        changeKg={first && last && first !== last ? last.kg - first.kg : undefined}
      />
      <Row>
        <AppText role="heading" variant="title" color="primary" fill>
          Weight trend
        </AppText>
        <Button
          label="All weigh-ins"
          variant="link"
          size="small"
          onPress={() => navigation.navigate('Weights')}
        />
      </Row>
      {last ? (
        <>
          <WeightChart trend={trend} from={from} to={to} unit={unit} />
          <AppText variant="caption" color="textMuted">
            {first === last
              ? 'Add another weight in a few days to see your trend.'
              : `Trend weight ${formatWeight(last.trendKg, unit)}. The dashed line evens out daily ups and downs.`}
          </AppText>
        </>
      ) : (
        <EmptyState
          icon="scale-bathroom"
          title="No weigh-ins in this period"
          hint="Tap Weight at the top to add one."
        />
      )}
    </Card>
  );
}
