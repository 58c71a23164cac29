import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colours, type Colour } from '@/constants/colours';
import { radius, space, TARGET } from '@/constants/layout';
import type { IconName } from '@/constants/looks';
import { useLargeText } from '@/hooks/use-line-width';

import { Icon } from './Icon';
import { Wrap } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: 'brand', ink: 'onBrand' },
  tonal: { fill: 'tonal', ink: 'brandText' },
  danger: { fill: 'danger', ink: 'onBrand' },
  dangerTonal: { fill: 'tonal', ink: 'danger' },
  plain: { ink: 'brandText' },
  onBrand: { fill: 'card', ink: 'brandText' },
  onBrandOutline: { edge: 'onBrand', ink: 'onBrand' },
} satisfies Record<string, Paint>;

interface Paint {
  fill?: Colour;
  edge?: Colour;
  ink: Colour;
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** A fuller name for screen readers, where several buttons share a label. */
  spokenLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  spokenLabel,
  isBusy,
  isDisabled,
}: ButtonProps) {
  const { fill, edge, ink }: Paint = KINDS[kind];
  const hasRoomForIcon = !useLargeText();
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled === true || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colours[fill] },
        edge && { borderColor: colours[edge], borderWidth: 1 },
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && hasRoomForIcon && <Icon name={icon} size={20} colour={ink} />
      )}
      <Text variant="strong" colour={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons that share a line evenly, or stack when their words do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Wrap>
      {Children.map(children, (button) => button && <View style={styles.share}>{button}</View>)}
    </Wrap>
  );
}

/** The round button of a header. */
export function IconButton({
  icon,
  label,
  onPress,
  isBusy,
  isDisabled,
}: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy' | 'isDisabled'> & { icon: IconName }) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled === true || isBusy}
      onPress={() => onPress()}
      style={[styles.round, isDisabled && styles.disabled]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colours.brand} />
      ) : (
        <Icon name={icon} colour="text" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: 88,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.45 },
  share: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  round: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
});
