import { zodResolver } from '@hookform/resolvers/zod';
import { parseNumber } from '@katori/core/numbers/parseNumber';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { OnboardingFrame } from '../../components/Onboarding/OnboardingFrame';
import { ReadoutField } from '../../components/Onboarding/ReadoutField';
import { Ruler } from '../../components/Onboarding/Ruler';
import { SegmentedControl } from '../../components/SegmentedControl';
import { WEIGHT_UNIT_OPTIONS } from '../../constants/profileOptions';
import {
  createWeightSchema,
  getWeightRange,
  getWeightText,
} from '../../helpers/measurementField.helper';
import { useOnboardingStep } from '../../hooks/useOnboardingStep';
import type { OnboardingStepProps } from '../../types/onboarding.types';

export function WeightStep({ answers, onAnswer }: OnboardingStepProps): ReactElement {
  const { openNextStep } = useOnboardingStep();
  const unit = answers.units.weight;
  const range = getWeightRange(unit);
  const weightSchema = createWeightSchema(unit);
  const { control, handleSubmit, reset, watch } = useForm({
    resolver: zodResolver(z.object({ weight: weightSchema })),
    defaultValues: { weight: getWeightText(answers.weightKg, unit) },
  });
  const weightText = watch('weight');
  const submitForm = handleSubmit(({ weight }) => {
    onAnswer({ weightKg: weight });
    openNextStep();
  });

  return (
    <OnboardingFrame
      question="What do you weigh?"
      explanation="Slide the ruler, or tap the number to type."
      onContinue={submitForm}
    >
      <SegmentedControl
        label="Weight unit"
        options={WEIGHT_UNIT_OPTIONS}
        value={unit}
        onChange={newUnit => {
          const weightKg = weightSchema.safeParse(weightText).data ?? answers.weightKg;
          reset({ weight: getWeightText(weightKg, newUnit) });
          onAnswer({ units: { ...answers.units, weight: newUnit } });
        }}
      />
      <ReadoutField
        control={control}
        name="weight"
        label="Weight"
        unit={unit}
        onSubmitEditing={submitForm}
      />
      <Ruler
        key={unit}
        range={{ min: Math.ceil(range.min), max: Math.floor(range.max) }}
        value={parseNumber(weightText)}
        onChange={weight => reset({ weight: String(weight) })}
      />
    </OnboardingFrame>
  );
}
