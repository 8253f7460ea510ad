import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@katori/core/schemas/profile.schemas';
import { calculateTargets, getTargetInputs } from '@katori/core/targets/calculateTargets';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Card } from '../components/Card';
import { FormField } from '../components/FormField';
import { FormScreen } from '../components/FormScreen';
import { Notice } from '../components/Notice';
import { PickerField } from '../components/PickerField';
import { SafetyNotices } from '../components/Profile/SafetyNotices';
import { Row } from '../components/Row';
import {
  ACTIVITY_OPTIONS,
  DIET_OPTIONS,
  GOAL_OPTIONS,
  SEX_OPTIONS,
} from '../constants/profileOptions';
import {
  createBirthYearSchema,
  createHeightSchema,
  getHeightText,
} from '../helpers/measurementField.helper';
import { formatKcal } from '../helpers/number.helper';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useProfile } from '../hooks/useProfile';
import { useTargets } from '../hooks/useTargets';
import { areTargetsEqual } from '../hooks/useTargetsForm';
import { useToday } from '../hooks/useToday';
import { useWeights } from '../hooks/useWeights';
import type { MainScreenProps } from '../navigation/navigation.types';
import { saveTargets, updateProfile } from '../store/diaryThunks';

const PICKERS = [
  { name: 'goal', label: 'Goal', options: GOAL_OPTIONS },
  { name: 'activity', label: 'Activity', options: ACTIVITY_OPTIONS },
  { name: 'diet', label: 'Diet', options: DIET_OPTIONS },
  { name: 'sex', label: 'Sex', options: SEX_OPTIONS },
] as const;

export function EditProfileScreen({ navigation }: MainScreenProps<'EditProfile'>): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const profile = useProfile();
  const currentTargets = useTargets(today);
  const latestWeight = useWeights().weights.at(-1);

  const heightSchema = createHeightSchema(profile.units.height);
  const heightText = getHeightText(profile.heightCm);
  const displayedHeightCm = heightSchema.safeParse(heightText).data;
  const schema = profileSchema.pick({ goal: true, activity: true, diet: true, sex: true }).extend({
    birthYear: createBirthYearSchema(today),
    // The displayed height is rounded; an unchanged field keeps the exact stored value.
    heightCm: heightSchema.transform(cm => (cm === displayedHeightCm ? profile.heightCm : cm)),
  });
  const { control, handleSubmit, formState, watch } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...profile, birthYear: String(profile.birthYear), heightCm: heightText },
  });

  const validChanges = schema.safeParse(watch()).data;
  const suggestion =
    validChanges &&
    latestWeight &&
    calculateTargets(getTargetInputs(validChanges, latestWeight.kg, today));
  const newTargets =
    formState.isDirty && !areTargetsEqual(currentTargets, suggestion?.targets)
      ? suggestion?.targets
      : undefined;

  const submitForm = handleSubmit(async changes => {
    if (!(await dispatch(updateProfile(changes)))) {
      return;
    }
    if (newTargets && !currentTargets.edited) {
      await dispatch(saveTargets({ ...newTargets, date: today, edited: false }));
    }
    navigation.popToTop();
  });

  return (
    <FormScreen title="Edit profile" hasUnsavedChanges={formState.isDirty} onSave={submitForm}>
      <Card>
        {PICKERS.map(({ name, label, options }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <PickerField<string>
                label={label}
                options={options}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
        <FormField
          control={control}
          name="birthYear"
          label="Birth year"
          keyboardType="number-pad"
        />
        {profile.units.height === 'cm' ? (
          <FormField
            control={control}
            name="heightCm.cm"
            label="Height"
            unit="cm"
            keyboardType="decimal-pad"
          />
        ) : (
          <Row align="flex-start">
            <FormField
              control={control}
              name="heightCm.feet"
              label="Feet"
              unit="ft"
              keyboardType="number-pad"
              fill
            />
            <FormField
              control={control}
              name="heightCm.inches"
              label="Inches"
              unit="in"
              keyboardType="decimal-pad"
              fill
            />
          </Row>
        )}
      </Card>
      {newTargets && (
        <Notice
          tone="information"
          message={
            currentTargets.edited
              ? `Your own targets stay as they are. To use the suggested ${formatKcal(newTargets.calorieGoal)}, open Edit targets.`
              : `Saving changes your goal to ${formatKcal(newTargets.calorieGoal)} from today.`
          }
        />
      )}
      <SafetyNotices rules={suggestion?.appliedRules ?? []} />
    </FormScreen>
  );
}
