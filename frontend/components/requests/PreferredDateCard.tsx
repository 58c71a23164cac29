import { preferredDays } from '@neeljyot/domain/requests';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import type { DatePickerProps } from '@/lib/ports/date-picker';

import { DayHeadline } from './DayHeadline';

export function PreferredDateCard(choice: Pick<DatePickerProps, 'value' | 'onChange'>) {
  const { t } = useWords();
  const { DatePicker } = useServices();
  const days = preferredDays(useToday());
  const label = t('requests.day.preferred');
  return (
    <Card>
      <DayHeadline icon="calendar-outline" label={label} date={choice.value} />
      <DatePicker label={label} {...days} {...choice} />
      <Text variant="small" colour="secondary">
        {t('requests.date.hint')}
      </Text>
    </Card>
  );
}
