import type { Nutrients } from '@katori/core/schemas/meal.schemas';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormField } from '../FormField';
import { Row } from '../Row';

interface NutrientFieldsProps {
  autoFocus?: boolean;
  hasSugarAndSodium?: boolean;
}

/** The fields of `nutrientFieldsSchema`, for the form of the enclosing `FormProvider`. */
export function NutrientFields({
  autoFocus,
  hasSugarAndSodium,
}: NutrientFieldsProps): ReactElement {
  const { control } = useFormContext<Record<keyof Nutrients, string>>();
  const optionalProps = {
    control,
    inputMode: 'decimal',
    placeholder: 'Optional',
    unit: 'g',
    fill: true,
  } as const;
  return (
    <>
      <FormField
        control={control}
        name="kcal"
        label="Calories"
        unit="kcal"
        inputMode="decimal"
        autoFocus={autoFocus}
      />
      <Row align="flex-start">
        <FormField {...optionalProps} name="proteinG" label="Protein" />
        <FormField {...optionalProps} name="carbsG" label="Carbs" />
      </Row>
      <Row align="flex-start">
        <FormField {...optionalProps} name="fatG" label="Fat" />
        <FormField {...optionalProps} name="fiberG" label="Fiber" />
      </Row>
      {hasSugarAndSodium && (
        <Row align="flex-start">
          <FormField {...optionalProps} name="sugarG" label="Sugar" />
          <FormField {...optionalProps} name="sodiumMg" label="Sodium" unit="mg" />
        </Row>
      )}
    </>
  );
}
