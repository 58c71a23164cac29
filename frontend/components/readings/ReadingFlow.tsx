import type { Account } from '@neeljyot/domain/contracts/accounts';
import type { Estimate } from '@neeljyot/domain/contracts/readings';
import { parseReading } from '@neeljyot/domain/meter';
import { useState } from 'react';

import { Loaded } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { useAccountWords } from '@/hooks/accounts/use-account-words';
import { useMeter } from '@/hooks/readings/use-meter';
import { useReadingDraft } from '@/hooks/readings/use-reading-draft';
import { useSelfBill } from '@/hooks/readings/use-self-bill';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';

import { AlreadyBilled } from './AlreadyBilled';
import { EstimateStep } from './EstimateStep';
import { PhotoStep } from './PhotoStep';
import { ReadingStep } from './ReadingStep';

/** The reading, its photo, then its estimate. Only the last step needs the server. */
export function ReadingFlow({ account }: { account: Account }) {
  const { t } = useWords();
  const today = useToday();
  const { customerNo } = account;
  const place = useAccountWords().placeOf(account);
  const { query, meter } = useMeter(account);
  const value = parseReading(useReadingDraft(customerNo).values.typed);
  const [isTyping, setTyping] = useState(true);
  const [estimate, setEstimate] = useState<Estimate | null>(null);
  const selfBill = useSelfBill(customerNo, setEstimate);

  const header = { title: t('readings.title'), subtitle: place };
  if (!meter) {
    return (
      <Screen {...header}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  if (meter.nextOn && meter.nextOn > today) {
    return (
      <AlreadyBilled {...header} customerNo={customerNo} meter={meter} nextOn={meter.nextOn} />
    );
  }

  const step = (number: number) => ({ ...header, meter, step: { number, of: 3 } });
  if (estimate) {
    const back = () => {
      selfBill.reset();
      setEstimate(null);
    };
    return (
      <EstimateStep
        {...step(3)}
        account={account}
        place={place}
        estimate={estimate}
        selfBill={selfBill}
        onBack={back}
      />
    );
  }
  if (isTyping || value === null) {
    return (
      <ReadingStep
        {...step(1)}
        customerNo={customerNo}
        place={place}
        onDone={() => setTyping(false)}
      />
    );
  }
  return (
    <PhotoStep
      {...step(2)}
      customerNo={customerNo}
      value={value}
      onEstimate={setEstimate}
      onBack={() => setTyping(true)}
    />
  );
}
