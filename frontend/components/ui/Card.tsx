import { LinearGradient } from 'expo-linear-gradient';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colours } from '@/constants/colours';
import { radius, space } from '@/constants/layout';

import { Caption } from './Text';

/** A white card with padding, and a gap between its children. */
export function Card({ caption, style, children, ...rest }: ViewProps & { caption?: string }) {
  return (
    <View style={[cardSurface, styles.padded, style]} {...rest}>
      {caption !== undefined && <Caption>{caption}</Caption>}
      {children}
    </View>
  );
}

/** A card of rows, with a line between each child and the next. */
export function RowsCard({ caption, children }: { caption?: string; children: ReactNode }) {
  return (
    <View style={cardSurface}>
      {caption !== undefined && (
        <View style={styles.caption}>
          <Caption>{caption}</Caption>
        </View>
      )}
      {/* The first row's line is pulled up out of sight when no caption stands over it. */}
      <View style={caption === undefined && styles.tucked}>
        {Children.map(children, (row) => row && <View style={styles.divided}>{row}</View>)}
      </View>
    </View>
  );
}

/** The one gradient: Welcome, and the amount due. */
export function BrandPanel({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  return (
    <LinearGradient
      colors={[colours.brand, colours.brandDeep]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.panel, styles.padded, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colours.card,
    borderColor: colours.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  panel: { borderRadius: radius.card, backgroundColor: colours.brand },
  caption: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  tucked: { marginTop: -1 },
  divided: { borderTopWidth: 1, borderColor: colours.border },
});

/** For a card that is itself a control. */
export const cardSurface = styles.surface;
