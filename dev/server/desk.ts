import { fileURLToPath } from 'node:url';

import serveFiles from '@fastify/static';
import type { Context } from '@neeljyot/backend/context';
import type { FastifyPluginAsync } from 'fastify';

import { FREE_ACCOUNTS, SAMPLE_LOGINS } from '../data/logins';
import { codeIn, type Outbox } from './outbox';

const MESSAGES_SHOWN = 6;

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
        freeAccounts: FREE_ACCOUNTS.filter(({ customerNo }) => !linked.has(customerNo)),
        messages: outbox.sent
          .slice(-MESSAGES_SHOWN)
          .map((message) => ({ ...message, code: codeIn(message) }))
          .reverse(),
      };
    });
  };
}
