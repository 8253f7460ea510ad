import { AccessibilityInfo, Animated } from 'react-native';
import { Notifier } from 'react-native-notifier';
import { Toast, type ToastProps } from '../components/Toast';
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

export function showToast(toast: ToastProps): void {
  const isConfirmation = toast.tone === 'success' && !toast.action;
  AccessibilityInfo.announceForAccessibility(toast.message);
  Notifier.showNotification({
    Component: Toast,
    componentProps: toast,
    duration: isConfirmation ? CONFIRMATION_DURATION_MS : READING_DURATION_MS,
    animationDuration: 180,
    swipeEnabled: false,
    hideOnPress: false,
    containerStyle: getContainerStyle,
  });
}
