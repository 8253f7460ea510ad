import type { Profile } from '@katori/core/schemas/profile.schemas';

export type OnboardingChoices = Pick<Profile, 'sex' | 'activity' | 'goal' | 'diet'>;

/** The measurements start at typical values; the choices start unanswered. */
export type OnboardingAnswers = Partial<OnboardingChoices> &
  Pick<Profile, 'birthYear' | 'heightCm' | 'units'> & { weightKg: number };

export interface OnboardingStepProps {
  answers: OnboardingAnswers;
  onAnswer: (answers: Partial<OnboardingAnswers>) => void;
}
