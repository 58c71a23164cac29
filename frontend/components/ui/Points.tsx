import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colours';
import type { IconName } from '@/constants/looks';

import { Card } from './Card';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

interface Props {
  caption: string;
  icon: IconName;
  tone?: Tone;
  points: string[];
}

/** A card of short statements, each behind the same mark. */
export function Points({ caption, icon, tone, points }: Props) {
  return (
    <Card caption={caption}>
      {points.map((point) => (
        <Inline key={point} style={styles.point}>
          <Icon name={icon} tone={tone} />
          <Text>{point}</Text>
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' } });
