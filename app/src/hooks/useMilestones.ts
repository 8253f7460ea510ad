import { selectMilestones } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

/** Returns the day counts of the streak milestones already celebrated. */
export function useMilestones(): number[] {
  return useAppSelector(selectMilestones);
}
