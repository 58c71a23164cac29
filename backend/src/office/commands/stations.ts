import { setWithdrawn } from '../../services/cng/stations';
import * as cell from '../../services/tables/cells';
import { parsedAs, type OfficeCommand } from '../command';

export const stationsCommand: OfficeCommand = (program, { ctx, conclude }) => {
  const parent = program.command('stations').description('take a CNG station out of the app');
  const onOne = (name: string, about: string) =>
    parent
      .command(name)
      .description(about)
      .argument('<id>', 'as in the stations file', parsedAs(cell.identifier));

  onOne('withdraw', 'hide it, even if a later file lists it').action(async (id: string) => {
    conclude(`Withdrew ${id}, ${await setWithdrawn(ctx, id, true)}.`);
  });
  onOne('restore', 'show it again').action(async (id: string) => {
    conclude(`Restored ${id}, ${await setWithdrawn(ctx, id, false)}.`);
  });
};
