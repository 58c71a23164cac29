import formbody from '@fastify/formbody';
import { SECOND } from '@neeljyot/domain/dates';
import { formatMoney } from '@neeljyot/domain/money';
import type { FastifyPluginAsync, FastifyReply } from 'fastify';

import type { Charge, DevGateway } from './gateway';

const LATE_BY = 20 * SECOND;

const CHOICES = new Map<string, () => Partial<Charge>>([
  ['Pay successfully', () => ({ state: 'succeeded' })],
  ['Fail the payment', () => ({ state: 'failed' })],
  ['Leave it pending', () => ({ state: 'processing' })],
  ['Succeed late', () => ({ state: 'processing', succeedsAt: Date.now() + LATE_BY })],
]);

const STYLE = `
  body { margin: 0; min-height: 100dvh; display: grid; place-items: center; background: #eef1f5;
    color: #0f172a; font: 1rem/1.5 system-ui, sans-serif }
  main { box-sizing: border-box; width: min(24rem, 100vw - 32px); margin: 16px 0; padding: 24px;
    background: #fff; border: 1px solid #e2e8f0; border-top: 6px solid #1e293b; border-radius: 12px }
  header { color: #475569; font-size: .8125rem; font-weight: 700; letter-spacing: .06em;
    text-transform: uppercase }
  h1 { margin: 12px 0 0; font-size: 2.125rem; line-height: 1.25 }
  p { margin: 4px 0 0; color: #475569 }
  form, nav { display: grid; gap: 10px; margin: 24px 0 16px }
  button, nav a { padding: 13px; border: 1px solid #7c8aa0; border-radius: 10px; background: #fff;
    color: inherit; font: inherit; font-weight: 700; text-align: center; text-decoration: none;
    cursor: pointer }
  button:first-child { border-color: #15803d; background: #15803d; color: #fff }
  button:nth-child(2) { border-color: #b91c1c; color: #b91c1c }
  button:hover, nav a:hover { filter: brightness(.94) }
  small, small a { color: #475569; font-size: .875rem }`;

function show(reply: FastifyReply, content: string) {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Practice gateway</title>
<style>${STYLE}</style>
<main><header>Practice gateway</header>${content}</main>
</html>`);
}

const hasEnded = ({ state }: Charge) => state === 'succeeded' || state === 'failed';

function chargePage(charge: Charge): string {
  const heading = `<h1>${formatMoney(charge.amount)}</h1><p>${charge.description}</p>`;
  if (hasEnded(charge)) {
    return `${heading}<p>This payment has ${charge.state}.</p>
      <nav><a href="${charge.returnUrl}">Go back</a></nav>`;
  }
  const buttons = [...CHOICES.keys()].map(
    (name) => `<button name="choice" value="${name}">${name}</button>`,
  );
  return `${heading}<form method="post">${buttons.join('')}</form>
    <small>No real money moves. A late success arrives after ${LATE_BY / SECOND} seconds.
    A pending payment waits until you <a href="/gateway">finish it</a>.</small>`;
}

function pendingPage(charges: Charge[]): string {
  const links = charges.map(
    ({ providerRef, amount, description }) =>
      `<a href="/gateway/${providerRef}">${formatMoney(amount)}<br><small>${description}</small></a>`,
  );
  const advice = links.length > 0 ? 'Open one to finish it.' : 'There are none just now.';
  return `<h1>Pending payments</h1><p>${advice}</p><nav>${links.join('')}</nav>`;
}

interface ChargeRequest {
  Params: { providerRef: string };
  Body: { choice?: string } | undefined;
}

/** The stand-in gateway's payment page, and at `/gateway` the payments that were left pending. */
export function paymentPage(gateway: DevGateway): FastifyPluginAsync {
  return async (app) => {
    if (!app.hasContentTypeParser('application/x-www-form-urlencoded'))
      await app.register(formbody);

    app.get('/gateway', (_request, reply) => {
      const pending = [...gateway.charges.values()].filter(({ state }) => state === 'processing');
      return show(reply, pendingPage(pending));
    });

    app.get<ChargeRequest>('/gateway/:providerRef', ({ params }, reply) => {
      const charge = gateway.charges.get(params.providerRef);
      return charge ? show(reply, chargePage(charge)) : reply.callNotFound();
    });

    app.post<ChargeRequest>('/gateway/:providerRef', async ({ params, body }, reply) => {
      const charge = gateway.charges.get(params.providerRef);
      const choose = CHOICES.get(body?.choice ?? '');
      if (!charge || !choose) return reply.callNotFound();
      if (!hasEnded(charge)) {
        await gateway.change(charge.providerRef, choose());
        await gateway.notify(charge.providerRef);
      }
      return reply.redirect(charge.returnUrl, 303);
    });
  };
}
