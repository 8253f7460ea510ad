import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../constants/layout';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  fill?: boolean;
}

export function Column({ gap, align, fill, style, ...viewProps }: ColumnProps): ReactElement {
  const layout = { gap: gap && spacing[gap], alignItems: align };
  return <View {...viewProps} style={[layout, fill && styles.fill, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
