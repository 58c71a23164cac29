import { StyleSheet, useWindowDimensions } from 'react-native';

import { space } from '@/constants/layout';
import type { IconName } from '@/constants/looks';

import { cardSurface } from './Card';
import { IconBadge } from './Icon';
import { Stack, Wrap } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tile {
  icon: IconName;
  label: string;
  hint?: string;
  onPress: () => void;
}

/** Three to a line, or two when they carry hints. Larger text gives each more of the line. */
export function Tiles({ tiles }: { tiles: Tile[] }) {
  const { fontScale } = useWindowDimensions();
  const hinted = { flexBasis: fontScale > 1.3 ? '100%' : '45%', padding: 14 } as const;
  return (
    <Wrap style={styles.grid}>
      {tiles.map(({ icon, label, hint, onPress }) => (
        <Touchable
          key={label}
          onPress={() => onPress()}
          style={[cardSurface, styles.tile, hint ? hinted : styles.bare]}
        >
          <IconBadge name={icon} size={40} />
          <Stack>
            <Text variant={hint ? 'strong' : 'smallStrong'} centred={!hint}>
              {label}
            </Text>
            {hint !== undefined && (
              <Text variant="small" colour="secondary">
                {hint}
              </Text>
            )}
          </Stack>
        </Touchable>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, gap: space.sm, maxWidth: '100%' },
  bare: {
    minWidth: '31.4%',
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});
