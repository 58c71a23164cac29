import type { Report } from '../report';
import { actionsReport } from './actions';

export const REPORTS: Report[] = [
  // In the order that --help shows them.
  actionsReport,
];
