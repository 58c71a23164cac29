import { addDays, type IsoDate } from '@neeljyot/domain/dates';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colours } from '@/constants/colours';
import { radius, space, TARGET } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';
import type { DatePickerProps } from '@/lib/ports/date-picker';

const WEEKDAYS = {
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  gu: ['રવિ', 'સોમ', 'મંગળ', 'બુધ', 'ગુરુ', 'શુક્ર', 'શનિ'],
  hi: ['रवि', 'सोम', 'मंगल', 'बुध', 'गुरु', 'शुक्र', 'शनि'],
};

const monthStart = (date: IsoDate) => `${date.slice(0, 7)}-01`;

const daysOf = (month: IsoDate) =>
  Array.from({ length: 31 }, (_, days) => addDays(month, days)).filter(
    (day) => monthStart(day) === month,
  );

/** Stands in for the phone's date picker. */
export function MonthCalendar({ label, value, first, last, onChange }: DatePickerProps) {
  const { dates, language } = useWords();
  const [month, setMonth] = useState(monthStart(value));
  const nameOf = (start: IsoDate) => dates.monthsWithYear(start, start);
  const indent = { marginLeft: `${(100 * new Date(month).getUTCDay()) / 7}%` } as const;

  const turnTo = (start: IsoDate, icon: 'chevron-back' | 'chevron-forward') => (
    <View style={styles.turn}>
      {monthStart(first) <= start && start <= last && (
        <IconButton icon={icon} label={nameOf(start)} onPress={() => setMonth(start)} />
      )}
    </View>
  );

  return (
    <Stack gap="sm">
      <Inline>
        {turnTo(monthStart(addDays(month, -1)), 'chevron-back')}
        <Stack fills>
          <Text variant="strong" centred aria-live="polite">
            {nameOf(month)}
          </Text>
        </Stack>
        {turnTo(monthStart(addDays(month, 31)), 'chevron-forward')}
      </Inline>
      <View aria-hidden style={styles.grid}>
        {WEEKDAYS[language].map((name) => (
          <Text key={name} variant="small" colour="secondary" centred style={styles.column}>
            {name}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {daysOf(month).map((day, index) => {
          const isChosen = day === value;
          const isOutside = day < first || day > last;
          return (
            <Touchable
              key={day}
              role="radio"
              aria-label={dates.weekday(day)}
              aria-checked={isChosen}
              disabled={isOutside}
              onPress={() => onChange(day)}
              style={[
                styles.column,
                styles.day,
                index === 0 && indent,
                isChosen && styles.chosen,
                isOutside && styles.outside,
              ]}
            >
              <Text variant={isOutside ? 'body' : 'strong'} colour={isChosen ? 'onBrand' : 'text'}>
                {index + 1}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  turn: { width: TARGET, height: TARGET },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm },
  column: { width: `${100 / 7}%`, minWidth: 0 },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  chosen: { backgroundColor: colours.brand },
  outside: { opacity: 0.35 },
});
