import { CONNECTION_COURSE } from '@neeljyot/domain/tracking';

import { applicationsIn } from '../../services/connections/register';
import { report } from '../report';
import { byStatus } from '../status-options';

export const connectionsReport = report({
  name: 'connections',
  about: 'open applications for a connection, oldest first',
  columns: [
    'reference',
    'status',
    'surveyDate',
    'segment',
    'name',
    'mobile',
    'language',
    'pincode',
    'address',
    'createdAt',
    'consentedAt',
  ],
  ...byStatus(CONNECTION_COURSE, applicationsIn),
});
