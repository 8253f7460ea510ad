import { AccessibilityInfo, Animated } from 'react-native';
import { Notifier } from 'react-native-notifier';
import { Toast, type ToastContent } from '../components/Toast';
import { spacing, TAB_BAR_HEIGHT, TAB_BUTTON_OVERHANG } from '../constants/layout';

const CONFIRMATION_DURATION_MS = 2000;
const READING_DURATION_MS = 6000;

/** Notifier slides in from the top with a negative `translateY`; this mirrors it to the bottom. */
function getContainerStyle(translateY: Animated.Value) {
  return {
    top: 'auto' as const,
    bottom: TAB_BAR_HEIGHT + TAB_BUTTON_OVERHANG + spacing.sm,
    opacity: translateY.interpolate({
      inputRange: [-40, 0],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    }),
    transform: [{ translateY: Animated.multiply(translateY, -1) }],
  };
}

export function showToast(toast: ToastContent): void {
  const isConfirmation = toast.tone === 'success' && !toast.action;
  const hiddenController = new AbortController();
  AccessibilityInfo.announceForAccessibility(toast.message);
  Notifier.showNotification({
    Component: Toast,
    componentProps: { ...toast, hiddenSignal: hiddenController.signal },
    onHidden: () => hiddenController.abort(),
    duration: isConfirmation ? CONFIRMATION_DURATION_MS : READING_DURATION_MS,
    animationDuration: 180,
    swipeEnabled: false,
    hideOnPress: false,
    containerStyle: getContainerStyle,
  });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ tone: 'success', message, action: { label: 'Undo', onPress: onUndo } });
}
