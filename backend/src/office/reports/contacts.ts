import { contactChangesBetween } from '../../services/people/account-contacts';
import { instantsOf, PERIOD_OPTIONS, report, type Period } from '../report';

export const contactsReport = report({
  name: 'contacts',
  about: "changes to accounts' mobiles and e-mails, oldest first",
  columns: ['at', 'customerNo', 'kind', 'oldValue', 'newValue', 'reason'],
  options: PERIOD_OPTIONS,
  rows: (ctx, period: Period) => contactChangesBetween(ctx, instantsOf(period)),
});
