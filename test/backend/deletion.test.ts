import { verifyBooks } from '@neeljyot/backend/services/ledger/verify';
import { beforeAll, expect, test } from 'vitest';

import { givenAccount, givenHousehold, givenUser, newMobile } from '../support/given';
import { givenInvitedGuest, invite } from '../support/guests';
import { simultaneously } from '../support/http';
import { givenLivedInAccount, givenLivedInRates } from '../support/lived-in';
import { office } from '../support/office';
import { givenPhoto } from '../support/photos';
import { useBackend } from './use-backend';

const backend = useBackend();
beforeAll(() => givenLivedInRates(backend));

/** Reads every row of every table as text, so no column is missed, whatever its type. */
async function tablesHolding(...traces: string[]) {
  const tables = await backend.query(`
    select relid::regclass::text as name from pg_stat_user_tables order by 1`);
  const holders = [];
  for (const { name } of tables) {
    const patterns = traces.map((trace) => `%${trace}%`);
    const rows = await backend.query(`select from ${name} t where t::text ilike any($1)`, [
      patterns,
    ]);
    if (rows.length > 0) holders.push(name);
  }
  return holders;
}

const billingOf = ({ customerNo }) =>
  Promise.all(
    ['accounts', 'bills', 'payments', 'ledger_entries', 'meter_readings'].map((table) =>
      backend.query(
        `select to_jsonb(t) - 'by_user_id' - 'payer_hash' from ${table} t
        where customer_no = $1 order by 1`,
        [customerNo],
      ),
    ),
  );

test('deletion ends every session, link and guest, and frees both contacts at once', async () => {
  const { account, owner, email, guest } = await givenLivedInAccount(backend);
  const tablet = await givenUser(backend, email);
  expect((await owner.post('/me/deletion')).status).toBe(200);

  for (const phone of [owner, tablet]) expect((await phone.get('/me')).status).toBe(401);
  expect((await guest.get('/accounts')).body).toEqual([]);
  expect(await backend.query('select * from users where id = $1', [owner.id])).toMatchObject([
    { mobile: null, email: null, deletion_requested_at: expect.any(Date) },
  ]);

  const { customerNo, registeredMobile: mobile } = account;
  const afresh = await givenUser(backend, mobile);
  await afresh.post('/accounts/link', { customerNo, mobile });
  await afresh.post('/accounts/link/verify', {
    customerNo,
    code: backend.outbox.lastCodeFor(mobile),
  });
  await backend.runScheduled('erase_personal_data');
  expect((await afresh.get('/accounts')).body).toMatchObject([{ customerNo, role: 'owner' }]);
});

test("after erasure only the utility's account records know the person, and the books are whole", async () => {
  const { account, owner, email } = await givenLivedInAccount(backend);
  const [mother, landlord] = [await givenHousehold(backend), await givenHousehold(backend)];
  await givenInvitedGuest(backend, mother.owner, mother.account, owner);
  await invite(landlord.owner, landlord.account, email);
  const { customerNo: shop } = await givenAccount(backend);
  await office(backend, 'release', shop, 'lost', '--mobile', owner.contact);
  await backend.visitor.post('/auth/otp/request', { mobileOrEmail: owner.contact });
  const ownPhoto = await givenPhoto(owner);
  // As when the carriers refuse every try: the messages stay in the queue.
  await backend.query(
    'select from graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))',
  );
  expect(await tablesHolding(owner.contact, email)).toEqual(
    expect.arrayContaining(['graphile_worker._private_jobs', 'guest_invites', 'users']),
  );
  const billing = await billingOf(account);

  await owner.post('/me/deletion');
  await backend.runScheduled('erase_personal_data');

  expect(await tablesHolding(owner.contact, email)).toEqual(['accounts', 'contact_changes']);
  expect(await tablesHolding(owner.id, ownPhoto)).toEqual([]);
  expect(await billingOf(account)).toEqual(billing);
  expect((await verifyBooks(backend.ctx)).differences).toEqual([]);
  expect((await mother.owner.get('/accounts')).body).toHaveLength(1);
});

test('every table says what becomes of its rows when a user is erased', async () => {
  const undecided = await backend.query(`
    select conrelid::regclass::text from pg_constraint
    where confrelid = 'users'::regclass and confdeltype not in ('c', 'n')`);
  expect(undecided).toEqual([]);
});

test('no link or contact slips in behind a deletion', async () => {
  await simultaneously(6, async () => {
    const user = await givenUser(backend);
    const host = await givenHousehold(backend);
    const { id } = (await invite(host.owner, host.account, user.contact)).body;
    const { customerNo, registeredMobile } = await givenAccount(backend);
    const mobile = newMobile();
    await user.post('/accounts/link', { customerNo, mobile: registeredMobile });
    await user.patch('/me/contacts', { mobile });

    const codeFor = (contact) => ({ code: backend.outbox.lastCodeFor(contact) });
    const answers = await Promise.all([
      user.post('/me/deletion'),
      user.patch(`/guests/${id}`, { status: 'accepted' }),
      user.post('/accounts/link/verify', { customerNo, ...codeFor(registeredMobile) }),
      user.post('/me/contacts/verify', { mobile, ...codeFor(mobile) }),
    ]);
    for (const { status } of answers) expect([200, 401]).toContain(status);
    const left = await backend.query(
      'select mobile, role from users left join account_links on user_id = id where id = $1',
      [user.id],
    );
    expect(left).toEqual([{ mobile: null, role: null }]);
  });
});
