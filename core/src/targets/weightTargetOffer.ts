import type { WeightLog } from '../schemas/diary.schemas';
import type { DatedTargets, Targets } from '../schemas/profile.schemas';
import { calculateTargets, type TargetInputs } from './calculateTargets';

/** About 1.5 kg of body weight, which is more than day-to-day fluctuation. */
const MIN_CHANGE_KCAL = 20;

/**
 * Returns the targets for the latest weight (`inputs.weightKg`) when the weight has changed enough
 * since `currentTargets` were set. `weights` is ordered oldest first.
 */
export function findWeightTargetOffer(
  inputs: TargetInputs,
  currentTargets: DatedTargets,
  weights: readonly WeightLog[],
): Targets | undefined {
  const { targets } = calculateTargets(inputs);
  const baselineKg =
    weights.filter(weight => weight.date <= currentTargets.date).at(-1)?.kg ?? inputs.weightKg;
  // Edited targets always differ from the formula, so they are no baseline for a weight change.
  const baseline = currentTargets.edited
    ? calculateTargets({ ...inputs, weightKg: baselineKg }).targets
    : currentTargets;
  return Math.abs(targets.calorieGoal - baseline.calorieGoal) >= MIN_CHANGE_KCAL
    ? targets
    : undefined;
}
