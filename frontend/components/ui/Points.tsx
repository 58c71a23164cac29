import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colours';
import type { IconName } from '@/constants/looks';

import { Card } from './Card';
import { LineIcon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

interface Mark {
  icon: IconName;
  tone?: Tone;
}

export function Point({
  icon,
  tone,
  variant,
  children,
}: Mark & { variant?: 'small'; children: string }) {
  return (
    <Inline gap={variant && 'sm'} style={styles.point}>
      <LineIcon name={icon} tone={tone} beside={children} variant={variant} />
      <Text variant={variant}>{children}</Text>
    </Inline>
  );
}

interface Props extends Mark {
  caption: string;
  points: string[];
}

/** A card of short statements, each behind the same mark. */
export function Points({ caption, icon, tone, points }: Props) {
  return (
    <Card caption={caption}>
      {points.map((point) => (
        <Point key={point} icon={icon} tone={tone}>
          {point}
        </Point>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' } });
