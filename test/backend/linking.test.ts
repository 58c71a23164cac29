import { expect, test } from 'vitest';

import { givenAccount, givenBill, givenHousehold, givenUser, newMobile } from '../support/given';
import { useBackend } from './use-backend';

const backend = useBackend();

async function link(user, { customerNo, registeredMobile }) {
  await user.post('/accounts/link', { customerNo, mobile: registeredMobile });
  const code = backend.outbox.lastCodeFor(registeredMobile);
  return user.post('/accounts/link/verify', { customerNo, code });
}

test('a linked account shows with its role and its dues in rupees', async () => {
  const account = await givenAccount(backend);
  const bill = await givenBill(backend, account, { total: 161_750, closeReading: 1230 });
  const user = await givenUser(backend);

  expect((await link(user, account)).status).toBe(200);
  expect((await user.get('/accounts')).body).toMatchObject([
    {
      customerNo: account.customerNo,
      role: 'owner',
      outstanding: 1617.5,
      dueDate: '2027-01-18',
      lastReading: 1230,
      unpaidBills: [{ id: bill.id, due: 1617.5 }],
    },
  ]);
});

test('wrong details get the same answers as right ones, and no message', async () => {
  const account = await givenAccount(backend);
  const strangerMobile = newMobile();
  const answers = [];
  for (const details of [
    { customerNo: account.customerNo, mobile: account.registeredMobile },
    { customerNo: account.customerNo, mobile: strangerMobile },
    { customerNo: '1111111111', mobile: strangerMobile },
  ]) {
    const user = await givenUser(backend);
    const asked = await user.post('/accounts/link', details);
    const guessed = await user.post('/accounts/link/verify', { ...details, code: '000000' });
    answers.push([asked.status, asked.body, guessed.status, guessed.body]);
  }
  expect(answers).toEqual([answers[0], answers[0], answers[0]]);
  expect(backend.outbox.sentTo(strangerMobile)).toEqual([]);
});

test('an owned account says so only after the right code', async () => {
  const { account } = await givenHousehold(backend);
  const relative = await givenUser(backend);
  expect(await link(relative, account)).toMatchObject({
    status: 409,
    body: { message: 'Already linked; ask the owner for an invitation' },
  });
  expect((await relative.get('/accounts')).body).toEqual([]);
});

test("one user cannot use another's code", async () => {
  const { customerNo, registeredMobile: mobile } = await givenAccount(backend);
  const [asker, listener] = [await givenUser(backend), await givenUser(backend)];
  await asker.post('/accounts/link', { customerNo, mobile });
  const code = backend.outbox.lastCodeFor(mobile);
  expect((await listener.post('/accounts/link/verify', { customerNo, code })).status).toBe(400);
});
