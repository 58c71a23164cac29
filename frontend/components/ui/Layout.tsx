import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/layout';

type Props = ViewProps & { gap?: keyof typeof space };

/** Children one under another. With `fills`, it takes the rest of its row. */
export function Stack({ gap, fills, style, ...rest }: Props & { fills?: boolean }) {
  return <View style={[gap && { gap: space[gap] }, fills && styles.fills, style]} {...rest} />;
}

/** Children side by side on one line, such as an icon and its text. */
export function Inline({ gap = 'md', style, ...rest }: Props) {
  return <View style={[styles.inline, { gap: space[gap] }, style]} {...rest} />;
}

/** Children side by side, moving to a new line when large text or a narrow phone needs it. */
export function Wrap({ gap = 'sm', spread, style, ...rest }: Props & { spread?: boolean }) {
  return <Inline gap={gap} style={[styles.wrap, spread && styles.spread, style]} {...rest} />;
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
