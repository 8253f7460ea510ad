import { zodResolver } from '@hookform/resolvers/zod';
import { createQuickAdd } from '@katori/core/meals/quickAdd';
import { MAX_NAME_LENGTH } from '@katori/core/schemas/limits';
import type { FoodAmount } from '@katori/core/schemas/meal.schemas';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import { getNutrientFieldValues, nutrientFieldsSchema } from '../../helpers/foodForm.helper';
import { Dialog } from '../Dialog';
import { FormField } from '../FormField';
import { NutrientFields } from './NutrientFields';

interface QuickAddDialogProps {
  /** Resolves to false when the amount was not stored, which keeps the dialog open. */
  onSave: (amount: FoodAmount) => Promise<boolean>;
  onClose: () => void;
}

const formSchema = nutrientFieldsSchema.extend({ name: z.string() });

export function QuickAddDialog({ onSave, onClose }: QuickAddDialogProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', ...getNutrientFieldValues() },
  });
  const submitForm = form.handleSubmit(async ({ name, ...nutrients }) => {
    if (await onSave(createQuickAdd(nutrients, name))) {
      onClose();
    }
  });
  return (
    <Dialog title="Quick add" confirmLabel="Save" onConfirm={submitForm} onCancel={onClose}>
      <FormProvider {...form}>
        <NutrientFields autoFocus />
      </FormProvider>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Optional"
        maxLength={MAX_NAME_LENGTH}
      />
    </Dialog>
  );
}
