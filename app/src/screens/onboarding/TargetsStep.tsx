import type { Profile } from '@katori/core/schemas/profile.schemas';
import { calculateTargets, getTargetInputs } from '@katori/core/targets/calculateTargets';
import { predictExpenditure } from '@katori/core/targets/energyExpenditure';
import { type ReactElement, useState } from 'react';
import { CalorieBreakdown } from '../../components/Onboarding/CalorieBreakdown';
import { OnboardingFrame } from '../../components/Onboarding/OnboardingFrame';
import { SafetyNotices } from '../../components/Profile/SafetyNotices';
import { TargetFields } from '../../components/Profile/TargetFields';
import { TargetsCard } from '../../components/Profile/TargetsCard';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { areTargetsEqual, useTargetsForm } from '../../hooks/useTargetsForm';
import { useToday } from '../../hooks/useToday';
import { completeOnboarding } from '../../store/diaryThunks';
import type { OnboardingAnswers } from '../../types/onboarding.types';

const DEFAULT_SETTINGS = {
  remindersOn: false,
  remindStart: '09:00',
  remindEnd: '21:00',
  remindEveryMin: 120,
  dayStartHour: 0,
  portionSizes: {},
} satisfies Partial<Profile>;

export function TargetsStep({ answers }: { answers: Required<OnboardingAnswers> }): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const [isEditing, setIsEditing] = useState(false);
  const { weightKg, ...profileAnswers } = answers;
  const inputs = getTargetInputs(answers, weightKg, today);
  const suggestion = calculateTargets(inputs);
  const targetsForm = useTargetsForm(suggestion.targets, answers.units.volume);

  const submitForm = targetsForm.form.handleSubmit(targets =>
    dispatch(
      completeOnboarding({
        profile: { ...DEFAULT_SETTINGS, ...profileAnswers, createdAt: new Date().toISOString() },
        targets: { ...targets, date: today, edited: !areTargetsEqual(targets, suggestion.targets) },
        weight: { kg: weightKg, date: today },
      }),
    ),
  );

  return (
    <OnboardingFrame
      question="Your plan is ready"
      explanation="Worked out from your body, activity and goal."
      continueLabel="Start tracking"
      onContinue={submitForm}
    >
      <TargetsCard
        targets={targetsForm.validTargets ?? suggestion.targets}
        volumeUnit={answers.units.volume}
        onEdit={isEditing ? undefined : () => setIsEditing(true)}
      />
      <SafetyNotices rules={suggestion.appliedRules} />
      {isEditing ? (
        <TargetFields targetsForm={targetsForm} />
      ) : (
        <CalorieBreakdown
          expenditureKcal={predictExpenditure(inputs)}
          calorieGoal={suggestion.targets.calorieGoal}
        />
      )}
    </OnboardingFrame>
  );
}
