import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { colours, type Tone } from '@/constants/colours';
import { EMERGENCY_BUTTON_SIZE, radius, space, WIDEST_CONTENT } from '@/constants/layout';
import { useNarrowLine } from '@/hooks/use-line-width';
import { useOverlays } from '@/stores/overlays';

function toastIn(tone: Tone) {
  return function ToastCard({
    text1 = '',
    position,
    isVisible,
    onPress,
  }: ToastConfigParams<unknown>) {
    const marginBottom = useOverlays(({ bottomBars }) => bottomBars) + space.md;
    const clearOfButton = useNarrowLine() ? styles.above : styles.beside;
    // The library only slides a toast off screen, where a screen reader would still find it.
    if (!isVisible) return null;
    return (
      <View
        role="status"
        style={[styles.margins, position === 'bottom' && [clearOfButton, { marginBottom }]]}
      >
        <Touchable onPress={onPress} style={styles.raised}>
          <Notice tone={tone} body={text1} />
        </Touchable>
      </View>
    );
  };
}

const CONFIG: ToastConfig = {
  error: toastIn('red'),
  success: toastIn('green'),
  info: toastIn('blue'),
};

export function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={CONFIG} topOffset={top + space.md} bottomOffset={0} />;
}

const styles = StyleSheet.create({
  margins: {
    width: '100%',
    maxWidth: WIDEST_CONTENT,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  beside: { paddingRight: space.lg + EMERGENCY_BUTTON_SIZE + space.sm },
  above: { paddingBottom: EMERGENCY_BUTTON_SIZE + space.sm },
  raised: { borderRadius: radius.card, boxShadow: `0 4px 16px ${colours.shadow}` },
});
