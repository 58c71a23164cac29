import type { Report } from '../report';
import { actionsReport } from './actions';
import { complaintsReport } from './complaints';
import { connectionsReport } from './connections';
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
  complaintsReport,
  connectionsReport,
  readingsReport,
  contactsReport,
  actionsReport,
  emergencyReport,
  ...articleReports,
  stationsReport,
];
