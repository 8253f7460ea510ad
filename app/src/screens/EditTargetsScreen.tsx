import { calculateTargets } from '@katori/core/targets/calculateTargets';
import type { ReactElement } from 'react';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { FormScreen } from '../components/FormScreen';
import { SafetyNotices } from '../components/Profile/SafetyNotices';
import { TargetFields } from '../components/Profile/TargetFields';
import { formatKcal } from '../helpers/number.helper';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useProfile } from '../hooks/useProfile';
import { useTargetInputs } from '../hooks/useTargetInputs';
import { useTargets } from '../hooks/useTargets';
import { areTargetsEqual, useTargetsForm } from '../hooks/useTargetsForm';
import { useToday } from '../hooks/useToday';
import type { MainScreenProps } from '../navigation/navigation.types';
import { saveTargets } from '../store/diaryThunks';

export function EditTargetsScreen({ navigation }: MainScreenProps<'EditTargets'>): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const currentTargets = useTargets(today);
  const inputs = useTargetInputs();
  const suggestion = inputs && calculateTargets(inputs);
  const targetsForm = useTargetsForm(currentTargets, useProfile().units.volume);

  const submitForm = targetsForm.form.handleSubmit(async targets => {
    const edited = !areTargetsEqual(targets, suggestion?.targets);
    if (await dispatch(saveTargets({ ...targets, date: today, edited }))) {
      navigation.popToTop();
    }
  });

  return (
    <FormScreen
      title="Edit targets"
      hasUnsavedChanges={!areTargetsEqual(currentTargets, targetsForm.validTargets)}
      onSave={submitForm}
    >
      {suggestion && !areTargetsEqual(suggestion.targets, currentTargets) && (
        <Card variant="tinted">
          <AppText>
            For your profile and latest weight we suggest{' '}
            {formatKcal(suggestion.targets.calorieGoal)} and {suggestion.targets.proteinG} g of
            protein.
          </AppText>
          <Button
            label="Use suggested targets"
            variant="outline"
            onPress={() => targetsForm.setTargets(suggestion.targets)}
          />
        </Card>
      )}
      <SafetyNotices rules={suggestion?.appliedRules ?? []} />
      <TargetFields targetsForm={targetsForm} />
      <AppText variant="detail" color="textMuted" align="center">
        New targets apply from today. Earlier days keep theirs.
      </AppText>
    </FormScreen>
  );
}
