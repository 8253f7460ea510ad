import { getUncelebratedMilestones } from '@katori/core/streaks/streak';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { openOverlayCount } from '../components/Overlay';
import { saveMilestones } from '../store/diaryThunks';
import { useAppDispatch } from './useAppDispatch';
import { useMilestones } from './useMilestones';
import { useServices } from './useServices';
import { useStreak } from './useStreak';

/** iOS does not present a modal while the screen or sheet that saved the meal is still closing. */
const TRANSITION_DELAY_MS = 600;

interface StreakCelebrationState {
  /** The streak length to celebrate, if any. */
  dayCount: number | undefined;
  closeCelebration: () => void;
}

/** Starts a celebration when the streak grows to or past a milestone that has not been celebrated. */
export function useStreakCelebration(): StreakCelebrationState {
  const dispatch = useAppDispatch();
  const { sound } = useServices().device;
  const streakLength = useStreak().current;
  const celebratedMilestones = useMilestones();
  const baselineLength = useRef(streakLength);
  const [dayCount, setDayCount] = useState<number>();
  const overlayCount = useSyncExternalStore(openOverlayCount.subscribe, openOverlayCount.getValue);

  useEffect(() => {
    baselineLength.current = Math.min(baselineLength.current, streakLength);
    const milestones = getUncelebratedMilestones(streakLength, celebratedMilestones);
    if (overlayCount > 0 || !milestones.some(milestone => milestone > baselineLength.current)) {
      return undefined;
    }
    const timer = setTimeout(() => {
      baselineLength.current = streakLength;
      Keyboard.dismiss();
      setDayCount(streakLength);
      void dispatch(saveMilestones(milestones));
      void sound.playStreakSound();
    }, TRANSITION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [streakLength, celebratedMilestones, overlayCount, dispatch, sound]);

  return { dayCount, closeCelebration: () => setDayCount(undefined) };
}
