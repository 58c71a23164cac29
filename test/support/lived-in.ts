import type { Backend } from './backend';
import { applyFor, complain } from './complaints';
import { givenCounterPayment, givenHousehold, givenRates, newMobile } from './given';
import { givenInvitedGuest, invite } from './guests';
import { pay } from './paying';
import { givenPhoto } from './photos';

export const givenLivedInRates = (backend: Backend) =>
  givenRates(backend, { gas: 50, geyser_point: 1500, extra_kitchen_point: 900 });

async function made(call) {
  const { status, body } = await call;
  if (status !== 200) throw new Error(`A record was not made: ${status} ${body.code}`);
  return body;
}

/** An account whose owner has left a record of every kind. It needs `givenLivedInRates`. */
export async function givenLivedInAccount(backend: Backend) {
  const { account, bill, owner } = await givenHousehold(backend);
  const { customerNo } = account;

  const email = `owner-of-${customerNo}@example.com`;
  await made(owner.patch('/me/contacts', { customerNo, email }));
  const code = backend.outbox.lastCodeFor(email);
  await made(owner.post('/me/contacts/verify', { customerNo, email, code, alsoSignIn: true }));

  const guest = await givenInvitedGuest(backend, owner, account);
  const invitation = await made(invite(owner, account, newMobile()));

  const photoId = await givenPhoto(owner);
  const submission = { value: 1220, expectedTotal: 1000, photoId };
  const reading = await made(owner.post(`/accounts/${customerNo}/readings`, submission));
  const payment = await pay(backend, owner, { customerNo, billId: bill.id, amount: 1617 });
  const counterPayment = await givenCounterPayment(backend, account, { amount: 100_000 });

  const wish = { customerNo, type: 'geyser_point', preferredDate: '2027-01-12' };
  const request = await made(owner.post('/service-requests', wish));
  const text = `Please call ${owner.contact} or write to ${email}.`;
  const complaint = await made(complain(owner, { customerNo, text }));
  await made(applyFor(backend.visitor, { mobile: owner.contact }));

  const records = [bill, invitation, payment, counterPayment, request, complaint];
  const recordIds = [...records.map(({ id }) => id), guest.inviteId, reading.billId, photoId];
  return { account, bill, owner, email, guest, request, recordIds };
}
