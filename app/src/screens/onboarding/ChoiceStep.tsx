import type { ReactElement } from 'react';
import { ChoiceList } from '../../components/Onboarding/ChoiceList';
import { OnboardingFrame } from '../../components/Onboarding/OnboardingFrame';
import {
  ACTIVITY_OPTIONS,
  DIET_OPTIONS,
  GOAL_OPTIONS,
  SEX_OPTIONS,
} from '../../constants/profileOptions';
import { useOnboardingStep } from '../../hooks/useOnboardingStep';
import type { OnboardingChoices, OnboardingStepProps } from '../../types/onboarding.types';

const QUESTIONS = {
  sex: {
    question: 'What is your sex?',
    explanation: 'Female and male bodies burn energy at slightly different rates.',
    options: SEX_OPTIONS,
  },
  activity: {
    question: 'How active are you?',
    explanation: 'Pick what is closest to an ordinary week for you.',
    options: ACTIVITY_OPTIONS,
  },
  goal: {
    question: 'What is your goal?',
    explanation: 'This sets your daily calories and protein.',
    options: GOAL_OPTIONS,
  },
  diet: {
    question: 'What do you eat?',
    explanation: 'Suggestions will follow this. You can still log any food.',
    options: DIET_OPTIONS,
  },
};

export function ChoiceStep({
  field,
  answers,
  onAnswer,
}: OnboardingStepProps & { field: keyof OnboardingChoices }): ReactElement {
  const { openNextStep } = useOnboardingStep();
  const { question, explanation, options } = QUESTIONS[field];
  return (
    <OnboardingFrame
      question={question}
      explanation={explanation}
      canContinue={answers[field] !== undefined}
      onContinue={openNextStep}
    >
      <ChoiceList<string>
        options={options}
        value={answers[field]}
        onChange={value => onAnswer({ [field]: value })}
      />
    </OnboardingFrame>
  );
}
