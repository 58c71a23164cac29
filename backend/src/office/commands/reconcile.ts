import { counted, officeRefusal } from '../../services/office-refusal';
import { Reconciliation } from '../../services/payments/reconcile';
import type { OfficeCommand } from '../command';
import { instantsOf, PERIOD_OPTIONS, type Period } from '../report';

export const reconcileCommand: OfficeCommand = (program, { ctx, say, conclude }) => {
  const command = program
    .command('reconcile')
    .description('compare a gateway’s settlement file (reference, amount) with our records')
    .argument('<file>');
  for (const option of PERIOD_OPTIONS) command.addOption(option);

  command.action(async (path: string, period: Period) => {
    const reconciliation = new Reconciliation(ctx);
    await reconciliation.compareFile(path);

    const days = [...reconciliation.days].sort();
    const { from = days[0], to = days.at(-1) } = period;
    if (from && to) {
      await reconciliation.findUnsettled(instantsOf({ from, to }));
      say(`Our online payments from ${from} to ${to} were looked for in the file.`);
    } else {
      say('To look for our payments that the file does not have, give --from and --to.');
    }

    const { differences, agreed } = reconciliation;
    for (const difference of differences) say(difference);
    const result = `${counted(agreed, 'line')} agreed, with ${counted(differences.length, 'difference')}.`;
    if (differences.length > 0) throw officeRefusal(result);
    conclude(result);
  });
};
