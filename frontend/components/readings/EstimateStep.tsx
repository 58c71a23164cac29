import type { Account } from '@neeljyot/domain/contracts/accounts';
import type { Estimate, Meter } from '@neeljyot/domain/contracts/readings';
import { formatMoney } from '@neeljyot/domain/money';

import { ChargesCard, MeterCard } from '@/components/bills/BillCards';
import type { HeaderProps } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { Card } from '@/components/ui/Card';
import { FigureHeadline } from '@/components/ui/Figure';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { useSelfBill } from '@/hooks/readings/use-self-bill';
import { useWords } from '@/hooks/use-words';

import { CarriedGas, NotSent } from './ReadingNotices';

interface Props extends HeaderProps {
  account: Account;
  place: string;
  meter: Meter;
  estimate: Estimate;
  selfBill: ReturnType<typeof useSelfBill>;
}

export function EstimateStep({
  account: { outstanding },
  place,
  meter,
  estimate,
  selfBill,
  ...header
}: Props) {
  const { t, dates } = useWords();
  const { confirm, isPending, error } = selfBill;
  const amount = formatMoney(Math.abs(outstanding));

  return (
    <Screen
      {...header}
      footer={
        <SendButton
          label={t('readings.confirm')}
          isBusy={isPending}
          onPress={() => confirm(estimate)}
        />
      }
    >
      <NotSent error={error} />
      <Card caption={place}>
        <FigureHeadline
          label={t('readings.estimate')}
          pill={<Pill tone="blue" label={t('readings.notBilled')} />}
          figure={formatMoney(estimate.total)}
        >
          <Text variant="small" colour="secondary">
            {t('readings.dueOn', { date: dates.date(estimate.dueDate) })}
            {outstanding > 0 && ` ${t('readings.earlierDues', { amount })}`}
            {outstanding < 0 && ` ${t('readings.advance', { amount })}`}
          </Text>
        </FigureHeadline>
      </Card>
      <MeterCard bill={estimate} />
      <CarriedGas meter={meter} />
      <ChargesCard bill={estimate} />
      <Notice tone="grey" body={t('readings.final')} />
    </Screen>
  );
}
