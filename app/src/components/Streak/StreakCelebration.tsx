import { getNextMilestone } from '@katori/core/streaks/streak';
import LottieView from 'lottie-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import flameAnimation from '../../assets/flame.lottie.json';
import { useStreakCelebration } from '../../hooks/useStreakCelebration';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Dialog } from '../Dialog';

export function StreakCelebration(): ReactElement | null {
  const { dayCount, closeCelebration } = useStreakCelebration();
  if (dayCount === undefined) {
    return null;
  }
  const nextMilestone = getNextMilestone(dayCount);
  return (
    <Dialog
      confirmLabel="Keep going"
      cancelLabel={null}
      onConfirm={closeCelebration}
      onCancel={closeCelebration}
    >
      <Column gap="sm" align="center">
        <Column aria-hidden style={styles.flame}>
          <LottieView source={flameAnimation} autoPlay loop={false} style={styles.flame} />
        </Column>
        <AppText role="heading" variant="display" color="warning" align="center">
          {dayCount}-day streak!
        </AppText>
        <AppText color="textMuted" align="center">
          You have logged a meal {dayCount} days in a row.
          {nextMilestone !== undefined && `\nNext up: ${nextMilestone} days.`}
        </AppText>
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  flame: { width: 160, height: 160 },
});
