import { addDays, type IsoDate } from '@neeljyot/domain/dates';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** The screen's gutters, and what the grid leaves of its card's padding. */
const MARGINS = 50;

/** Stands in for the phone's date picker. Where a week does not fit a line, each day names itself. */
export function MonthCalendar({ label, value, first, last, onChange }: DatePickerProps) {
  const { dates, language } = useWords();
  const [month, setMonth] = useState(monthStart(value));
  const nameOf = (start: IsoDate) => dates.monthsWithYear(start, start);
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.min(7, Math.floor((width - MARGINS) / (TARGET * fontScale)));
  const isInWeeks = columns === 7;
  const column = { width: `${100 / columns}%` } as const;
  const days = daysOf(month).filter((day) => isInWeeks || (first <= day && day <= last));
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
      {isInWeeks && (
        <View aria-hidden style={styles.grid}>
          {WEEKDAYS[language].map((name) => (
            <Text key={name} variant="small" colour="secondary" centred style={column}>
              {name}
            </Text>
          ))}
        </View>
      )}
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {days.map((day, index) => {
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
                column,
                styles.day,
                isInWeeks ? index === 0 && indent : styles.tile,
                isChosen && styles.chosen,
                isOutside && styles.outside,
              ]}
            >
              {!isInWeeks && (
                <Text variant="small" colour={isChosen ? 'onBrand' : 'secondary'}>
                  {WEEKDAYS[language][new Date(day).getUTCDay()]}
                </Text>
              )}
              <Text variant={isOutside ? 'body' : 'strong'} colour={isChosen ? 'onBrand' : 'text'}>
                {new Date(day).getUTCDate()}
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
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  // The border is the gap between tiles, so the whole cell is the target.
  tile: {
    paddingVertical: space.xs,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.page,
  },
  chosen: { backgroundColor: colours.brand },
  outside: { opacity: 0.35 },
});
