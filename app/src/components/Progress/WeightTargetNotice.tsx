import type { TargetInputs } from '@katori/core/targets/calculateTargets';
import { findWeightTargetOffer } from '@katori/core/targets/weightTargetOffer';
import type { ReactElement } from 'react';
import { formatKcal } from '../../helpers/number.helper';
import { useDismissedNotice } from '../../hooks/useDismissedNotice';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useTargets } from '../../hooks/useTargets';
import { useToday } from '../../hooks/useToday';
import { useWeeklyReview } from '../../hooks/useWeeklyReview';
import { useWeights } from '../../hooks/useWeights';
import { Notice } from '../Notice';

export function WeightTargetNotice({ inputs }: { inputs: TargetInputs }): ReactElement | null {
  const navigation = useMainNavigation();
  const currentTargets = useTargets(useToday());
  const offer = findWeightTargetOffer(inputs, currentTargets, useWeights().weights);
  const { isDismissed, dismissNotice } = useDismissedNotice(
    `weightTargets:${Math.round(inputs.weightKg)}`,
  );
  // The weekly review's estimate replaces the formula, so that two offers never disagree.
  const hasEstimate = useWeeklyReview(inputs).review.status === 'ready';
  if (!offer || isDismissed || hasEstimate) {
    return null;
  }
  return (
    <Notice
      tone="information"
      message={`At your new weight we suggest ${formatKcal(offer.calorieGoal)} a day.`}
      action={{ label: 'Review', onPress: () => navigation.navigate('EditTargets') }}
      onDismiss={dismissNotice}
    />
  );
}
