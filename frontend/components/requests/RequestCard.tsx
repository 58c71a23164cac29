import type { ServiceRequest } from '@neeljyot/domain/contracts/requests';
import { isOpen } from '@neeljyot/domain/requests';
import { REQUEST_COURSE } from '@neeljyot/domain/tracking';

import { MatterCard } from '@/components/tracking/MatterCard';
import { REQUEST_ICONS } from '@/constants/request-looks';
import { useRequestWords } from '@/hooks/requests/use-request-words';
import { requestHref } from '@/hooks/requests/use-requests';
import { useWords } from '@/hooks/use-words';

export function RequestCard({ request }: { request: ServiceRequest }) {
  const { t, dates } = useWords();
  const { day, pill } = useRequestWords(request);
  const { type, status, reference } = request;
  const date = isOpen(request) ? dates.day(day.date) : dates.date(day.date);
  return (
    <MatterCard
      href={requestHref(request)}
      icon={REQUEST_ICONS[type]}
      title={t(`common.requestType.${type}`)}
      line={t('requests.day.line', { label: day.label, date })}
      progress={{ course: REQUEST_COURSE, status }}
      pill={pill}
      reference={reference}
    />
  );
}
