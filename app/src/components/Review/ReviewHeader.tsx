import { getMealTimeOnDate } from '@katori/core/meals/mealTime';
import { getMealType } from '@katori/core/meals/mealType';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import {
  formatRelativeDate,
  formatShortDate,
  formatTime,
  parseClockTime,
} from '../../helpers/date.helper';
import { useDiaryClock } from '../../hooks/useDiaryClock';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { ReviewDraft } from '../../hooks/useReviewDraft';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { DateField } from '../DateField';
import { FieldError } from '../FieldError';
import { Icon } from '../Icon';
import { InnerHeader } from '../InnerHeader';
import { Row } from '../Row';
import { TimeField } from '../TimeField';
import { Touchable } from '../Touchable';

interface ReviewHeaderProps {
  title: string;
  review: ReviewDraft;
}

/** The title, and a time pill that toggles the date and time fields. */
export function ReviewHeader({
  title,
  review: { draft, updateDraft },
}: ReviewHeaderProps): ReactElement {
  const today = useToday();
  const readClock = useDiaryClock();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isFutureRefused, setIsFutureRefused] = useState(false);
  const isIconShown = !useIsNarrowScreen();
  const eatenAt = new Date(draft.eatenAt);
  const dateLabel = formatRelativeDate(draft.date, today);

  function changeTime(date: LocalDate, time: Date): void {
    const clock = readClock();
    const mealTime = getMealTimeOnDate(date, time, clock);
    const instant = new Date(mealTime.eatenAt);
    const isDefaultType = draft.type === getMealType(eatenAt, clock.dayStartHour);
    setIsFutureRefused(formatTime(instant) !== formatTime(time) || mealTime.date !== date);
    updateDraft({
      ...mealTime,
      type: isDefaultType ? getMealType(instant, clock.dayStartHour) : draft.type,
    });
  }

  const timePill = (
    <Touchable
      aria-label={`Change date and time, ${dateLabel}, ${formatTime(eatenAt)}`}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.pill}
    >
      {isIconShown && (
        <Icon name={draft.date === today ? 'clock-outline' : 'calendar-outline'} size={16} />
      )}
      <AppText variant="label">
        {draft.date === today ? formatTime(eatenAt) : formatShortDate(draft.date)}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="text" />
    </Touchable>
  );

  return (
    <>
      <InnerHeader title={title} trailing={timePill} />
      {isExpanded && (
        <Column gap="xxs" style={styles.fields}>
          <Row align="flex-start">
            <DateField
              label="Date"
              value={draft.date}
              maximumDate={today}
              fill
              onChange={date => changeTime(date, eatenAt)}
            />
            <TimeField
              label="Time"
              value={lightFormat(eatenAt, 'HH:mm')}
              fill
              onChange={clockTime => changeTime(draft.date, parseClockTime(clockTime))}
            />
          </Row>
          <FieldError
            message={
              isFutureRefused ? 'That is still to come, so the time is set to now.' : undefined
            }
          />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  fields: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
});
