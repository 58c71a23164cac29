import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { colours, tones, type Colour, type Tone } from '@/constants/colours';
import { radius } from '@/constants/layout';
import type { IconName } from '@/constants/looks';

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 22, colour = 'brandText', tone }: Props & { colour?: Colour }) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].text : colours[colour]}
    />
  );
}

/** An icon on a tinted square, or on a disc. */
export function IconBadge({ name, size = 44, tone, isRound }: Props & { isRound?: boolean }) {
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? radius.round : radius.control,
    backgroundColor: tone ? tones[tone].fill : colours.brandTint,
    borderColor: tone ? tones[tone].border : colours.brandTint,
  };
  return (
    <View style={[styles.badge, shape]}>
      <Icon name={name} size={Math.round(size * 0.52)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
