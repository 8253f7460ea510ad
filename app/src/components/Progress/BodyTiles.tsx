import { getAge, isMinor } from '@katori/core/body/age';
import { type BmiCategory, calculateBmi, classifyBmi } from '@katori/core/body/bmi';
import type { ReactElement } from 'react';
import { formatWeight, formatWeightChange } from '../../helpers/measurement.helper';
import { formatCount } from '../../helpers/number.helper';
import { useProfile } from '../../hooks/useProfile';
import { useStreak } from '../../hooks/useStreak';
import { useToday } from '../../hooks/useToday';
import { Row } from '../Row';
import { StatTile } from '../StatTile';

const BMI_LABELS: Record<BmiCategory, string> = {
  under: 'Under',
  normal: 'Normal',
  over: 'Over',
  obese: 'Obese',
};

function BmiTile({ weightKg }: { weightKg: number }): ReactElement {
  const profile = useProfile();
  const today = useToday();
  const bmi = calculateBmi(weightKg, profile.heightCm);
  const category = isMinor(getAge(profile.birthYear, today)) ? undefined : classifyBmi(bmi);
  return (
    <StatTile
      label="BMI"
      value={bmi.toFixed(1)}
      note={category && BMI_LABELS[category]}
      noteColor={category === 'normal' ? 'primary' : 'warning'}
    />
  );
}

interface BodyTilesProps {
  weightKg: number | undefined;
  /** The change over the selected period; undefined with fewer than two weigh-ins in it. */
  changeKg: number | undefined;
}

export function BodyTiles({ weightKg, changeKg }: BodyTilesProps): ReactElement {
  const unit = useProfile().units.weight;
  const streak = useStreak();
  return (
    <Row gap="xs">
      {weightKg !== undefined && (
        <>
          <StatTile
            label="Weight"
            value={formatWeight(weightKg, unit)}
            note={changeKg === undefined ? undefined : formatWeightChange(changeKg, unit)}
            noteColor="primary"
          />
          <BmiTile weightKg={weightKg} />
        </>
      )}
      <StatTile
        label="Streak"
        value={formatCount(streak.current, 'day')}
        note={`Best ${streak.best}`}
      />
    </Row>
  );
}
