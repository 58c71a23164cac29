import { serviceRequests } from '@neeljyot/backend/db/schema/requests';

import type { Charge } from '../../dev/server/gateway';
import type { Backend } from './backend';
import { givenAccount, givenHousehold, givenOwner } from './given';

// To make the provider slow or down, set `backend.gateway.health`.

/** A household, and the order that would pay its bill of ₹1,617. */
export async function givenUnpaidBill(backend: Backend) {
  const { account, bill, owner } = await givenHousehold(backend);
  const order = { customerNo: account.customerNo, billId: bill.id, amount: 1617 };
  return { account, bill, owner, order };
}

/** An account without dues, a request on it, and the order that would pay its fee of ₹1,770. */
export async function givenUnpaidFee(backend: Backend, type = 'geyser_point') {
  const account = await givenAccount(backend);
  const { customerNo } = account;
  const [request] = await backend.ctx.db
    .insert(serviceRequests)
    .values({
      reference: `SR-${customerNo}`,
      customerNo,
      type,
      status: 'awaiting_payment',
      fee: 177_000,
      feeLines: [{ label: 'Fee', amount: 177_000 }],
      preferredDate: '2027-01-12',
      createdAt: backend.clock.now(),
    })
    .returning();
  const order = { customerNo, serviceRequestId: request.id, amount: 1770 };
  return { account, request, owner: await givenOwner(backend, account), order };
}

export const outstandingOf = async (user) => (await user.get('/accounts')).body[0].outstanding;

export async function providerRefOf(backend: Backend, paymentId: string): Promise<string> {
  const [row] = await backend.query('select provider_ref from payments where id = $1', [paymentId]);
  return row.provider_ref;
}

/** Sets what the provider says of a payment. The server learns it only when it next asks. */
export async function setOutcome(
  backend: Backend,
  paymentId: string,
  state: Charge['state'],
  changes: Partial<Charge> = {},
) {
  await backend.gateway.change(await providerRefOf(backend, paymentId), { state, ...changes });
}

/** Sends the provider's signed notice, and returns the status that the server answered. */
export async function sendNotice(backend: Backend, paymentId: string, url = backend.url) {
  return backend.gateway.notify(await providerRefOf(backend, paymentId), url);
}

/** Starts a payment through HTTP and returns its id. The order's amount is in rupees. */
export async function startPayment(payer, order): Promise<string> {
  const { status, body } = await payer.post('/payments', order);
  if (status !== 200) throw new Error(`The payment did not start: ${status} ${body.code}`);
  return body.id;
}

/** Pays through HTTP, as the app does, and returns the payment as the payer then sees it. */
export async function pay(backend: Backend, payer, order, state: Charge['state'] = 'succeeded') {
  const id = await startPayment(payer, order);
  await setOutcome(backend, id, state);
  return (await payer.get(`/payments/${id}`)).body;
}
