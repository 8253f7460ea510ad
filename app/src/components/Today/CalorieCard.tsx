import type { DaySummary } from '@katori/core/schemas/diary.schemas';
import type { Targets } from '@katori/core/schemas/profile.schemas';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { ProgressCircle } from 'react-native-svg-charts';
import { type ColorName, colors } from '../../constants/colors';
import { MACROS } from '../../constants/nutrients';
import { MAX_FIXED_FONT_SCALE } from '../../constants/typography';
import { formatKcal, formatNumber } from '../../helpers/number.helper';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { DarkTile } from '../DarkTile';
import { Icon, type IconName } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

const RING_SIZE = 120;

function CalorieRing({ kcal, calorieGoal }: { kcal: number; calorieGoal: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatNumber(kcal)} of ${formatKcal(calorieGoal)} eaten`}
      style={styles.ring}
    >
      <ProgressCircle
        style={styles.ringTrack}
        progress={Math.min(kcal / calorieGoal, 1)}
        strokeWidth={10}
        progressColor={colors.brand}
        backgroundColor={colors.darkBorder}
      />
      <AppText
        variant="display"
        color="caloriesOnDark"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {formatNumber(kcal)}
      </AppText>
      <AppText variant="caption" color="textOnDark" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        / {formatKcal(calorieGoal)}
      </AppText>
    </View>
  );
}

interface CalorieRowProps {
  icon: IconName;
  iconColor: ColorName;
  label: string;
  kcal: number;
}

function CalorieRow({ icon, iconColor, label, kcal }: CalorieRowProps): ReactElement {
  return (
    <Row accessible role="group" aria-label={`${label} ${formatKcal(kcal)}`} gap="xs" wrap>
      <Icon name={icon} size={18} color={iconColor} />
      <AppText color="textOnDark" style={styles.rowLabel}>
        {label}
      </AppText>
      <AppText weight="bold" color="textOnDark">
        {formatNumber(kcal)}
      </AppText>
    </Row>
  );
}

interface CalorieCardProps {
  title: string;
  summary: DaySummary;
  targets: Targets;
  trailing?: ReactNode;
}

export function CalorieCard({ title, summary, targets, trailing }: CalorieCardProps): ReactElement {
  const remainingKcal = targets.calorieGoal - Math.round(summary.kcal);
  return (
    <Card variant="dark" title={title} trailing={trailing}>
      <Row gap="lg">
        <CalorieRing kcal={summary.kcal} calorieGoal={targets.calorieGoal} />
        <Column gap="md" fill>
          <CalorieRow
            icon="lightning-bolt"
            iconColor="brand"
            label="Goal"
            kcal={targets.calorieGoal}
          />
          <CalorieRow
            icon="silverware-fork-knife"
            iconColor="caloriesOnDark"
            label="Eaten"
            kcal={summary.kcal}
          />
          <CalorieRow
            icon="chart-donut"
            iconColor="remainingOnDark"
            label={remainingKcal < 0 ? 'Over' : 'Left'}
            kcal={Math.abs(remainingKcal)}
          />
        </Column>
      </Row>
      {/* iOS cannot dash a single border of a view. */}
      <Svg width="100%" height={2}>
        <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.darkBorder} strokeDasharray="3 3" />
      </Svg>
      <Row gap="xs" align="stretch" wrap>
        {MACROS.map(({ key, label, color }) => (
          <DarkTile
            key={key}
            label={label}
            value={`${formatNumber(summary[key])} / ${formatNumber(targets[key])} g`}
          >
            <ProgressBar
              value={summary[key]}
              max={targets[key]}
              color={color}
              trackColor="darkTrack"
            />
          </DarkTile>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  ringTrack: { position: 'absolute', width: RING_SIZE, height: RING_SIZE },
  rowLabel: { flexGrow: 1 },
});
