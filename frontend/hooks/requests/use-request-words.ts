import type { ServiceRequest } from '@neeljyot/domain/contracts/requests';
import { indianDate, type IsoDate } from '@neeljyot/domain/dates';

import { REQUEST_LOOKS } from '@/constants/request-looks';
import { useWords } from '@/hooks/use-words';

/** Where a request stands: its pill, and the one day that matters most. */
export function useRequestWords(request: ServiceRequest) {
  const { t } = useWords();
  const { status, payment, visitDate, preferredDate, history, createdAt } = request;

  function day(): { label: string; date: IsoDate } {
    if (status === 'completed' || status === 'cancelled') {
      const endedAt = history.find((entry) => entry.status === status)?.at ?? createdAt;
      return { label: t(`requests.day.${status}`), date: indianDate(new Date(endedAt)) };
    }
    return visitDate
      ? { label: t('requests.day.scheduled'), date: visitDate }
      : { label: t('requests.day.preferred'), date: preferredDate };
  }

  const isWithBank = status === 'awaiting_payment' && payment?.status === 'pending';
  const label = isWithBank ? t('payments.outcome.pending.title') : t(`requests.status.${status}`);
  return { day: day(), pill: { label, tone: REQUEST_LOOKS[status].tone } };
}
