import { indianDate } from '@neeljyot/domain/dates';

import { withAccountsLocked } from '../../services/accounts/lock';
import { getOpenException, openExceptions, resolveException } from '../../services/exceptions';
import { counted } from '../../services/office-refusal';
import { checkNobodyWaits, markRefunded, unblockPayment } from '../../services/payments/remedies';
import * as cell from '../../services/tables/cells';
import { parsedAs, type OfficeCommand } from '../command';

export const exceptionsCommand: OfficeCommand = (program, { ctx, say, conclude }) => {
  const parent = program.command('exceptions').description('matters that no rule could settle');

  parent
    .command('list', { isDefault: true })
    .description('show the open ones, oldest first')
    .action(async () => {
      const open = await openExceptions(ctx);
      for (const { id, raisedAt, kind, subject, customerNo, detail } of open) {
        say(
          `${id}  ${indianDate(raisedAt)}  ${kind}  ${subject}  customer ${customerNo}: ${detail}`,
        );
      }
      conclude(`${counted(open.length, 'open exception')}.`);
    });

  parent
    .command('resolve')
    .description('take one off the list')
    .argument('<number>', 'from the list', parsedAs(cell.number({ min: 1, max: 999_999_999 })))
    .option('--unblock', 'show its pending payment as failed, so that the customer can pay again')
    .option('--refunded', 'tell the customer that its fee was given back by other means')
    .action(async (id: number, remedy: { unblock?: true; refunded?: true }) => {
      const matter = await getOpenException(ctx, id);
      await withAccountsLocked(ctx, [matter.customerNo], async (tx) => {
        if (remedy.unblock) await unblockPayment(tx, matter.subject);
        if (remedy.refunded) await markRefunded(tx, matter.subject);
        await checkNobodyWaits(tx, matter.subject);
        await resolveException(tx, matter);
      });
      conclude(`Resolved ${matter.kind} for ${matter.subject}.`);
    });
};
