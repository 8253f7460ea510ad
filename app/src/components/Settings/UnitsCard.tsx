import type { DisplayUnits } from '@katori/core/schemas/profile.schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  HEIGHT_UNIT_OPTIONS,
  VOLUME_UNIT_OPTIONS,
  WEIGHT_UNIT_OPTIONS,
} from '../../constants/profileOptions';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useProfile } from '../../hooks/useProfile';
import { updateProfile } from '../../store/diaryThunks';
import type { Option } from '../../types/option.types';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Row';
import { SegmentedControl } from '../SegmentedControl';

const MEASUREMENTS: {
  key: keyof DisplayUnits;
  label: string;
  options: readonly Option<string>[];
}[] = [
  { key: 'weight', label: 'Weight', options: WEIGHT_UNIT_OPTIONS },
  { key: 'height', label: 'Height', options: HEIGHT_UNIT_OPTIONS },
  { key: 'volume', label: 'Water', options: VOLUME_UNIT_OPTIONS },
];

export function UnitsCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { units } = useProfile();
  return (
    <Card title="Units">
      {MEASUREMENTS.map(({ key, label, options }) => (
        <Row key={key}>
          <AppText variant="rowTitle" fill>
            {label}
          </AppText>
          <View style={styles.control}>
            <SegmentedControl
              label={`${label} unit`}
              options={options}
              value={units[key]}
              onChange={unit => dispatch(updateProfile({ units: { ...units, [key]: unit } }))}
            />
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1.5 },
});
