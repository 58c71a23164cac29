import { COMPLAINT_COURSE } from '@neeljyot/domain/tracking';

import { complaintsIn } from '../../services/complaints/register';
import { report } from '../report';
import { byStatus } from '../status-options';

export const complaintsReport = report({
  name: 'complaints',
  about: 'complaints not yet closed: gas leaks, then the oldest',
  columns: [
    'reference',
    'status',
    'kind',
    'category',
    'createdAt',
    'customerNo',
    'name',
    'mobile',
    'email',
    'areaCode',
    'stationId',
    'station',
    'address',
    'about',
    'photo',
    'text',
  ],
  ...byStatus(COMPLAINT_COURSE, complaintsIn),
});
