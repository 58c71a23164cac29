import type { IsoDate } from '@neeljyot/domain/dates';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LeadingBadge } from '@/components/ui/Icon';
import { Inline, Stack, Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/looks';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';

interface Props {
  icon: IconName;
  label: string;
  date: IsoDate;
  /** A pill, at the right. */
  children?: ReactNode;
}

/** A day to come is known by its weekday, and one that has gone by its year. */
export function DayHeadline({ icon, label, date, children }: Props) {
  const { dates } = useWords();
  const hasGone = date < useToday();
  return (
    <Inline accessible aria-live="polite">
      <LeadingBadge name={icon} />
      <Stack fills>
        <Wrap spread gap="xs">
          <Stack style={styles.words}>
            <Text variant="small" colour="secondary">
              {label}
            </Text>
            <Text variant="subheading">{hasGone ? dates.date(date) : dates.weekday(date)}</Text>
          </Stack>
          {children}
        </Wrap>
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
