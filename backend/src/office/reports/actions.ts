import { actionsBetween } from '../../services/audit';
import { instantsOf, PERIOD_OPTIONS, report, type Period } from '../report';

export const actionsReport = report({
  name: 'actions',
  about: 'the record of what the office did, newest first',
  columns: ['at', 'operator', 'outcome', 'action', 'detail'],
  options: PERIOD_OPTIONS,
  rows: (ctx, period: Period) => actionsBetween(ctx, instantsOf(period)),
});
