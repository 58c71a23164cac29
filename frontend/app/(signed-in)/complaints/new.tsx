import { useLocalSearchParams } from 'expo-router';

import { ComplaintSubject } from '@/components/complaints/ComplaintSubject';
import { NewComplaint } from '@/components/complaints/NewComplaint';
import type { ComplaintStart } from '@/lib/complaint-links';

export default function NewComplaintScreen() {
  const params = useLocalSearchParams<ComplaintStart>();
  const start = Object.fromEntries(Object.entries(params).filter(([, value]) => value));
  return (
    <ComplaintSubject>
      {({ subtitle }) => <NewComplaint start={start} subtitle={subtitle} />}
    </ComplaintSubject>
  );
}
