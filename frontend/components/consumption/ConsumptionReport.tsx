import {
  billedIn,
  earlierPeriods,
  slotsIn,
  type ChartRange,
  type Slot,
} from '@neeljyot/domain/consumption/ranges';
import type { Account } from '@neeljyot/domain/contracts/accounts';
import type { BilledPeriod } from '@neeljyot/domain/contracts/consumption';
import type { IsoDate } from '@neeljyot/domain/dates';
import { formatFinancialYear, historyYears } from '@neeljyot/domain/financial-year';
import { useDeferredValue, useState } from 'react';

import { Chips } from '@/components/ui/Choices';
import { Message } from '@/components/ui/Message';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';

import { ChartCard } from './ChartCard';
import { PeriodDetails } from './PeriodDetails';
import { PeriodList } from './PeriodList';
import { UnitToggle } from './UnitToggle';
import { WhyPeriodChanged } from './WhyChanged';

interface Props {
  account: Account;
  history: BilledPeriod[];
}

/** The chart, and what it says of the chosen period: at first, the latest one with a bill. */
function ChosenPeriod({ account, history, slots }: Props & { slots: Slot[] }) {
  const [picked, setPicked] = useState<IsoDate>();
  const startingOn = (day?: IsoDate) => slots.find(({ periodFrom }) => periodFrom === day);
  const slot = startingOn(picked) ?? startingOn(billedIn(slots).at(-1)?.periodFrom);
  // The bars answer a tap first, and the cards under them follow.
  const detailed = useDeferredValue(slot);
  if (!slot || !detailed) return null;

  return (
    <>
      <ChartCard
        slots={slots}
        slot={slot}
        chosen={slots.indexOf(slot)}
        previous={earlierPeriods(slot, history).previous}
        onChoose={(index) => setPicked((slots[index] ?? slot).periodFrom)}
      />
      <PeriodDetails customerNo={account.customerNo} slot={detailed} history={history} />
      <WhyPeriodChanged slot={detailed} history={history} />
    </>
  );
}

export function ConsumptionReport({ account, history }: Props) {
  const { t } = useWords();
  const today = useToday();
  const [range, setRange] = useState<ChartRange>('recent');
  const slots = slotsIn(range, history, { cycleMonths: account.cycleMonths, today });

  const nameOf = (value: ChartRange) =>
    value === 'recent'
      ? t('consumption.range.recent')
      : t('consumption.range.year', { year: formatFinancialYear(value) });
  const ranges = ['recent' as const, ...historyYears(today)].map((value) => ({
    value,
    label: value === 'recent' ? t('consumption.range.recentShort') : formatFinancialYear(value),
    spokenLabel: nameOf(value),
  }));

  return (
    <>
      <UnitToggle />
      <Chips
        fills
        label={t('consumption.range.label')}
        options={ranges}
        value={range}
        onChange={setRange}
      />
      {slots.some(({ billed }) => billed) ? (
        <>
          <ChosenPeriod account={account} history={history} slots={slots} />
          <PeriodList rangeName={nameOf(range)} slots={slots} />
        </>
      ) : (
        <Message
          icon="calendar-outline"
          title={t('consumption.emptyRange')}
          body={t('consumption.emptyRangeBody')}
        />
      )}
    </>
  );
}
