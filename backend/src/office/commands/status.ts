import type { IsoDate } from '@neeljyot/domain/dates';

import * as cell from '../../services/tables/cells';
import { noteCell, referenceCell, statusCell } from '../../services/tracking/cells';
import { moveStatus } from '../../services/tracking/moves';
import { parsedAs, type OfficeCommand } from '../command';

export const statusCommand: OfficeCommand = (program, { ctx, conclude }) => {
  program
    .command('status')
    .description('move a request, complaint or connection, and tell the customer')
    .argument('<reference>', 'as the customer sees it', parsedAs(referenceCell))
    .argument('<status>', 'the status that it takes', parsedAs(statusCell))
    .option('--note <text>', 'words that the customer will read', parsedAs(noteCell))
    .option('--date <date>', 'the day of the visit, for a move that sets one', parsedAs(cell.date))
    .action(async (reference: string, status: string, more: { note?: string; date?: IsoDate }) => {
      const move = await moveStatus(ctx, { reference, status, ...more });
      if (!move) return conclude(`${reference} was already ${status}. Nothing was changed.`);
      conclude(`${reference} is now ${status}${move.date ? `, for ${move.date}` : ''}.`);
    });
};
