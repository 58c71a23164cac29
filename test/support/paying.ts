import type { Charge } from '../../dev/server/gateway';
import type { Backend } from './backend';

// To make the provider slow or down, set `backend.gateway.health`.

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
