import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, shadows, spacing } from '../../constants/layout';
import type { Option } from '../../types/option.types';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface ChoiceListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceList<Value>({
  options,
  value,
  onChange,
}: ChoiceListProps<Value>): ReactElement {
  return (
    <Column role="radiogroup" gap="md">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            accessibilityHint={option.description}
            onPress={() => onChange(option.value)}
            style={[styles.choice, isSelected && styles.selectedChoice]}
          >
            {option.icon && (
              <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
                <Icon name={option.icon} size={26} />
              </View>
            )}
            <Column fill>
              <AppText variant="title" color={isSelected ? 'primary' : 'text'}>
                {option.label}
              </AppText>
              {option.description !== undefined && (
                <AppText variant="detail" color="textSecondary">
                  {option.description}
                </AppText>
              )}
            </Column>
            {isSelected && <Icon name="check-circle" size={24} color="accent" />}
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.dialog,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selectedChoice: { borderColor: colors.brand, backgroundColor: colors.primarySurface },
  iconFrame: { padding: 10, borderRadius: radii.card, backgroundColor: colors.primarySurface },
  selectedIconFrame: { backgroundColor: colors.card },
});
