import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { ObservableValue } from '../helpers/ObservableValue';

interface OverlayProps {
  position: 'center' | 'bottom';
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  onBackdropPress: () => void;
  children: ReactNode;
}

/** iOS refuses to present a second modal beside an open one. */
export const openOverlayCount = new ObservableValue(0);

/** The modal backdrop of `Dialog` and `Sheet`. It is visible while it is mounted. */
export function Overlay({
  position,
  onClose,
  onBackdropPress,
  children,
}: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    openOverlayCount.setValue(openOverlayCount.getValue() + 1);
    return () => openOverlayCount.setValue(openOverlayCount.getValue() - 1);
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, styles[position], { paddingTop: insets.top + spacing.lg }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onBackdropPress}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  center: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  bottom: { justifyContent: 'flex-end' },
});
