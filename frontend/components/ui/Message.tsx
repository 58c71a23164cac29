import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colours';
import { space } from '@/constants/layout';
import type { IconName } from '@/constants/looks';

import { Figure } from './Figure';
import { IconBadge } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** A large figure between the title and the body. */
  figure?: string;
  body: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands in the middle of a screen: an empty list, an error, or a result. */
export function Message({ icon, tone, title, figure, body, children }: Props) {
  return (
    <Stack gap="lg" style={styles.message}>
      <IconBadge name={icon} tone={tone} size={84} isRound />
      <Stack gap="xs" aria-live="polite" style={styles.wide}>
        <Text role="heading" variant="heading" centred>
          {title}
        </Text>
        {figure !== undefined && <Figure centred>{figure}</Figure>}
        <Text colour="secondary" centred>
          {body}
        </Text>
      </Stack>
      {children && (
        <Stack gap="sm" style={styles.wide}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingTop: space.xl,
    paddingBottom: space.md,
  },
  wide: { alignSelf: 'stretch' },
});
