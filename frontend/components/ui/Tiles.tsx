import { StyleSheet } from 'react-native';

import { space } from '@/constants/layout';
import type { IconName } from '@/constants/looks';
import { useLargeText } from '@/hooks/use-line-width';

import { cardSurface, RowsCard } from './Card';
import { IconBadge } from './Icon';
import { Stack, Wrap } from './Layout';
import { LinkRow } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tile {
  icon: IconName;
  label: string;
  hint?: string;
  onPress: () => void;
}

/** Three to a line, or two when they carry hints. One alone, or at large text sizes, they are rows. */
export function Tiles({ tiles }: { tiles: Tile[] }) {
  if (useLargeText() || tiles.length === 1) {
    return (
      <RowsCard>
        {tiles.map((tile) => (
          <LinkRow key={tile.label} {...tile} />
        ))}
      </RowsCard>
    );
  }
  return (
    <Wrap style={styles.grid}>
      {tiles.map(({ icon, label, hint, onPress }) => (
        <Touchable
          key={label}
          onPress={() => onPress()}
          style={[cardSurface, styles.tile, hint ? styles.hinted : styles.bare]}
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
  hinted: { flexBasis: '45%', padding: 14 },
  bare: {
    minWidth: '31.4%',
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});
