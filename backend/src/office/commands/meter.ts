import type { IsoDate } from '@neeljyot/domain/dates';
import type { Dial } from '@neeljyot/domain/meter';
import { formatNumber } from '@neeljyot/domain/numbers';

import { today } from '../../context';
import { recordMeterChange, undoMeterChange } from '../../services/readings/corrections';
import * as cell from '../../services/tables/cells';
import { parsedAs, type OfficeCommand } from '../command';

const standing = (customerNo: string, { lastReading, carriedScm }: Dial) =>
  `The meter of ${customerNo} stands at ${lastReading}, with ${formatNumber(carriedScm)} SCM carried to the next bill.`;

export const meterCommand: OfficeCommand = (program, { ctx, conclude }) => {
  const parent = program.command('meter').description('record that a meter was changed');

  parent
    .command('change')
    .description('record a new meter, or a dial that rolled over')
    .argument('<customerNo>', 'the account', parsedAs(cell.customerNo))
    .requiredOption('--old <reading>', 'the old meter’s final reading', parsedAs(cell.reading))
    .requiredOption('--new <reading>', 'the new meter’s first reading', parsedAs(cell.reading))
    .option('--date <date>', 'the day of the change, if not today', parsedAs(cell.date))
    .action(async (customerNo: string, given: { old: number; new: number; date?: IsoDate }) => {
      const meter = await recordMeterChange(ctx, customerNo, {
        changedOn: given.date ?? today(ctx),
        oldMeterFinal: given.old,
        newMeterStart: given.new,
      });
      conclude(`Recorded. ${standing(customerNo, meter)}`);
    });

  parent
    .command('undo')
    .description('take back the latest change, while no bill has used it')
    .argument('<customerNo>', 'the account', parsedAs(cell.customerNo))
    .action(async (customerNo: string) => {
      conclude(`Undone. ${standing(customerNo, await undoMeterChange(ctx, customerNo))}`);
    });
};
