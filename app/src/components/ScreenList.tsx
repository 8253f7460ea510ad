import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/layout';

/** A virtualised list that fills a `Screen` with neither footer nor tab bar. */
export function ScreenList<Item>(props: FlatListProps<Item>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <FlatList
      windowSize={5}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
