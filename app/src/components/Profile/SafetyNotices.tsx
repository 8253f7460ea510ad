import type { SafetyRule } from '@katori/core/targets/calculateTargets';
import type { ReactElement } from 'react';
import { Notice } from '../Notice';

const MESSAGES: Record<SafetyRule, string> = {
  minor:
    'Under 18 your body is still growing, so we suggest enough to maintain your weight. A doctor can help with weight loss.',
  underweight:
    'Your BMI is under 18.5, so we suggest enough to maintain your weight instead of losing more.',
  calorieFloor:
    'The suggested goal was raised to 1,200 kcal, the lowest Katori sets. Eating less needs a doctor’s care.',
};

export function SafetyNotices({ rules }: { rules: readonly SafetyRule[] }): ReactElement[] {
  return rules.map(rule => <Notice key={rule} tone="information" message={MESSAGES[rule]} />);
}
