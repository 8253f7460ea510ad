import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_ITEM_GRAMS } from '@katori/core/schemas/limits';
import {
  type LabelFood,
  servingUnitSchema,
  type UserFood,
} from '@katori/core/schemas/userFood.schemas';
import { findLabelError } from '@katori/core/userFoods/validateUserFood';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../components/Card';
import { NutrientFields } from '../components/Foods/NutrientFields';
import { UserFoodForm } from '../components/Foods/UserFoodForm';
import { FormField } from '../components/FormField';
import { PickerField } from '../components/PickerField';
import { SegmentedControl } from '../components/SegmentedControl';
import {
  createFoodNameSchema,
  getNutrientFieldValues,
  nutrientFieldsSchema,
} from '../helpers/foodForm.helper';
import { createNumberFieldSchema } from '../helpers/numberField.helper';
import { useUserFoodEditor } from '../hooks/useUserFoodEditor';
import type { MainScreenProps } from '../navigation/navigation.types';
import type { Option } from '../types/option.types';

function getBasisOptions(servingUnit: string): Option<LabelFood['basis']>[] {
  return [
    { value: '100g', label: 'Per 100 g' },
    { value: 'serving', label: `Per ${servingUnit}` },
  ];
}

const SERVING_UNIT_OPTIONS = servingUnitSchema.options.map(value => ({ value, label: value }));

function createFormSchema(otherFoods: UserFood[]) {
  return nutrientFieldsSchema
    .extend({
      name: createFoodNameSchema(otherFoods),
      servingGrams: createNumberFieldSchema({
        label: 'A serving',
        range: { min: 0.1, max: MAX_ITEM_GRAMS },
        unit: 'g',
      }),
      servingUnit: servingUnitSchema,
      basis: z.enum(['serving', '100g']),
    })
    .transform(({ name, servingGrams, servingUnit, basis, ...nutrients }, context) => {
      const food: LabelFood = { kind: 'label', name, servingGrams, servingUnit, basis, nutrients };
      const error = findLabelError(food);
      if (error) {
        context.addIssue({ code: 'custom', path: [error.field], message: error.message });
      }
      return food;
    });
}

export function CustomFoodScreen({ route }: MainScreenProps<'CustomFood'>): ReactElement {
  const editor = useUserFoodEditor(route.params?.userFoodId);
  const savedFood = editor.savedFood?.kind === 'label' ? editor.savedFood : undefined;
  const form = useForm({
    resolver: zodResolver(createFormSchema(editor.otherFoods)),
    defaultValues: {
      name: savedFood?.name ?? route.params?.name ?? '',
      servingGrams: String(savedFood?.servingGrams ?? ''),
      servingUnit: savedFood?.servingUnit ?? 'serving',
      basis: savedFood?.basis ?? '100g',
      ...getNutrientFieldValues(savedFood?.nutrients),
    },
  });
  const { control, formState } = form;
  const { field: unitField } = useController({ control, name: 'servingUnit' });
  const { field: basisField } = useController({ control, name: 'basis' });

  return (
    <UserFoodForm
      kindLabel="custom food"
      editor={editor}
      isDirty={formState.isDirty}
      onSave={form.handleSubmit(food => editor.saveFood({ ...food, id: editor.id }))}
    >
      <Card>
        <FormField control={control} name="name" label="Name" placeholder="Almond protein bar" />
        <PickerField
          label="Counted by the"
          options={SERVING_UNIT_OPTIONS}
          value={unitField.value}
          onChange={unitField.onChange}
        />
        <FormField
          control={control}
          name="servingGrams"
          label={`One ${unitField.value}`}
          unit="g or ml"
          inputMode="decimal"
        />
      </Card>
      <Card title="On the label">
        <SegmentedControl
          label="The label’s figures are"
          options={getBasisOptions(unitField.value)}
          value={basisField.value}
          onChange={basisField.onChange}
        />
        <FormProvider {...form}>
          <NutrientFields hasSugarAndSodium />
        </FormProvider>
      </Card>
    </UserFoodForm>
  );
}
