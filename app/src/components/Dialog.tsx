import type { ReactElement, ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { radii, shadows, spacing } from '../constants/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Row } from './Row';

interface DialogProps {
  /** May be omitted when `children` holds a heading. */
  title?: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  /** `null` leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A press on the backdrop only hides the keyboard, so it never discards typed text. */
export function Dialog({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
}: DialogProps): ReactElement {
  return (
    <Overlay position="center" onClose={onCancel} onBackdropPress={() => Keyboard.dismiss()}>
      <View style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {title !== undefined && (
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          )}
          {message !== undefined && <AppText color="textMuted">{message}</AppText>}
          {children}
        </ScrollView>
        <Row align="stretch">
          {cancelLabel !== null && (
            <Button label={cancelLabel} variant="neutral" fill onPress={onCancel} />
          )}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            fill
            onPress={onConfirm}
          />
        </Row>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    gap: spacing.lg,
    width: '100%',
    maxWidth: 420,
    marginBottom: spacing.xxl,
    padding: spacing.lg,
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
    boxShadow: shadows.dialog,
  },
  content: { gap: spacing.md },
});
