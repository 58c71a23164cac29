import { SECOND } from '@neeljyot/domain/dates';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

// Long enough for a slow reader. A tap puts it away sooner.
const SHOWN_FOR = 6 * SECOND;

function show(type: 'error' | 'success' | 'info', message: string, onOpen?: () => void) {
  AccessibilityInfo.announceForAccessibility(message);
  const onPress = () => {
    Toast.hide();
    onOpen?.();
  };
  // At the bottom it covers neither Back nor the title, but a keyboard would hide it there.
  const position = Keyboard.isVisible() ? 'top' : 'bottom';
  Toast.show({ type, position, text1: message, visibilityTime: SHOWN_FOR, onPress });
}

export const hideToast = () => Toast.hide();

export const showError = (message: string) => show('error', message);

export const showNews = (message: string, onOpen: () => void) => show('info', message, onOpen);

export function feelSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}

/** A tick and a haptic, for when something was sent. */
export function showSuccess(message: string): void {
  feelSuccess();
  show('success', message);
}
