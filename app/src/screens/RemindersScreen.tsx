import { zodResolver } from '@hookform/resolvers/zod';
import { clockTimeSchema } from '@katori/core/schemas/common.schemas';
import { RANGES } from '@katori/core/schemas/limits';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Switch } from 'react-native';
import { z } from 'zod';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { FormField } from '../components/FormField';
import { FormScreen } from '../components/FormScreen';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { Row } from '../components/Row';
import { TimeField } from '../components/TimeField';
import { colors } from '../constants/colors';
import { createNumberFieldSchema } from '../helpers/numberField.helper';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useProfile } from '../hooks/useProfile';
import { useReminderSwitch } from '../hooks/useReminderSwitch';
import { useServices } from '../hooks/useServices';
import type { MainScreenProps } from '../navigation/navigation.types';
import { updateProfile } from '../store/diaryThunks';

const formSchema = z
  .object({
    remindStart: clockTimeSchema,
    remindEnd: clockTimeSchema,
    remindEveryMin: createNumberFieldSchema({
      label: 'The gap',
      range: RANGES.reminderIntervalMinutes,
      unit: 'minutes',
      isInteger: true,
    }),
  })
  .refine(times => times.remindStart !== times.remindEnd, {
    path: ['remindEnd'],
    message: 'Choose different start and end times.',
  });

export function RemindersScreen({ navigation }: MainScreenProps<'Reminders'>): ReactElement {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { remindStart, remindEnd, remindEveryMin } = useProfile();
  const { isOn, isDenied, setRemindersOn } = useReminderSwitch();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { remindStart, remindEnd, remindEveryMin: String(remindEveryMin) },
  });
  const submitForm = handleSubmit(async schedule => {
    if (await dispatch(updateProfile(schedule))) {
      navigation.popToTop();
    }
  });
  const renderTimeField = (name: 'remindStart' | 'remindEnd', label: string) => (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <TimeField label={label} value={field.value} fill onChange={field.onChange} />
      )}
    />
  );

  return (
    <FormScreen title="Water reminders" hasUnsavedChanges={formState.isDirty} onSave={submitForm}>
      <Card>
        <ListRow
          icon="bell-outline"
          title="Remind me to drink"
          description="Stops for the day once you reach your goal"
          trailing={
            <Switch
              accessibilityLabel="Remind me to drink"
              value={isOn}
              trackColor={{ true: colors.accent, false: colors.placeholder }}
              thumbColor={colors.card}
              onValueChange={setRemindersOn}
            />
          }
        />
        {isDenied && (
          <Notice
            tone="warning"
            message="Reminders are off because Katori is not allowed to send notifications."
            action={{ label: 'Open settings', onPress: () => device.openSettings() }}
          />
        )}
      </Card>
      <Card title="Times">
        <Row align="flex-start">
          {renderTimeField('remindStart', 'Start')}
          {renderTimeField('remindEnd', 'End')}
        </Row>
        <FieldError message={formState.errors.remindEnd?.message} />
        <FormField
          control={control}
          name="remindEveryMin"
          label="Remind every"
          unit="minutes"
          keyboardType="number-pad"
          selectTextOnFocus
          hint="For a night shift, choose an end time after midnight."
        />
      </Card>
    </FormScreen>
  );
}
