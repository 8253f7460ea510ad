import { getTargetInputs, type TargetInputs } from '@katori/core/targets/calculateTargets';
import { useProfile } from './useProfile';
import { useToday } from './useToday';
import { useWeights } from './useWeights';

/** Returns the profile with the latest weight, or `undefined` until a weight has been read. */
export function useTargetInputs(): TargetInputs | undefined {
  const profile = useProfile();
  const today = useToday();
  const latestWeight = useWeights().weights.at(-1);
  return latestWeight && getTargetInputs(profile, latestWeight.kg, today);
}
