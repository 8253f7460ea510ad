import { zodResolver } from '@hookform/resolvers/zod';
import type { WeightLog } from '@katori/core/schemas/diary.schemas';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { formatLongDate } from '../../helpers/date.helper';
import { formatWeight } from '../../helpers/measurement.helper';
import { createWeightSchema, getWeightText } from '../../helpers/measurementField.helper';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { useWeights } from '../../hooks/useWeights';
import { saveWeight } from '../../store/diaryThunks';
import { AppText } from '../AppText';
import { DateField } from '../DateField';
import { Dialog } from '../Dialog';
import { FormField } from '../FormField';

interface WeightDialogProps {
  /** The entry to edit; a new one is added when omitted. */
  entry?: WeightLog;
  onClose: () => void;
}

export function WeightDialog({ entry, onClose }: WeightDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const unit = useProfile().units.weight;
  const [date, setDate] = useState(entry?.date ?? today);
  const existingEntry = useWeights().weights.find(weight => weight.date === date);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ kg: createWeightSchema(unit) })),
    defaultValues: { kg: entry ? getWeightText(entry.kg, unit) : '' },
  });
  const submitForm = handleSubmit(async ({ kg }) => {
    if (await dispatch(saveWeight({ kg, date }))) {
      onClose();
    }
  });
  return (
    <Dialog
      title={entry ? 'Edit weight' : 'Add weight'}
      message={entry && formatLongDate(entry.date)}
      confirmLabel="Save"
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <FormField
        control={control}
        name="kg"
        label="Weight"
        unit={unit}
        keyboardType="decimal-pad"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      {!entry && <DateField label="Date" value={date} maximumDate={today} onChange={setDate} />}
      {!entry && existingEntry && (
        <AppText variant="detail" color="textMuted">
          This replaces the {formatWeight(existingEntry.kg, unit)} saved for that date.
        </AppText>
      )}
    </Dialog>
  );
}
