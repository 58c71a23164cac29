import { COMPLAINT_COURSE } from '@neeljyot/domain/tracking';

import { trackedKind } from '../tracking/kind';

export const complaintKind = trackedKind({
  name: 'complaint',
  prefix: 'CM',
  course: COMPLAINT_COURSE,
  table: 'complaints',
  columns: { topic: 'category', customerNo: 'customer_no', userId: 'by_user_id' },
});
