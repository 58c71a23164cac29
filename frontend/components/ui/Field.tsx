import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colours } from '@/constants/colours';
import { radius } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';

import { LineIcon } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ error }: { error: string }) {
  useAnnouncement(error);
  return (
    <Inline gap="xs" accessible role="alert" aria-live="polite" style={styles.error}>
      <LineIcon name="alert-circle" size={20} tone="red" beside={error} variant="smallStrong" />
      <Text variant="smallStrong" colour="danger">
        {error}
      </Text>
    </Inline>
  );
}

/** A label over any input, with its error and its hint beneath. */
export function Field({ label, hint, error, children }: FieldWords & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text variant="strong">{label}</Text>
      {children}
      {error !== undefined && <FieldError error={error} />}
      {hint !== undefined && (
        <Text variant="small" colour="secondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

/** The outline of anything that takes input. */
export function inputBox({ isFocused = false, hasError = false }) {
  return [styles.box, isFocused && styles.focused, hasError && styles.wrong];
}

const styles = StyleSheet.create({
  error: { alignItems: 'flex-start' },
  box: {
    minHeight: 52,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colours.inputBorder,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.brand, boxShadow: `0 0 0 3px ${colours.brandTint}` },
  wrong: { borderColor: colours.danger },
});
