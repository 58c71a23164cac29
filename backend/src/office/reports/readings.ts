import { readingsBetween } from '../../services/readings/register';
import { instantsOf, PERIOD_OPTIONS, report, type Period } from '../report';

export const readingsReport = report({
  name: 'readings',
  about: 'customers’ own meter readings, with their bills and photos, oldest first',
  columns: [
    'at',
    'customerNo',
    'billNo',
    'periodFrom',
    'periodTo',
    'openReading',
    'reading',
    'scm',
    'total',
    'status',
    'replacedBy',
    'photo',
  ],
  options: PERIOD_OPTIONS,
  rows: (ctx, period: Period) => readingsBetween(ctx, instantsOf(period)),
});
