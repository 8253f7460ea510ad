import { parseLocalDate } from '@katori/core/days/localDate';
import type { CalculatedTargets, TargetInputs } from '@katori/core/targets/calculateTargets';
import { MIN_LOGGED_DAY_COUNT, MIN_WEIGH_IN_COUNT } from '@katori/core/targets/weeklyReview';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { formatWeightChange } from '../../helpers/measurement.helper';
import { formatCount, formatKcal, formatNumber } from '../../helpers/number.helper';
import { showToast } from '../../helpers/toast.helper';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useDismissedNotice } from '../../hooks/useDismissedNotice';
import { useProfile } from '../../hooks/useProfile';
import { useTargets } from '../../hooks/useTargets';
import { useToday } from '../../hooks/useToday';
import { useWeeklyReview } from '../../hooks/useWeeklyReview';
import { saveTargets } from '../../store/diaryThunks';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { LoadBoundary } from '../LoadBoundary';
import { SafetyNotices } from '../Profile/SafetyNotices';
import { Row } from '../Row';
import { StatTile } from '../StatTile';

function ReviewOffer({ offer }: { offer: CalculatedTargets }): ReactElement | null {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { calorieGoal } = useTargets(today);
  const isoWeek = format(parseLocalDate(today), 'RRRR-II');
  const { isDismissed, dismissNotice } = useDismissedNotice(`weeklyReview:${isoWeek}`);
  if (isDismissed) {
    return null;
  }
  const acceptOffer = async () => {
    if (await dispatch(saveTargets({ ...offer.targets, date: today, edited: true }))) {
      showToast({ tone: 'success', message: 'Your new goal applies from today.' });
    }
  };
  return (
    <Card variant="tinted">
      <AppText>
        A goal of <AppText weight="bold">{formatKcal(offer.targets.calorieGoal)}</AppText> would
        suit you better than {formatKcal(calorieGoal)}.
      </AppText>
      <SafetyNotices rules={offer.appliedRules} />
      <Row align="stretch">
        <Button label="Keep mine" variant="outline" fill onPress={dismissNotice} />
        <Button label="Use new goal" fill onPress={acceptOffer} />
      </Row>
    </Card>
  );
}

export function WeeklyReviewCard({ inputs }: { inputs: TargetInputs }): ReactElement {
  const unit = useProfile().units.weight;
  const { review, ...loadState } = useWeeklyReview(inputs);
  return (
    <Card title="Weekly review">
      <LoadBoundary loadStates={[loadState]}>
        {review.status === 'insufficientData' && (
          <AppText variant="detail" color="textMuted">
            Too little data to estimate what you burn. It takes {MIN_WEIGH_IN_COUNT} weigh-ins
            spread over two weeks, with most days between them (at least {MIN_LOGGED_DAY_COUNT})
            fully logged. Your last four weeks have {formatCount(review.weighInCount, 'weigh-in')}{' '}
            and {formatCount(review.loggedDayCount, 'full day')}.
          </AppText>
        )}
        {review.status === 'implausible' && (
          <AppText variant="detail" color="textMuted">
            Your meals and weights don’t add up to a believable estimate yet. Check for missed meals
            or a mistyped weight.
          </AppText>
        )}
        {review.status === 'ready' && (
          <>
            <Row gap="xs">
              <StatTile label="You eat" value={formatNumber(review.intakeKcal)} note="kcal a day" />
              <StatTile
                label="You burn about"
                value={formatNumber(review.expenditureKcal)}
                note="kcal a day"
              />
            </Row>
            <AppText variant="caption" color="textMuted">
              Estimated from {formatCount(review.loggedDayCount, 'logged day')} and your weekly
              weight trend: {formatWeightChange(review.weeklyChangeKg, unit).toLowerCase()}.
            </AppText>
            {review.offer && <ReviewOffer offer={review.offer} />}
          </>
        )}
      </LoadBoundary>
    </Card>
  );
}
