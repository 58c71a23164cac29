import type { Meter } from '@neeljyot/domain/contracts/readings';
import { formatNumber } from '@neeljyot/domain/numbers';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useReadingComplaint } from '@/hooks/complaints/use-reading-complaint';
import { useWords } from '@/hooks/use-words';
import { describeError, hasCode } from '@/lib/api/errors';
import { useIsOffline } from '@/stores/connection';

export function DidYouMean({
  reading,
  onAccept,
}: {
  reading: number;
  onAccept: (typed: string) => void;
}) {
  const { t } = useWords();
  return (
    <Notice
      tone="orange"
      title={t('readings.didYouMean', { reading })}
      body={t('readings.redTyped')}
    >
      <Button
        label={t('readings.useSuggestion', { reading })}
        onPress={() => onAccept(String(reading))}
      />
    </Notice>
  );
}

export function LowReading({ customerNo }: { customerNo: string }) {
  const { t } = useWords();
  const complain = useReadingComplaint(customerNo);
  return (
    <Notice tone="blue" title={t('readings.reallyLow')} body={t('readings.reallyLowBody')}>
      <Button
        kind="tonal"
        icon="camera-outline"
        label={t('readings.complain')}
        onPress={complain}
      />
    </Notice>
  );
}

export function CarriedGas({ meter: { carriedScm } }: { meter: Meter }) {
  const { t } = useWords();
  if (carriedScm <= 0) return null;
  const body = t('readings.carried', { amount: formatNumber(carriedScm) });
  return <Notice tone="blue" icon="swap-horizontal-outline" body={body} />;
}

/** Why the reading has not gone through. It stays after the toast has left. */
export function NotSent({ error }: { error: Error | null }) {
  const { t } = useWords();
  if (useIsOffline())
    return <Notice tone="blue" icon="save-outline" body={t('readings.keptOffline')} />;
  if (!error || hasCode(error, 'offline')) return null;
  return (
    <Notice
      tone={hasCode(error, 'estimate_changed') ? 'orange' : 'red'}
      body={describeError(error)}
    />
  );
}
