import { Option } from 'commander';

import { paymentsBetween } from '../../services/payments/register';
import { instantsOf, PERIOD_OPTIONS, report, type Period } from '../report';

export const paymentsReport = report({
  name: 'payments',
  about: 'money received online and at counters, oldest first',
  columns: [
    'at',
    'reference',
    'customerNo',
    'amount',
    'status',
    'channel',
    'billNo',
    'request',
    'refund',
    'receiptNo',
    'providerRef',
  ],
  options: [...PERIOD_OPTIONS, new Option('--all', 'also attempts that have not succeeded')],
  rows: (ctx, { all, ...period }: Period & { all?: boolean }) =>
    paymentsBetween(ctx, { ...instantsOf(period), all }),
});
