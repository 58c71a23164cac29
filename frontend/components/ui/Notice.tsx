import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { tones, type Tone } from '@/constants/colours';
import { radius, space } from '@/constants/layout';
import type { IconName } from '@/constants/looks';

import { LineIcon } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  green: 'checkmark-circle-outline',
  red: 'alert-circle-outline',
  orange: 'warning-outline',
  blue: 'information-circle-outline',
  grey: 'information-circle-outline',
};

interface Props {
  tone: Tone;
  body: string;
  title?: string;
  icon?: IconName;
  /** What to do about it. */
  children?: ReactNode;
}

/** A tinted box that says something about the screen around it. */
export function Notice({ tone, title, body, icon = ICONS[tone], children }: Props) {
  const { fill, border } = tones[tone];
  return (
    <Stack gap="md" style={[styles.notice, { backgroundColor: fill, borderColor: border }]}>
      <Inline accessible aria-live="polite" style={styles.words}>
        <LineIcon name={icon} tone={tone} beside={title ?? body} />
        <Stack fills>
          {title !== undefined && (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          )}
          <Text>{body}</Text>
        </Stack>
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.card, borderWidth: 1 },
  words: { alignItems: 'flex-start' },
});
