import { clampNumber } from '@katori/core/numbers/clampNumber';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { formatVolume, formatVolumeNumber } from '../../helpers/measurement.helper';
import { useProfile } from '../../hooks/useProfile';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

export const GLASS_ML = 250;
const MAX_GLASS_COUNT = 40;

interface WaterCardProps {
  waterMl: number;
  waterGoalMl: number;
  onPress?: () => void;
  /** The buttons at the right. */
  children?: ReactNode;
}

export function WaterCard({
  waterMl,
  waterGoalMl,
  onPress,
  children,
}: WaterCardProps): ReactElement {
  const unit = useProfile().units.volume;
  const fullGlassCount = Math.floor(waterMl / GLASS_ML);
  const glassCount = clampNumber(
    fullGlassCount,
    Math.floor(waterGoalMl / GLASS_ML),
    MAX_GLASS_COUNT,
  );
  const label = `Water ${formatVolumeNumber(waterMl, unit)} of ${formatVolume(waterGoalMl, unit)}`;
  const summary = (
    <>
      <Row gap="xs" wrap style={styles.titleRow}>
        <AppText variant="title" color="primary">
          Water
        </AppText>
        <AppText variant="detail" color="textSecondary">
          <AppText variant="label">{formatVolumeNumber(waterMl, unit)}</AppText> /{' '}
          {formatVolume(waterGoalMl, unit)}
        </AppText>
        {onPress && <Icon name="pencil-outline" size={14} />}
      </Row>
      <Row wrap style={styles.glasses}>
        {Array.from({ length: glassCount }, (_, index) =>
          index < fullGlassCount ? (
            <Icon key={index} name="cup" size={17} color="waterIcon" />
          ) : (
            <Icon key={index} name="cup-outline" size={17} color="placeholder" />
          ),
        )}
      </Row>
    </>
  );
  return (
    <Card variant="tinted" style={styles.card}>
      {onPress ? (
        <Touchable
          aria-label={label}
          accessibilityHint="Add another amount or remove an entry"
          onPress={onPress}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <Column accessible role="group" aria-label={label} style={styles.summary}>
          {summary}
        </Column>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  summary: { flex: 1, gap: 2 },
  titleRow: { rowGap: 0 },
  glasses: { gap: 0 },
});
