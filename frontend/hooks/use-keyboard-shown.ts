import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function onShowOrHide(check: () => void) {
  const listeners = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
    Keyboard.addListener(event, check),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

export const useKeyboardShown = () =>
  useSyncExternalStore(onShowOrHide, () => Keyboard.isVisible());
