import { REQUEST_COURSE } from '@neeljyot/domain/tracking';

import { requestsIn } from '../../services/requests/register';
import { report } from '../report';
import { byStatus } from '../status-options';

export const requestsReport = report({
  name: 'requests',
  about: 'open service requests, soonest day first',
  columns: [
    'reference',
    'status',
    'type',
    'preferredDate',
    'visitDate',
    'customerNo',
    'name',
    'mobile',
    'areaCode',
    'address',
    'fee',
    'createdAt',
    'note',
  ],
  ...byStatus(REQUEST_COURSE, requestsIn),
});
