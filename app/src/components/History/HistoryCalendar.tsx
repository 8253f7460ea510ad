import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { DaySummary } from '@katori/core/schemas/diary.schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { fonts, MAX_FIXED_FONT_SCALE } from '../../constants/typography';
import { formatLongDate } from '../../helpers/date.helper';
import { formatKcal } from '../../helpers/number.helper';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const THEME: CalendarProps['theme'] = {
  monthTextColor: colors.primary,
  textMonthFontFamily: fonts.bold,
  textMonthFontWeight: undefined,
  textMonthFontSize: 18,
  textSectionTitleColor: colors.textMuted,
  textDayHeaderFontFamily: fonts.regular,
  textDayHeaderFontSize: 12,
  weekVerticalMargin: 1,
};

interface CalendarDayProps {
  date: DateData;
  today: LocalDate;
  summary: DaySummary | undefined;
  onPress: (date: LocalDate) => void;
}

function CalendarDay({
  date: { dateString, day },
  today,
  summary,
  onPress,
}: CalendarDayProps): ReactElement {
  const textProps = {
    color: summary?.goalMet ? 'textOnFill' : 'text',
    maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
  } as const;
  return (
    <Touchable
      aria-label={`${formatLongDate(dateString)}, ${summary ? formatKcal(summary.kcal) : 'nothing logged'}`}
      disabled={dateString > today && !summary}
      onPress={() => onPress(dateString)}
      style={[
        styles.day,
        summary && styles.loggedDay,
        summary?.goalMet && styles.goalMetDay,
        dateString === today && styles.today,
      ]}
    >
      <AppText variant="label" {...textProps}>
        {day}
      </AppText>
      {summary && (
        <AppText variant="caption" {...textProps} style={styles.kcal}>
          {Math.round(summary.kcal)}
        </AppText>
      )}
    </Touchable>
  );
}

interface HistoryCalendarProps {
  today: LocalDate;
  summaries: readonly DaySummary[];
  onDayPress: (date: LocalDate) => void;
}

export function HistoryCalendar({
  today,
  summaries,
  onDayPress,
}: HistoryCalendarProps): ReactElement {
  const summariesByDate = new Map(summaries.map(summary => [summary.date, summary]));
  const renderDay = ({ date }: { date?: DateData }) =>
    date && (
      <CalendarDay
        date={date}
        today={today}
        summary={summariesByDate.get(date.dateString)}
        onPress={onDayPress}
      />
    );
  return (
    <Card style={styles.card}>
      <Calendar
        testID="calendar"
        initialDate={today}
        firstDay={1}
        hideExtraDays
        theme={THEME}
        dayComponent={renderDay}
        renderArrow={direction => <Icon name={`chevron-${direction}`} size={24} />}
      />
      <AppText variant="caption" color="textMuted" align="center">
        Dark green days are within 10% of your goal.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: spacing.sm },
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minWidth: 0,
    marginHorizontal: 1,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  loggedDay: { backgroundColor: colors.primarySurface },
  goalMetDay: { backgroundColor: colors.primary },
  today: { borderColor: colors.brand },
  kcal: { fontSize: 11 },
});
