import { averageNutrients } from '@katori/core/nutrition/totals';
import type { DaySummary } from '@katori/core/schemas/diary.schemas';
import type { Targets } from '@katori/core/schemas/profile.schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MACROS } from '../../constants/nutrients';
import { formatCount, formatKcal, formatNumber } from '../../helpers/number.helper';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

interface AveragesCardProps {
  /** The logged days before today. */
  summaries: readonly DaySummary[];
  targets: Targets;
}

export function AveragesCard({ summaries, targets }: AveragesCardProps): ReactElement {
  const average = averageNutrients(summaries);
  if (!average) {
    return (
      <Card title="Daily average">
        <AppText variant="detail" color="textMuted">
          Log today’s meals and your averages will start tomorrow.
        </AppText>
      </Card>
    );
  }
  return (
    <Card
      title="Daily average"
      trailing={
        <AppText weight="bold" color="calories">
          {formatKcal(average.kcal)}
        </AppText>
      }
    >
      <Row gap="md" wrap>
        {MACROS.map(({ key, label, color }) => (
          <Column key={key} accessible gap="xxs" style={styles.macro}>
            <Row gap="xxs" justify="space-between" wrap>
              <AppText variant="label">{label}</AppText>
              <AppText variant="detail" color="textSecondary">
                {formatNumber(average[key])} / {formatNumber(targets[key])} g
              </AppText>
            </Row>
            <ProgressBar value={average[key]} max={targets[key]} color={color} />
          </Column>
        ))}
      </Row>
      <AppText variant="caption" color="textMuted">
        Over {formatCount(summaries.length, 'logged day')}, not counting today.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  macro: { flexBasis: '40%', flexGrow: 1 },
});
