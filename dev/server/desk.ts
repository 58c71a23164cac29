import { fileURLToPath } from 'node:url';

import serveFiles from '@fastify/static';
import type { Context } from '@neeljyot/backend/context';
import { openMatters } from '@neeljyot/backend/services/tracking/matters';
import type { FastifyPluginAsync } from 'fastify';

import { FREE_ACCOUNTS, SAMPLE_LOGINS } from '../data/logins';
import { officeCommand } from './office';
import { codeIn, type Outbox } from './outbox';

const MESSAGES_SHOWN = 6;

interface Move {
  reference: string;
  status: string;
}

/** What a clerk might write with each move. */
const NOTES: Record<string, string> = {
  scheduled: 'The fitter comes between 10 am and 1 pm.',
  cancelled: 'This work cannot be done safely at your address.',
  in_progress: 'Our engineer is looking into it.',
  resolved: 'We have checked this and put it right.',
  survey: 'Our surveyor will call before coming.',
  rejected: 'Our pipeline does not reach your street yet.',
};

/** Everything that a person trying the app would otherwise have to ask the utility for. */
export function devDesk(ctx: Context, outbox: Outbox): FastifyPluginAsync {
  return async (desk) => {
    await desk.register(serveFiles, { root: fileURLToPath(new URL('desk-page', import.meta.url)) });

    desk.get('/state', async () => {
      const { rows } = await ctx.db.$client.query<{ customer_no: string }>(
        'select customer_no from account_links',
      );
      const linked = new Set(rows.map((row) => row.customer_no));
      return {
        logins: SAMPLE_LOGINS,
        matters: await openMatters(ctx),
        freeAccounts: FREE_ACCOUNTS.filter(({ customerNo }) => !linked.has(customerNo)),
        messages: outbox.sent
          .slice(-MESSAGES_SHOWN)
          .map((message) => ({ ...message, code: codeIn(message) }))
          .reverse(),
      };
    });

    desk.post<{ Body: Move }>('/move', async ({ body: { reference, status } }, reply) => {
      const note = NOTES[status];
      const args = ['status', ...(note ? ['--note', note] : []), '--', reference, status];
      const { exitCode, stderr } = await officeCommand(ctx, args);
      return reply.status(exitCode === 0 ? 200 : 409).send({ message: stderr });
    });
  };
}
