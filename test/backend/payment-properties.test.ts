import { DAY, MINUTE } from '@neeljyot/domain/dates';
import { sum } from '@neeljyot/domain/numbers';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { TEST_NOW } from '../support/clock';
import { givenBill, givenCounterPayment } from '../support/given';
import { office } from '../support/office';
import { givenUnpaidFee, outstandingOf, providerRefOf } from '../support/paying';
import { useBackend } from './use-backend';

const backend = useBackend();

const paise = fc.integer({ min: 1, max: 300_000 });
const outcome = fc.constantFrom('succeeded', 'succeeded', 'failed', 'processing', 'awaiting_payer');
const event = (kind: string, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });

const anyEvent = fc.oneof(
  event('bill', { paise }),
  event('counterPayment', { paise }),
  {
    weight: 4,
    arbitrary: event('start', { paise, who: fc.constantFrom('owner', 'visitor', 'fee') }),
  },
  { weight: 5, arbitrary: event('bankMoves', { pick: fc.nat(), outcome }) },
  { weight: 3, arbitrary: event('noticesAndPoll', { pick: fc.nat() }) },
  event('providerHealth', { health: fc.constantFrom('up', 'up', 'down') }),
  event('timePasses', { wait: fc.constantFrom(MINUTE, 16 * MINUTE, 31 * MINUTE, DAY / 5) }),
);

/** One account, and what each kind of event does to it. */
async function givenStory() {
  const { gateway, clock, visitor } = backend;
  const { account, owner, order: feeOrder } = await givenUnpaidFee(backend);
  const bills = [await givenBill(backend, account)];
  const counterPayments = [];
  const started = [];
  const chargeOf = ({ providerRef }) => gateway.charges.get(providerRef);

  const events = {
    bill: async ({ paise }) => bills.push(await givenBill(backend, account, { total: paise })),
    counterPayment: async ({ paise }) =>
      counterPayments.push(await givenCounterPayment(backend, account, { amount: paise })),
    async start({ paise, who }) {
      const billId = bills[paise % bills.length].id;
      const dues = { customerNo: account.customerNo, billId, amount: paise / 100 };
      const payer = who === 'visitor' ? visitor : owner;
      const { status, body } = await payer.post('/payments', who === 'fee' ? feeOrder : dues);
      expect([200, 400, 409, 502]).toContain(status);
      if (status !== 200 || started.some(({ id }) => id === body.id)) return;
      const providerRef = await providerRefOf(backend, body.id);
      started.push({ id: body.id, providerRef, isFee: who === 'fee' });
    },
    async bankMoves({ pick, outcome }) {
      const payment = started[pick % started.length];
      if (!payment || chargeOf(payment).state === 'succeeded') return;
      await gateway.change(payment.providerRef, { state: outcome });
    },
    async noticesAndPoll({ pick }) {
      if (started.length === 0) return;
      const { id, providerRef } = started[pick % started.length];
      const notices = [gateway.notify(providerRef), gateway.notify(providerRef)];
      await Promise.all([...notices, owner.get(`/payments/${id}`)]);
    },
    providerHealth: ({ health }) => (gateway.health = health),
    async timePasses({ wait }) {
      clock.advance(wait);
      await backend.runScheduled('sweep_payments');
    },
  };

  const taken = (isFee: boolean) =>
    started
      .filter((payment) => payment.isFee === isFee)
      .map(chargeOf)
      .filter(({ state }) => state === 'succeeded');
  const owed = () =>
    sum(bills.map(({ total }) => total)) -
    sum([...counterPayments, ...taken(false)].map(({ amount }) => amount));
  return { owner, events, owed, feesTaken: () => taken(true) };
}

test('after any history, the money booked is the money that the provider took', async () => {
  const history = fc.asyncProperty(
    fc.array(anyEvent, { minLength: 15, maxLength: 30 }),
    async (happenings) => {
      backend.clock.set(TEST_NOW);
      const { owner, events, owed, feesTaken } = await givenStory();
      for (const happening of happenings) await events[happening.kind](happening);

      // No more notices or polls: the sweep alone has to find what is left.
      events.providerHealth({ health: 'up' });
      await events.timePasses({ wait: DAY / 4 });
      await backend.runJobs();

      expect(Math.round((await outstandingOf(owner)) * 100)).toBe(owed());
      const feesKept = feesTaken().filter(({ refund }) => !refund);
      expect(feesKept).toHaveLength(Math.min(feesTaken().length, 1));
      expect(await office(backend, 'verify')).toMatchObject({ exitCode: 0 });
    },
  );
  await fc.assert(history, { seed: 2027, numRuns: 30 });

  const succeeded = [...backend.gateway.charges.values()].filter(
    ({ state }) => state === 'succeeded',
  );
  expect(succeeded.length).toBeGreaterThan(20);
  expect(backend.outbox.sent).toHaveLength(succeeded.length);
});
