import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/layout';
import { useLargeText } from '@/hooks/use-line-width';

type Props = ViewProps & { gap?: keyof typeof space };

/** Children one under another. With `fills`, it takes the rest of its row. */
export function Stack({ gap, fills, style, ...rest }: Props & { fills?: boolean }) {
  return <View style={[gap && { gap: space[gap] }, fills && styles.fills, style]} {...rest} />;
}

/** Children side by side on one line, such as an icon and its text. */
export function Inline({ gap = 'md', style, ...rest }: Props) {
  const gaps = { rowGap: space[gap], columnGap: space[gap] };
  return <View style={[styles.inline, gaps, style]} {...rest} />;
}

/** Children side by side, moving to a new line when large text or a narrow phone needs it. */
export function Wrap({ gap = 'sm', spread, style, ...rest }: Props & { spread?: boolean }) {
  return <Inline gap={gap} style={[styles.wrap, spread && styles.spread, style]} {...rest} />;
}

/** The words in a `Wrap` that stand beside a value. They wrap for it, until text is too large for that. */
export function Label({ children }: { children: ReactNode }) {
  return <View style={[styles.label, !useLargeText() && styles.yielding]}>{children}</View>;
}

/** Beside its words a button keeps its own width. On a line of its own, it fills the line. */
export function WithButton({ button, children, ...rest }: Props & { button: ReactNode }) {
  return (
    <Wrap {...rest}>
      <View style={styles.words}>{children}</View>
      {button && <View style={styles.button}>{button}</View>}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  label: { flexGrow: 1, maxWidth: '100%' },
  yielding: { flexBasis: '42%' },
  words: { flexGrow: 1000, maxWidth: '100%' },
  button: { flexGrow: 1, maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
});
