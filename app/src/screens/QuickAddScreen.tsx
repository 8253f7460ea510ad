import { zodResolver } from '@hookform/resolvers/zod';
import { getMealSlot } from '@katori/core/meals/mealTime';
import { createQuickAdd } from '@katori/core/meals/quickAdd';
import { mealTypeSchema } from '@katori/core/schemas/common.schemas';
import { MAX_NAME_LENGTH } from '@katori/core/schemas/limits';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../components/Card';
import { NutrientFields } from '../components/Foods/NutrientFields';
import { FormField } from '../components/FormField';
import { FormScreen } from '../components/FormScreen';
import { MealTypeChips } from '../components/Meal/MealTypeChips';
import { getNutrientFieldValues, nutrientFieldsSchema } from '../helpers/foodForm.helper';
import { useDiaryClock } from '../hooks/useDiaryClock';
import { useMealActions } from '../hooks/useMealActions';
import type { MainScreenProps } from '../navigation/navigation.types';

const formSchema = nutrientFieldsSchema.extend({ name: z.string(), type: mealTypeSchema });

export function QuickAddScreen({ route }: MainScreenProps<'QuickAdd'>): ReactElement {
  const { logFoods } = useMealActions();
  const readClock = useDiaryClock();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', type: getMealSlot(readClock()).type, ...getNutrientFieldValues() },
  });
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  const submitForm = form.handleSubmit(({ name, type, ...nutrients }) =>
    logFoods([createQuickAdd(nutrients, name)], { type, date: route.params.date }),
  );
  return (
    <FormScreen title="Quick add" hasUnsavedChanges={form.formState.isDirty} onSave={submitForm}>
      <MealTypeChips value={typeField.value} onChange={typeField.onChange} />
      <Card>
        <FormProvider {...form}>
          <NutrientFields autoFocus />
        </FormProvider>
        <FormField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Optional"
          hint="With a name, it joins your recent foods."
          maxLength={MAX_NAME_LENGTH}
        />
      </Card>
    </FormScreen>
  );
}
