import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colours, tones, type Colour, type Tone } from '@/constants/colours';
import { radius } from '@/constants/layout';
import type { IconName } from '@/constants/looks';
import type { TextVariant } from '@/constants/type';
import { useLargeText } from '@/hooks/use-line-width';

import { fontFor, largestScaleFor } from './Text';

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

interface LineIconProps extends Props {
  beside: string;
  variant?: TextVariant;
}

/** An icon that stays level with the first line of a text, in any script and at any size. */
export function LineIcon({ beside, variant = 'body', ...icon }: LineIconProps) {
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, largestScaleFor(variant));
  return (
    <View style={[styles.line, { minHeight: fontFor(beside, variant).lineHeight * scale }]}>
      <Icon {...icon} />
    </View>
  );
}

type BadgeProps = Props & { isRound?: boolean };

/** An icon on a tinted square, or on a disc. */
export function IconBadge({ name, size = 44, tone, isRound }: BadgeProps) {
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

/** A badge at the head of a line. At large text sizes it gives its room to the words. */
export function LeadingBadge(badge: BadgeProps) {
  return useLargeText() ? null : <IconBadge {...badge} />;
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
