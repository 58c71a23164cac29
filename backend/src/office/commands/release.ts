import { Argument } from 'commander';

import { findAccount } from '../../services/accounts/find';
import { counted, officeRefusal } from '../../services/office-refusal';
import { releaseAccount, type Release } from '../../services/people/release';
import * as cell from '../../services/tables/cells';
import { parsedAs, type OfficeCommand } from '../command';

type Options = Omit<Release, 'customerNo' | 'reason'>;

export const releaseCommand: OfficeCommand = (program, { ctx, say, conclude }) => {
  program
    .command('release')
    .description('unlink everyone from an account, and give it a new registered mobile')
    .argument('<customerNo>', 'the account', parsedAs(cell.customerNo))
    .addArgument(
      new Argument('<reason>', 'a lost number keeps the records, and a sale hides them').choices([
        'lost',
        'sale',
      ]),
    )
    .requiredOption('--mobile <mobile>', 'the new registered mobile', parsedAs(cell.mobile))
    .option('--email <email>', 'the new e-mail. A sale clears the old one', parsedAs(cell.email))
    .option('--name <name>', "the buyer's name, which a sale needs", parsedAs(cell.text(200)))
    .option('--carry-balance', 'let the buyer take over dues or credit')
    .action(async (customerNo: string, reason: Release['reason'], options: Options) => {
      if (!(await findAccount(ctx, customerNo)))
        throw officeRefusal(`There is no account ${customerNo}.`);
      const outcome = await releaseAccount(ctx, { customerNo, reason, ...options });
      conclude(`Released ${customerNo}, and unlinked ${counted(outcome.usersRemoved, 'user')}.`);
      const others = outcome.ownersOtherLinks.map((link) => link.customerNo).join(', ');
      if (reason === 'lost' && others)
        say(`The same sign-in still reaches ${others}. If it is lost too, release those.`);
    });
};
