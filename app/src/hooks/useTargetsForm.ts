import { zodResolver } from '@hookform/resolvers/zod';
import { RANGES } from '@katori/core/schemas/limits';
import {
  type DisplayUnits,
  type Targets,
  targetsSchema,
} from '@katori/core/schemas/profile.schemas';
import { deriveMacroTargets } from '@katori/core/targets/calculateTargets';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { createVolumeSchema, getVolumeText } from '../helpers/measurementField.helper';
import { createNumberFieldSchema } from '../helpers/numberField.helper';

type TargetsText = Record<keyof Targets, string>;

export interface TargetsForm {
  form: UseFormReturn<TargetsText, unknown, Targets>;
  volumeUnit: DisplayUnits['volume'];
  /** The typed targets, or `undefined` while any field is invalid. */
  validTargets: Targets | undefined;
  setTargets: (targets: Targets) => void;
  /** After a calorie or protein change, derives the macros that the user has not typed. */
  handleFieldChange: (name: keyof Targets) => void;
}

const DERIVED_FIELDS = ['carbsG', 'fatG', 'fiberG'] as const;

function createTargetsFormSchema(volumeUnit: DisplayUnits['volume']) {
  const createField = (name: Exclude<keyof Targets, 'waterGoalMl'>, label: string, unit = 'g') =>
    createNumberFieldSchema({ label, range: RANGES[name], unit, isInteger: true });
  return z.object({
    calorieGoal: createField('calorieGoal', 'Calories', 'kcal'),
    proteinG: createField('proteinG', 'Protein'),
    carbsG: createField('carbsG', 'Carbs'),
    fatG: createField('fatG', 'Fat'),
    fiberG: createField('fiberG', 'Fiber'),
    waterGoalMl: createVolumeSchema('Water', RANGES.waterGoalMl, volumeUnit),
  });
}

function getTargetsText(targets: Targets, volumeUnit: DisplayUnits['volume']): TargetsText {
  return {
    calorieGoal: String(targets.calorieGoal),
    proteinG: String(targets.proteinG),
    carbsG: String(targets.carbsG),
    fatG: String(targets.fatG),
    fiberG: String(targets.fiberG),
    waterGoalMl: getVolumeText(targets.waterGoalMl, volumeUnit),
  };
}

/** Returns the macros that differ from their derived value by more than rounding. */
function getCustomisedFields(targets: Targets): (keyof Targets)[] {
  const derivedTargets = deriveMacroTargets(targets.calorieGoal, targets.proteinG);
  return DERIVED_FIELDS.filter(name => Math.abs(targets[name] - derivedTargets[name]) > 1);
}

export function areTargetsEqual(first: Targets, second: Targets | undefined): boolean {
  return targetsSchema.keyof().options.every(name => first[name] === second?.[name]);
}

export function useTargetsForm(
  initialTargets: Targets,
  volumeUnit: DisplayUnits['volume'],
): TargetsForm {
  const schema = createTargetsFormSchema(volumeUnit);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: getTargetsText(initialTargets, volumeUnit),
  });
  const [typedFields] = useState(() => new Set<keyof Targets>(getCustomisedFields(initialTargets)));

  function deriveUntypedFields(): void {
    const { data } = schema.pick({ calorieGoal: true, proteinG: true }).safeParse(form.getValues());
    if (!data) {
      return;
    }
    const derivedTargets = deriveMacroTargets(data.calorieGoal, data.proteinG);
    for (const name of DERIVED_FIELDS.filter(field => !typedFields.has(field))) {
      form.setValue(name, String(derivedTargets[name]));
    }
  }

  return {
    form,
    volumeUnit,
    validTargets: schema.safeParse(form.watch()).data,
    setTargets: targets => {
      typedFields.clear();
      form.reset(getTargetsText(targets, volumeUnit));
    },
    handleFieldChange: name => {
      typedFields.add(name);
      if (name === 'calorieGoal' || name === 'proteinG') {
        deriveUntypedFields();
      }
    },
  };
}
