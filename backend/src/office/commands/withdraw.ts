import { Argument } from 'commander';

import { setWithdrawn, WITHDRAWABLE, type Withdrawable } from '../../services/content/withdrawal';
import * as cell from '../../services/tables/cells';
import { parsedAs, type OfficeCommand } from '../command';

export const withdrawCommand: OfficeCommand = (program, { ctx, conclude }) => {
  const onOne = (name: string, about: string) =>
    program
      .command(name)
      .description(about)
      .addArgument(new Argument('<kind>').choices(WITHDRAWABLE))
      .argument('<id>', 'as "list KIND" shows it', parsedAs(cell.text(100)));

  onOne('withdraw', 'take an item out of the app, even if a later file lists it').action(
    async (kind: Withdrawable, id: string) => {
      conclude(`Withdrew ${id}: ${await setWithdrawn(ctx, { kind, id }, true)}`);
    },
  );
  onOne('restore', 'show a withdrawn item again').action(async (kind: Withdrawable, id: string) => {
    conclude(`Restored ${id}: ${await setWithdrawn(ctx, { kind, id }, false)}`);
  });
};
