import { formatMoney } from '@neeljyot/domain/money';
import { formatNumber } from '@neeljyot/domain/numbers';

import { voidBill } from '../../services/readings/corrections';
import * as cell from '../../services/tables/cells';
import { parsedAs, type OfficeCommand } from '../command';

export const voidCommand: OfficeCommand = (program, { ctx, say, conclude }) => {
  program
    .command('void')
    .description('cancel a bill, and give back what was paid on it as credit')
    .argument('<billNo>', 'as printed on the bill', parsedAs(cell.identifier))
    .action(async (billNo: string) => {
      const { bill, outstanding, meter } = await voidBill(ctx, billNo);
      conclude(
        `Voided bill ${billNo} of account ${bill.customerNo}, for ${formatMoney(bill.total)}.`,
      );
      say(
        `The account now stands at ${formatMoney(outstanding)}, and its meter at ${meter.lastReading}.`,
      );
      if (bill.scm === 0 || bill.total < 0) return;
      const gas = `Its ${formatNumber(bill.scm)} SCM`;
      say(
        meter.billedReading === bill.openReading
          ? `${gas} go on the next bill.`
          : `${gas} stay unbilled until you import a bill for them, under a new number.`,
      );
    });
};
