import type { Targets } from '@katori/core/schemas/profile.schemas';
import type { ReactElement } from 'react';
import { getVolumeUnitLabel } from '../../helpers/measurement.helper';
import type { TargetsForm } from '../../hooks/useTargetsForm';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FormField } from '../FormField';
import { Row } from '../Row';

export function TargetFields({ targetsForm }: { targetsForm: TargetsForm }): ReactElement {
  const renderField = (name: keyof Targets, label: string, unit: string) => (
    <FormField
      control={targetsForm.form.control}
      name={name}
      label={label}
      unit={unit}
      keyboardType="decimal-pad"
      selectTextOnFocus
      fill
      onChangeText={() => targetsForm.handleFieldChange(name)}
    />
  );
  return (
    <Card title="Your own targets">
      <AppText variant="detail" color="textMuted">
        Carbs, fat and fiber follow your calories unless you type your own.
      </AppText>
      <Row align="flex-start">
        {renderField('calorieGoal', 'Calories', 'kcal')}
        {renderField('proteinG', 'Protein', 'g')}
      </Row>
      <Row align="flex-start">
        {renderField('carbsG', 'Carbs', 'g')}
        {renderField('fatG', 'Fat', 'g')}
      </Row>
      <Row align="flex-start">
        {renderField('fiberG', 'Fiber', 'g')}
        {renderField('waterGoalMl', 'Water', getVolumeUnitLabel(targetsForm.volumeUnit))}
      </Row>
    </Card>
  );
}
