import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { colours, type Tone } from '@/constants/colours';
import { radius, space, WIDEST_CONTENT } from '@/constants/layout';

function toastIn(tone: Tone) {
  return function ToastCard({ text1 = '', isVisible, onPress }: ToastConfigParams<unknown>) {
    // The library only slides a toast off screen, where a screen reader would still find it.
    if (!isVisible) return null;
    return (
      <View role="status" style={styles.margins}>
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
  return <Toast config={CONFIG} topOffset={top + space.md} />;
}

const styles = StyleSheet.create({
  margins: { width: '100%', maxWidth: WIDEST_CONTENT, paddingHorizontal: space.lg },
  raised: { borderRadius: radius.card, boxShadow: `0 4px 16px ${colours.shadow}` },
});
