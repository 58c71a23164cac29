import { ComplaintList } from '@/components/complaints/ComplaintList';
import { ComplaintSubject } from '@/components/complaints/ComplaintSubject';

export default function ComplaintsScreen() {
  return <ComplaintSubject>{(subject) => <ComplaintList {...subject} />}</ComplaintSubject>;
}
