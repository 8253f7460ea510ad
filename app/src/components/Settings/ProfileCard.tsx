import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import {
  ACTIVITY_OPTIONS,
  DIET_OPTIONS,
  GOAL_OPTIONS,
  SEX_OPTIONS,
} from '../../constants/profileOptions';
import { MAX_FONT_SCALE } from '../../constants/typography';
import { formatHeight } from '../../helpers/measurement.helper';
import { getOptionLabel } from '../../helpers/option.helper';
import { useProfile } from '../../hooks/useProfile';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Column';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Row';

/** At a font scale of 1. A narrower tile would break "Vegetarian" across lines. */
const MIN_TILE_WIDTH = 110;

function FactTile({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string;
}): ReactElement {
  const minWidth = MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <Column accessible style={[styles.tile, { minWidth }]}>
      <Row gap="xxs">
        <Icon name={icon} size={14} />
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      </Row>
      <AppText variant="rowTitle">{value}</AppText>
    </Column>
  );
}

export function ProfileCard({ onEdit }: { onEdit: () => void }): ReactElement {
  const profile = useProfile();
  return (
    <Card
      title="Profile"
      trailing={
        <Button
          label="Edit profile"
          icon="pencil-outline"
          variant="link"
          size="small"
          onPress={onEdit}
        />
      }
    >
      <Row align="stretch" wrap>
        <FactTile
          icon="flag-outline"
          label="Goal"
          value={getOptionLabel(GOAL_OPTIONS, profile.goal)}
        />
        <FactTile
          icon="run"
          label="Activity"
          value={getOptionLabel(ACTIVITY_OPTIONS, profile.activity)}
        />
        <FactTile icon="leaf" label="Diet" value={getOptionLabel(DIET_OPTIONS, profile.diet)} />
        <FactTile
          icon="human-male-height"
          label="Height"
          value={formatHeight(profile.heightCm, profile.units.height)}
        />
        <FactTile
          icon="account-outline"
          label="Sex"
          value={getOptionLabel(SEX_OPTIONS, profile.sex)}
        />
        <FactTile icon="cake-variant-outline" label="Born" value={String(profile.birthYear)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
});
