import { inFives } from '@neeljyot/domain/contact';

import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { Details } from '@/hooks/connections/use-application-form';
import { useWords } from '@/hooks/use-words';

export function ApplicationFacts({ details }: { details: Details }) {
  const { t } = useWords();
  return (
    <RowsCard caption={t('connections.yours')}>
      <Row label={t('common.name')} value={details.name} />
      <Row label={t('connections.mobile')} value={inFives(details.mobile)} />
      <Row label={t('connections.segment')} value={t(`common.segment.${details.segment}`)} />
      <Row label={t('connections.address')} value={details.address} />
      <Row label={t('connections.pincode')} value={details.pincode} />
    </RowsCard>
  );
}
