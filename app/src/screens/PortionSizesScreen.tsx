import { zodResolver } from '@hookform/resolvers/zod';
import { DEFAULT_PORTION_SIZES } from '@katori/core/foods/unitVolumes';
import { RANGES } from '@katori/core/schemas/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { FormField } from '../components/FormField';
import { FormScreen } from '../components/FormScreen';
import { createNumberFieldSchema } from '../helpers/numberField.helper';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useProfile } from '../hooks/useProfile';
import type { MainScreenProps } from '../navigation/navigation.types';
import { updateProfile } from '../store/diaryThunks';

const formSchema = z.object({
  katoriMl: createNumberFieldSchema({ label: 'A katori', range: RANGES.katoriMl, unit: 'ml' }),
  glassMl: createNumberFieldSchema({ label: 'A glass', range: RANGES.glassMl, unit: 'ml' }),
  rotiGrams: createNumberFieldSchema({ label: 'A roti', range: RANGES.rotiGrams, unit: 'g' }),
});

export function PortionSizesScreen({ navigation }: MainScreenProps<'PortionSizes'>): ReactElement {
  const dispatch = useAppDispatch();
  const sizes = { ...DEFAULT_PORTION_SIZES, ...useProfile().portionSizes };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      katoriMl: String(sizes.katoriMl),
      glassMl: String(sizes.glassMl),
      rotiGrams: String(sizes.rotiGrams),
    },
  });
  const submitForm = handleSubmit(async portionSizes => {
    if (await dispatch(updateProfile({ portionSizes }))) {
      navigation.popToTop();
    }
  });
  const fieldProps = { control, keyboardType: 'decimal-pad', selectTextOnFocus: true } as const;
  return (
    <FormScreen title="My portion sizes" hasUnsavedChanges={formState.isDirty} onSave={submitForm}>
      <AppText color="textMuted">
        Measure once, and “1 katori” will mean yours. Meals you have already saved stay as they are.
      </AppText>
      <Card>
        <FormField
          {...fieldProps}
          name="katoriMl"
          label="Katori"
          unit="ml"
          hint={`Fill it with water to where you serve, then measure. Usually ${DEFAULT_PORTION_SIZES.katoriMl} ml.`}
        />
        <FormField
          {...fieldProps}
          name="glassMl"
          label="Glass"
          unit="ml"
          hint={`For milk, lassi and juice. Usually ${DEFAULT_PORTION_SIZES.glassMl} ml.`}
        />
        <FormField
          {...fieldProps}
          name="rotiGrams"
          label="Roti"
          unit="g"
          hint={`Weigh one cooked roti. Usually ${DEFAULT_PORTION_SIZES.rotiGrams} g.`}
        />
      </Card>
    </FormScreen>
  );
}
