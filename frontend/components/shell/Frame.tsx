import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours } from '@/constants/colours';
import { space, WIDEST_CONTENT } from '@/constants/layout';
import { setBottomBars } from '@/stores/overlays';

import { Header, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { useTabBarHeight } from './TabBar';

export interface FrameProps extends Partial<HeaderProps> {
  /** The screen's main action: a button, or a `ButtonRow`. It stays above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A header, the offline banner and a footer, around a body that does its own scrolling. */
export function Frame({ title, footer, children, ...header }: FrameProps) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();
  const [footerHeight, setFooterHeight] = useState(0);
  const homeBar = tabBarHeight > 0 ? 0 : insets.bottom;

  const bottomBars = tabBarHeight + (footer ? footerHeight : homeBar);
  useFocusEffect(useCallback(() => setBottomBars(bottomBars), [bottomBars]));

  return (
    // The keyboard covers the home bar, so the room kept for that is given back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={styles.page}>
      <View
        role="main"
        style={[styles.column, { paddingTop: insets.top, paddingBottom: footer ? 0 : homeBar }]}
      >
        {title !== undefined && <Header title={title} {...header} />}
        <OfflineBanner />
        <View style={styles.body}>{children}</View>
        {footer && (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: space.md + homeBar }]}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: WIDEST_CONTENT },
  body: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
});
