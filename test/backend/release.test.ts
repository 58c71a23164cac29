import { beforeAll, expect, test } from 'vitest';

import * as given from '../support/given';
import { givenLivedInAccount, givenLivedInRates } from '../support/lived-in';
import { office, officeImport } from '../support/office';
import { accountRow } from '../support/office-rows';
import { pay } from '../support/paying';
import { useBackend } from './use-backend';

const backend = useBackend();
beforeAll(() => givenLivedInRates(backend));

const release = ({ customerNo }, reason, mobile, ...flags) =>
  office(backend, 'release', customerNo, reason, '--mobile', mobile, ...flags);
const sell = (account, mobile, ...flags) =>
  release(account, 'sale', mobile, '--name', 'Meena Desai', ...flags);

async function linkedBy(mobile, { customerNo }) {
  const user = await given.givenUser(backend, mobile);
  await user.post('/accounts/link', { customerNo, mobile });
  const code = backend.outbox.lastCodeFor(mobile);
  expect((await user.post('/accounts/link/verify', { customerNo, code })).status).toBe(200);
  return user;
}

/** Asks every GET route that knows of users, for the account and for each id. Later routes join by themselves. */
async function everythingShownTo(user, { customerNo }, ids) {
  const { paths } = (await user.get('/openapi.json')).body;
  const urls = Object.keys(paths)
    .filter((path) => paths[path].get?.security?.length > 0)
    .flatMap((path) => ids.map((id) => path.replace('{id}', id)))
    .map((path) => `${path.replace('{customerNo}', customerNo)}?customerNo=${customerNo}`);
  const shown = [];
  for (const url of new Set(urls)) {
    const { status, body } = await user.get(`${url}&format=csv`);
    expect([200, 404], url).toContain(status);
    if (status === 200) shown.push(url, Buffer.isBuffer(body) ? body : JSON.stringify(body));
  }
  return shown.join('\n');
}

test("after a sale, no route shows the buyer any of the seller's records", async () => {
  const { account, bill, owner, email, guest, request, recordIds } =
    await givenLivedInAccount(backend);
  const { customerNo } = account;
  const traces = [...recordIds, bill.billNo, owner.contact, guest.contact, email, account.name];
  const tracesShownTo = async (user) => {
    const shown = await everythingShownTo(user, account, recordIds);
    return traces.filter((trace) => shown.includes(trace));
  };
  expect(await tracesShownTo(owner)).toEqual(traces);

  const mobile = given.newMobile();
  expect((await sell(account, mobile)).stdout).toContain('unlinked 2 users');
  const buyer = await linkedBy(mobile, account);
  expect(await tracesShownTo(buyer)).toEqual([]);

  for (const path of ['/accounts', '/updates'])
    for (const user of [owner, guest]) expect((await user.get(path)).body).toEqual([]);
  expect((await owner.get(`/bills/${bill.id}`)).status).toBe(404);
  const sameWish = { customerNo, type: request.type, preferredDate: '2027-01-12' };
  expect((await buyer.post('/service-requests', sameWish)).status).toBe(200);
});

test("a sale waits for the seller's dues, unless the buyer takes them over", async () => {
  const { account, bill, owner } = await given.givenHousehold(backend);
  await pay(backend, owner, { ...account, billId: bill.id, amount: 100 }, 'processing');
  const mobile = given.newMobile();

  expect((await sell(account, mobile)).stderr).toContain('has ₹1,617.00 due');
  expect((await owner.get('/accounts')).body).toHaveLength(1);
  await sell(account, mobile, '--carry-balance');
  expect((await (await linkedBy(mobile, account)).get('/accounts')).body).toMatchObject([
    { name: 'Meena Desai', outstanding: 1617, unpaidBills: [], pendingPayment: null },
  ]);
});

test("an accounts file from before the sale does not bring the seller's name back", async () => {
  const seller = accountRow();
  const mobile = given.newMobile();
  await officeImport(backend, 'accounts', [seller]);
  await sell(seller, mobile);
  const buyer = await linkedBy(mobile, seller);

  await officeImport(backend, 'accounts', [seller]);
  expect((await buyer.get('/accounts')).body).toMatchObject([{ name: 'Meena Desai' }]);
  const caughtUp = { ...seller, name: 'Meena R Desai', registeredMobile: mobile };
  await officeImport(backend, 'accounts', [caughtUp]);
  expect((await buyer.get('/accounts')).body).toMatchObject([{ name: 'Meena R Desai' }]);
});

test('a sale waits until the office has decided a paid request', async () => {
  const { account, owner, request } = await givenLivedInAccount(backend);
  await pay(backend, owner, { ...account, serviceRequestId: request.id, amount: request.fee });

  expect((await sell(account, given.newMobile())).stderr).toContain(request.reference);
  await office(backend, 'status', request.reference, 'cancelled', '--note', 'The house was sold.');
  expect((await sell(account, given.newMobile())).exitCode).toBe(0);
});

test('after a lost number the records stay, and only the new number links', async () => {
  const { account, bill, owner } = await given.givenHousehold(backend, { email: 'a@example.com' });
  const { customerNo } = account;
  const shop = await given.givenAccount(backend);
  await given.givenLink(backend, owner, shop);
  await owner.post('/accounts/link', { customerNo, mobile: owner.contact });
  const code = backend.outbox.lastCodeFor(owner.contact);

  const { stdout } = await release(account, 'lost', '+91 98111 22333');
  expect(stdout).toContain(`still reaches ${shop.customerNo}`);
  expect((await owner.post('/accounts/link/verify', { customerNo, code })).status).toBe(400);

  const returned = await linkedBy('9811122333', account);
  expect((await returned.get(`/bills/${bill.id}`)).status).toBe(200);
  expect((await returned.get(`/accounts/${customerNo}/contacts`)).body.email).toBe('a@example.com');
  await backend.runJobs();
  expect(backend.outbox.sentTo(owner.contact).at(-1).text).toContain('no longer the contact');
  expect((await office(backend, 'export', 'contacts')).stdout).toContain('9811122333,lost');
});

test('a release that is unclear says why, and changes nothing', async () => {
  const account = await given.givenAccount(backend);
  const owner = await given.givenOwner(backend, account);
  const mobile = given.newMobile();
  for (const [answer, cause] of [
    [await release(account, 'sale', mobile), "buyer's name"],
    [await sell(account, owner.contact), "already the account's"],
    [await release(account, 'lost', mobile, '--name', 'Meena'), 'only for a sale'],
    [await release(account, 'sold', mobile), 'lost, sale'],
    [await release(account, 'lost', '12345'), 'mobile number'],
    [await release({ customerNo: '1111111111' }, 'lost', mobile), 'no account 1111111111'],
  ])
    expect(answer).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(cause) });
  expect((await owner.get('/accounts')).body).toMatchObject([{ name: account.name }]);
});
