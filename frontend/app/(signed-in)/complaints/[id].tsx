import { isUnresolved } from '@neeljyot/domain/complaints';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { ComplainAgain, ComplaintDetail } from '@/components/complaints/ComplaintDetail';
import { ComplaintSubject, type Subject } from '@/components/complaints/ComplaintSubject';
import { Loaded } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { NotInList } from '@/components/tracking/NotInList';
import { complaintsQuery } from '@/hooks/complaints/complaints-query';
import { useWords } from '@/hooks/use-words';

/** It reads from the list, so whatever the list shows also opens offline. */
function OneComplaint({ id, customerNo, subtitle }: Subject & { id: string }) {
  const { t } = useWords();
  const list = useQuery(complaintsQuery(customerNo));
  const complaint = list.data?.find((each) => each.id === id);
  if (!complaint) return <NotInList title={t('complaints.title')} list={list} />;

  return (
    <Screen
      title={t(`complaints.category.${complaint.category}`)}
      subtitle={subtitle}
      isRefreshable
      footer={!isUnresolved(complaint) && <ComplainAgain complaint={complaint} />}
    >
      <Loaded query={list}>{() => <ComplaintDetail complaint={complaint} />}</Loaded>
    </Screen>
  );
}

export default function ComplaintScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ComplaintSubject>{(subject) => <OneComplaint id={id} {...subject} />}</ComplaintSubject>;
}
