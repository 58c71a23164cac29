import type { Report } from '../report';
import { actionsReport } from './actions';
import { articleReports, emergencyReport } from './content';
import { contactsReport } from './contacts';
import { paymentsReport } from './payments';
import { readingsReport } from './readings';
import { requestsReport } from './requests';
import { stationsReport } from './stations';

export const REPORTS: Report[] = [
  // In the order that --help shows them.
  paymentsReport,
  requestsReport,
  readingsReport,
  contactsReport,
  actionsReport,
  emergencyReport,
  ...articleReports,
  stationsReport,
];
