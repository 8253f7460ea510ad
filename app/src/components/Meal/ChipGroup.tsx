import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import type { Option } from '../../types/option.types';
import { Chip } from '../Chip';
import { Row } from '../Row';

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: Option<Value>[];
  /** May match no option, as a typed quantity of 3 does. */
  selectedValue: unknown;
  onChange: (value: Value) => void;
}

/** A radio group whose chips wrap when they are many or the text is large. */
export function ChipGroup<Value>({
  label,
  options,
  selectedValue,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} gap="xxs" wrap>
      {options.map(({ label, value }) => (
        <Chip
          key={label}
          label={label}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, maxWidth: '60%', paddingHorizontal: spacing.xs },
});
