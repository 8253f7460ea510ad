import { zodResolver } from '@hookform/resolvers/zod';
import { parseNumber } from '@katori/core/numbers/parseNumber';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { OnboardingFrame } from '../../components/Onboarding/OnboardingFrame';
import { ReadoutField } from '../../components/Onboarding/ReadoutField';
import { YearWheel } from '../../components/Onboarding/YearWheel';
import { createBirthYearSchema, getBirthYearRange } from '../../helpers/measurementField.helper';
import { useOnboardingStep } from '../../hooks/useOnboardingStep';
import { useToday } from '../../hooks/useToday';
import type { OnboardingStepProps } from '../../types/onboarding.types';

export function BirthYearStep({ answers, onAnswer }: OnboardingStepProps): ReactElement {
  const today = useToday();
  const { openNextStep } = useOnboardingStep();
  const { control, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(z.object({ birthYear: createBirthYearSchema(today) })),
    defaultValues: { birthYear: String(answers.birthYear) },
  });
  const submitForm = handleSubmit(answer => {
    onAnswer(answer);
    openNextStep();
  });
  return (
    <OnboardingFrame
      question="When were you born?"
      explanation="Scroll to the year, or tap it to type."
      onContinue={submitForm}
    >
      <ReadoutField
        control={control}
        name="birthYear"
        label="Birth year"
        keyboardType="number-pad"
        onSubmitEditing={submitForm}
      />
      <YearWheel
        range={getBirthYearRange(today)}
        value={parseNumber(watch('birthYear'))}
        onChange={year => setValue('birthYear', String(year), { shouldValidate: true })}
      />
    </OnboardingFrame>
  );
}
