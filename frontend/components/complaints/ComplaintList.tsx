import { isUnresolved, kindFor } from '@neeljyot/domain/complaints';
import type { Complaint } from '@neeljyot/domain/contracts/complaints';
import { indianDate } from '@neeljyot/domain/dates';
import { COMPLAINT_COURSE } from '@neeljyot/domain/tracking';
import { useQuery } from '@tanstack/react-query';

import { Loaded } from '@/components/shell/Loaded';
import { MatterCard } from '@/components/tracking/MatterCard';
import { MatterList } from '@/components/tracking/MatterList';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { CATEGORY_ICONS, COMPLAINT_LOOKS } from '@/constants/complaint-looks';
import { complaintsQuery } from '@/hooks/complaints/complaints-query';
import { useUnsentComplaints, type Answers } from '@/hooks/complaints/use-complaint-draft';
import { useWords } from '@/hooks/use-words';
import { complaintFormHref, complaintHref, openComplaintForm } from '@/lib/complaint-links';

import type { Subject } from './ComplaintSubject';

function ComplaintCard({ complaint }: { complaint: Complaint }) {
  const { t, dates } = useWords();
  const { category, status, stationName, createdAt } = complaint;
  const sentOn = t('complaints.sentOn', { date: dates.date(indianDate(new Date(createdAt))) });
  return (
    <MatterCard
      href={complaintHref(complaint)}
      icon={CATEGORY_ICONS[category]}
      title={t(`complaints.category.${category}`)}
      line={stationName ? `${stationName}\n${sentOn}` : sentOn}
      progress={isUnresolved(complaint) ? { course: COMPLAINT_COURSE, status } : undefined}
      pill={{ tone: COMPLAINT_LOOKS[status].tone, label: t(`complaints.status.${status}`) }}
      reference={complaint.reference}
    />
  );
}

function DraftCard({ draft: { start, category } }: { draft: Answers }) {
  const { t } = useWords();
  return (
    <MatterCard
      href={complaintFormHref(start)}
      icon="create-outline"
      title={t(`complaints.category.${category ?? 'other'}`)}
      line={t('complaints.draft.resume')}
      pill={{ tone: 'grey', label: t('complaints.draft.pill') }}
      reference={start.about}
    />
  );
}

export function ComplaintList({ customerNo, subtitle }: Subject) {
  const { t } = useWords();
  const query = useQuery(complaintsQuery(customerNo));
  const drafts = useUnsentComplaints(customerNo ?? null);
  return (
    <MatterList
      title={t('complaints.title')}
      subtitle={subtitle}
      matters={query.data}
      isOpen={isUnresolved}
      cardOf={(complaint) => <ComplaintCard complaint={complaint} />}
      footer={
        <Button
          icon="add"
          label={t('complaints.new')}
          onPress={() => openComplaintForm(customerNo ? { customerNo } : {})}
        />
      }
    >
      {drafts.map((draft) => (
        <DraftCard key={draft.name} draft={draft} />
      ))}
      <Loaded query={query}>
        {({ length }) =>
          length + drafts.length === 0 && (
            <Message
              icon="chatbox-ellipses-outline"
              title={t('complaints.none')}
              body={t(`complaints.noneBody.${kindFor(customerNo)}`)}
            />
          )
        }
      </Loaded>
    </MatterList>
  );
}
