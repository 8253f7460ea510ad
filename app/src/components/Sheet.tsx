import type { ReactElement, ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Row } from './Row';

interface SheetProps {
  title: string;
  closeLabel?: string;
  /** Keeps the height constant while the content changes, as search results do. */
  isFullHeight?: boolean;
  /** Pinned between the title and the scrolling content. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

export function Sheet({
  title,
  closeLabel = 'Close',
  isFullHeight,
  header,
  footer,
  children,
  onClose,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const handleBackdropPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
  return (
    <Overlay position="bottom" onClose={onClose} onBackdropPress={handleBackdropPress}>
      <View
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <Row style={styles.titleRow}>
          <AppText role="heading" variant="title" fill>
            {title}
          </AppText>
          <Button label={closeLabel} variant="link" onPress={onClose} />
        </Row>
        {header && <View style={styles.content}>{header}</View>}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    gap: spacing.sm,
    width: '100%',
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  fullHeight: { flex: 1 },
  titleRow: { paddingTop: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.xxs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
