import { convertFromKg } from '@katori/core/body/units';
import type { TrendPoint } from '@katori/core/body/weightTrend';
import { addDaysToDate, countDaysBetween } from '@katori/core/days/localDate';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { DisplayUnits } from '@katori/core/schemas/profile.schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G, Path, Polyline } from 'react-native-svg';
import { AreaChart, Grid, YAxis } from 'react-native-svg-charts';
import { colors } from '../../constants/colors';
import { fonts } from '../../constants/typography';
import { formatShortDate } from '../../helpers/date.helper';
import { formatCount } from '../../helpers/number.helper';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';

const CHART_HEIGHT = 170;
const CONTENT_INSET = { top: 10, bottom: 10, left: 6, right: 6 };

interface ChartPoint {
  dayIndex: number;
  weight: number;
  trend: number;
}

/** `AreaChart` injects the scales `x` and `y` and the path `line` into its children. */
interface ChartLinesProps {
  points: ChartPoint[];
  x?: (dayIndex: number) => number;
  y?: (weight: number) => number;
  line?: string;
}

function ChartLines({ points, x, y, line }: ChartLinesProps): ReactElement | null {
  if (!x || !y) {
    return null;
  }
  const trendPoints = points.map(point => `${x(point.dayIndex)},${y(point.trend)}`).join(' ');
  return (
    <G>
      <Polyline
        points={trendPoints}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={2}
        strokeDasharray="5 4"
      />
      <Path d={line} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
      {points.map(point => (
        <Circle
          key={point.dayIndex}
          cx={x(point.dayIndex)}
          cy={y(point.weight)}
          r={3}
          fill={colors.accent}
        />
      ))}
    </G>
  );
}

interface WeightChartProps {
  /** At least one weigh-in between `from` and `to`. */
  trend: readonly TrendPoint[];
  from: LocalDate;
  to: LocalDate;
  unit: DisplayUnits['weight'];
}

export function WeightChart({ trend, from, to, unit }: WeightChartProps): ReactElement {
  const lastDayIndex = countDaysBetween(from, to);
  const points = trend.map(({ date, kg, trendKg }) => ({
    dayIndex: countDaysBetween(from, date),
    weight: convertFromKg(kg, unit),
    trend: convertFromKg(trendKg, unit),
  }));
  const values = points.flatMap(point => [point.weight, point.trend]);
  const min = Math.floor(Math.min(...values) - 0.2);
  const max = Math.ceil(Math.max(...values) + 0.2);
  const axisProps = { contentInset: CONTENT_INSET, numberOfTicks: Math.min(3, max - min) };
  const labelDates = [from, addDaysToDate(from, Math.round(lastDayIndex / 2)), to];

  return (
    <Row
      accessible
      role="img"
      aria-label={`Weight chart with ${formatCount(points.length, 'weigh-in')}`}
      gap="xxs"
      align="flex-start"
    >
      <YAxis
        data={[min, max]}
        {...axisProps}
        svg={{ fill: colors.textMuted, fontSize: 12, fontFamily: fonts.regular }}
        style={styles.axis}
      />
      <Column fill>
        <AreaChart
          data={points}
          xAccessor={({ item }) => item.dayIndex}
          yAccessor={({ item }) => item.weight}
          xMin={0}
          xMax={lastDayIndex}
          yMin={min}
          yMax={max}
          start={min}
          {...axisProps}
          svg={{ fill: colors.brand, fillOpacity: 0.14 }}
          style={styles.chart}
        >
          {/* React 19 ignores the library's defaultProps, so both props are required. */}
          <Grid
            direction="HORIZONTAL"
            belowChart
            svg={{ stroke: colors.borderStrong, strokeDasharray: '3 4' }}
          />
          <ChartLines points={points} />
        </AreaChart>
        <Row justify="space-between">
          {labelDates.map(date => (
            <AppText key={date} variant="caption" color="textMuted">
              {formatShortDate(date)}
            </AppText>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  axis: { width: 26, height: CHART_HEIGHT },
  chart: { height: CHART_HEIGHT },
});
