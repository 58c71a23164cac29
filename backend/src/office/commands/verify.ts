import { formatMoney } from '@neeljyot/domain/money';

import { verifyBooks } from '../../services/ledger/verify';
import { counted, officeRefusal } from '../../services/office-refusal';
import type { OfficeCommand } from '../command';

export const verifyCommand: OfficeCommand = (program, { ctx, conclude }) => {
  program
    .command('verify')
    .description('check that the ledger, balances, bills and payments agree')
    .action(async () => {
      const { differences, found, totals } = await verifyBooks(ctx);
      if (found > 0)
        throw officeRefusal(
          [`The books have ${counted(found, 'difference')}.`, ...differences].join('\n'),
        );
      const { accounts, bills, payments, outstanding } = totals;
      const records = [
        counted(accounts, 'account'),
        counted(bills, 'bill'),
        counted(payments, 'payment'),
      ];
      conclude(`The books agree: ${records.join(', ')}, ${formatMoney(outstanding)} outstanding.`);
    });
};
