import { useEffect, type ReactNode } from 'react';
import { Dimensions, Keyboard, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours } from '@/constants/colours';
import { radius, space, WIDEST_CONTENT } from '@/constants/layout';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

interface Props {
  label: string;
  onClose: () => void;
  /** A sheet rises from the bottom edge; a dialog stands in the middle. */
  shape: 'sheet' | 'dialog';
  children: ReactNode;
}

/** For the root only. It is no native modal, which would cover toasts and the emergency button. */
export function Overlay({ label, onClose, shape, children }: Props) {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 1 : 160;
  // The library measures the window, which on Android can stop short of the system's bars.
  const { height } = Dimensions.get('screen');
  useEffect(() => Keyboard.dismiss(), []);

  return (
    // A phone would flatten this view, and the library's zIndex would then cover the toasts.
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      <Modal
        isVisible
        coverScreen={false}
        deviceHeight={height}
        onBackdropPress={onClose}
        onBackButtonPress={onClose}
        backdropColor={colours.text}
        backdropOpacity={0.5}
        animationIn={shape === 'sheet' ? 'slideInUp' : 'fadeIn'}
        animationInTiming={duration}
        backdropTransitionInTiming={duration}
        style={[styles[shape], { paddingTop: insets.top + space.xl }]}
      >
        <View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            shape === 'sheet' && [styles.risen, { paddingBottom: insets.bottom }],
          ]}
        >
          {children}
        </View>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { margin: 0, justifyContent: 'flex-end' },
  // Clear of the emergency button, even where that stands on a tab bar.
  dialog: { margin: 0, paddingHorizontal: space.lg, paddingBottom: 160 },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDEST_CONTENT,
    borderRadius: radius.sheet,
    backgroundColor: colours.card,
    overflow: 'hidden',
  },
  risen: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
