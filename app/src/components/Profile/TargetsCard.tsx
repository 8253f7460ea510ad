import type { DisplayUnits, Targets } from '@katori/core/schemas/profile.schemas';
import type { ReactElement } from 'react';
import { MACROS } from '../../constants/nutrients';
import { formatVolume } from '../../helpers/measurement.helper';
import { formatKcal } from '../../helpers/number.helper';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DarkPill } from '../DarkPill';
import { DarkTile } from '../DarkTile';
import { Icon } from '../Icon';
import { Row } from '../Row';

interface TargetsCardProps {
  targets: Targets;
  volumeUnit: DisplayUnits['volume'];
  onEdit?: () => void;
}

export function TargetsCard({ targets, volumeUnit, onEdit }: TargetsCardProps): ReactElement {
  return (
    <Card
      variant="dark"
      title="Daily targets"
      trailing={onEdit && <DarkPill label="Edit targets" icon="pencil-outline" onPress={onEdit} />}
    >
      <Row justify="space-between" wrap>
        <AppText variant="display" color="caloriesOnDark">
          {formatKcal(targets.calorieGoal)}
        </AppText>
        <Row gap="xxs">
          <Icon name="cup-water" size={16} color="remainingOnDark" />
          <AppText variant="detail" color="textOnDark">
            {formatVolume(targets.waterGoalMl, volumeUnit)} water
          </AppText>
        </Row>
      </Row>
      <Row gap="xs" wrap>
        {MACROS.map(macro => (
          <DarkTile key={macro.key} label={macro.label} value={`${targets[macro.key]} g`} />
        ))}
      </Row>
    </Card>
  );
}
