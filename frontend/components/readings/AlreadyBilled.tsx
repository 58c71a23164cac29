import type { Meter } from '@neeljyot/domain/contracts/readings';
import type { IsoDate } from '@neeljyot/domain/dates';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Message } from '@/components/ui/Message';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/shell/Screen';
import type { HeaderProps } from '@/components/shell/Header';
import { useReadingDraft } from '@/hooks/readings/use-reading-draft';
import { goBack } from '@/hooks/use-back';
import { useWords } from '@/hooks/use-words';

interface Props extends HeaderProps {
  customerNo: string;
  meter: Meter;
  nextOn: IsoDate;
}

export function AlreadyBilled({ customerNo, meter, nextOn, ...header }: Props) {
  const { t, dates } = useWords();
  const { selfBillId, lastReading, lastReadOn } = meter;

  // A draft is still here when its bill was made but the answer was lost on the way.
  const discardDraft = useEffectEvent(useReadingDraft(customerNo).discard);
  useEffect(() => {
    if (selfBillId) discardDraft();
  }, [selfBillId]);

  const footer = selfBillId ? (
    <Button
      label={t('readings.viewBill')}
      onPress={() => router.navigate(`/accounts/${customerNo}/bills/${selfBillId}`)}
    />
  ) : (
    <Button label={t('common.done')} onPress={goBack} />
  );
  return (
    <Screen {...header} isRefreshable footer={footer}>
      <Message
        icon="checkmark"
        tone="green"
        title={t('readings.billed')}
        body={t('readings.billedBody')}
      />
      <RowsCard>
        <Row
          label={t('readings.last')}
          hint={lastReadOn ? dates.date(lastReadOn) : undefined}
          value={String(lastReading)}
        />
        <Row label={t('readings.nextOn')} value={dates.date(nextOn)} />
      </RowsCard>
    </Screen>
  );
}
