import { localDayOf, localNoonOf } from '@neeljyot/domain/local-day';
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { colours } from '@/constants/colours';
import { useWords } from '@/hooks/use-words';
import type { DatePickerProps } from '@/lib/ports/date-picker';

/** iOS draws its calendar in the page. Android has only a dialog, which a button opens. */
export function SystemDatePicker({ label, value, first, last, onChange }: DatePickerProps) {
  const { t } = useWords();
  const calendar = {
    mode: 'date' as const,
    value: localNoonOf(value),
    minimumDate: localNoonOf(first),
    maximumDate: localNoonOf(last),
    onChange({ type }: DateTimePickerEvent, chosen?: Date) {
      if (type === 'set' && chosen) onChange(localDayOf(chosen));
    },
  };

  if (Platform.OS === 'android') {
    return (
      <Button
        kind="tonal"
        icon="calendar-outline"
        label={t('requests.date.pick')}
        onPress={() => DateTimePickerAndroid.open(calendar)}
      />
    );
  }
  return (
    <DateTimePicker
      {...calendar}
      accessibilityLabel={label}
      display="inline"
      accentColor={colours.brand}
      style={styles.centred}
    />
  );
}

const styles = StyleSheet.create({ centred: { alignSelf: 'center' } });
