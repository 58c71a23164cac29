import { isUnresolved } from '@neeljyot/domain/complaints';
import type { Complaint } from '@neeljyot/domain/contracts/complaints';
import { COMPLAINT_COURSE } from '@neeljyot/domain/tracking';

import { SentPhoto } from '@/components/photos/Photo';
import { Timeline } from '@/components/tracking/Timeline';
import { Button } from '@/components/ui/Button';
import { Card, RowsCard } from '@/components/ui/Card';
import { CopyRow } from '@/components/ui/CopyRow';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COMPLAINT_LOOKS } from '@/constants/complaint-looks';
import { useWords } from '@/hooks/use-words';
import { openComplaintForm } from '@/lib/complaint-links';

import { LeakReminder } from './GasLeak';

export function ComplaintDetail({ complaint }: { complaint: Complaint }) {
  const { t } = useWords();
  const { status, history, category, stationName, about, photoId, customerNo } = complaint;
  return (
    <>
      {category === 'gas_leak' && isUnresolved(complaint) && <LeakReminder />}
      <RowsCard>
        <Row
          label={t('complaints.statusLabel')}
          value={
            <Pill tone={COMPLAINT_LOOKS[status].tone} label={t(`complaints.status.${status}`)} />
          }
        />
        <CopyRow label={t('common.reference')} value={complaint.reference} />
        {stationName !== null && <Row label={t('complaints.station.label')} value={stationName} />}
        {about !== '' && <Row label={t('complaints.about')} value={about} />}
      </RowsCard>
      <Timeline
        course={COMPLAINT_COURSE}
        status={status}
        history={history}
        looks={COMPLAINT_LOOKS}
        titleOf={(step) => t(step === 'open' ? 'complaints.received' : `complaints.status.${step}`)}
        outlookOf={(step) => (step === 'open' ? '' : t(`complaints.outlook.${step}`))}
      />
      <Card caption={t('complaints.yours')}>
        <Text selectable>{complaint.text}</Text>
        {photoId !== null && <SentPhoto id={photoId} customerNo={customerNo} />}
      </Card>
    </>
  );
}

/** For when the office says that it is solved and it is not: a new complaint that names this one. */
export function ComplainAgain({ complaint }: { complaint: Complaint }) {
  const { t } = useWords();
  const { category, reference: about, customerNo, stationId } = complaint;
  const start = {
    category,
    about,
    ...(customerNo && { customerNo }),
    ...(stationId && { stationId }),
  };
  return (
    <Button kind="tonal" label={t('complaints.again')} onPress={() => openComplaintForm(start)} />
  );
}
