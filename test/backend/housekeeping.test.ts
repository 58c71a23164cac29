import { deliveryJob } from '@neeljyot/backend/services/messages';
import { DAY } from '@neeljyot/domain/dates';
import { expect, test } from 'vitest';

import { newMobile } from '../support/given';
import { givenUnpaidBill, startPayment } from '../support/paying';
import { useBackend } from './use-backend';

const backend = useBackend();

async function visit() {
  const { owner, order } = await givenUnpaidBill(backend);
  await startPayment(owner.withHeaders({ 'idempotency-key': 'first' }), order);
  await backend.visitor.post('/auth/otp/request', { mobileOrEmail: newMobile() });
  return owner;
}

const rowCounts = () =>
  Promise.all(
    ['sessions', 'one_time_codes', 'idempotency_keys', 'quotas'].map(
      async (table) => (await backend.query(`select from ${table}`)).length,
    ),
  );

test('expired rows go, and live ones stay', async () => {
  await visit();
  const ofOneVisit = await rowCounts();
  expect(ofOneVisit).not.toContain(0);
  backend.clock.advance(366 * DAY);
  await backend.query('update quotas set expire = expire - $1', [366 * DAY]);
  const recent = await visit();

  await backend.runScheduled('drop_expired_rows');

  expect(await rowCounts()).toEqual(ofOneVisit);
  expect((await recent.get('/me')).status).toBe(200);
});

test('a job that a killed server held is run again, and one that a live server holds is not', async () => {
  for (const [holder, heldFor] of [
    ['killed', '4 minutes'],
    ['alive', '5 seconds'],
  ]) {
    await deliveryJob.enqueue(backend.ctx, { to: '9825012345', text: holder });
    await backend.query(
      `update graphile_worker._private_jobs
       set locked_by = $1, locked_at = now() - $2::interval, attempts = 1 where locked_by is null`,
      [holder, heldFor],
    );
  }

  await backend.runScheduled('free_orphaned_jobs');
  await backend.runJobs();

  expect(backend.outbox.sentTo('9825012345')).toMatchObject([{ text: 'killed' }]);
});
