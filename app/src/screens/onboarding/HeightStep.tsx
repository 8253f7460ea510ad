import { zodResolver } from '@hookform/resolvers/zod';
import { convertToCm } from '@katori/core/body/units';
import { RANGES } from '@katori/core/schemas/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { OnboardingFrame } from '../../components/Onboarding/OnboardingFrame';
import { ReadoutField } from '../../components/Onboarding/ReadoutField';
import { Ruler } from '../../components/Onboarding/Ruler';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { HEIGHT_UNIT_OPTIONS } from '../../constants/profileOptions';
import { createHeightSchema, getHeightText } from '../../helpers/measurementField.helper';
import { useOnboardingStep } from '../../hooks/useOnboardingStep';
import type { OnboardingStepProps } from '../../types/onboarding.types';

export function HeightStep({ answers, onAnswer }: OnboardingStepProps): ReactElement {
  const { openNextStep } = useOnboardingStep();
  const unit = answers.units.height;
  const heightSchema = createHeightSchema(unit);
  const { control, handleSubmit, reset, watch } = useForm({
    resolver: zodResolver(z.object({ height: heightSchema })),
    defaultValues: { height: getHeightText(answers.heightCm) },
  });
  const heightCm = heightSchema.safeParse(watch('height')).data;
  const cmPerTick = unit === 'cm' ? 1 : convertToCm({ feet: 0, inches: 1 });
  const setHeight = (cm: number) => reset({ height: getHeightText(cm) });
  const submitForm = handleSubmit(({ height }) => {
    onAnswer({ heightCm: height });
    openNextStep();
  });

  return (
    <OnboardingFrame
      question="How tall are you?"
      explanation="Slide the ruler, or tap the number to type."
      onContinue={submitForm}
    >
      <SegmentedControl
        label="Height unit"
        options={HEIGHT_UNIT_OPTIONS}
        value={unit}
        onChange={height => {
          setHeight(heightCm ?? answers.heightCm);
          onAnswer({ units: { ...answers.units, height } });
        }}
      />
      {unit === 'cm' ? (
        <ReadoutField
          control={control}
          name="height.cm"
          label="Height"
          unit="cm"
          onSubmitEditing={submitForm}
        />
      ) : (
        <Row align="flex-start">
          <ReadoutField control={control} name="height.feet" label="Feet" unit="ft" fill />
          <ReadoutField control={control} name="height.inches" label="Inches" unit="in" fill />
        </Row>
      )}
      <Ruler
        key={unit}
        scale={unit === 'cm' ? 'decimal' : 'inches'}
        range={{
          min: Math.ceil(RANGES.heightCm.min / cmPerTick),
          max: Math.floor(RANGES.heightCm.max / cmPerTick),
        }}
        value={heightCm && heightCm / cmPerTick}
        onChange={tick => setHeight(tick * cmPerTick)}
      />
    </OnboardingFrame>
  );
}
