import type { Backend } from './backend';
import { givenAccount, givenOwner, givenRates } from './given';
import { pay } from './paying';

/** With their tax these come to ₹1,770, ₹1,416 and ₹295. */
export async function givenFees(backend: Backend) {
  const fees = { geyser_point: 1500, extra_kitchen_point: 1200, temp_disconnection: 250 };
  await givenRates(backend, fees);
  await givenRates(backend, { fee_tax: 18 }, { label: 'GST' });
}

export const askFor = (user, { customerNo }, changes = {}) =>
  user.post('/service-requests', {
    customerNo,
    type: 'geyser_point',
    preferredDate: '2027-01-12',
    ...changes,
  });

export const requestsOf = async (user, { customerNo }) =>
  (await user.get(`/service-requests?customerNo=${customerNo}`)).body;

/** A request made through HTTP on a new account without dues. It needs `givenFees`. */
export async function givenRequest(backend: Backend, changes = {}) {
  const account = await givenAccount(backend);
  const owner = await givenOwner(backend, account);
  const { body: request } = await askFor(owner, account, changes);
  const { id, reference, customerNo, fee } = request;
  return {
    account,
    owner,
    id,
    reference,
    order: { customerNo, serviceRequestId: id, amount: fee },
    current: async () => (await requestsOf(owner, account)).find((each) => each.id === id),
  };
}

export async function givenSubmittedRequest(backend: Backend, changes = {}) {
  const made = await givenRequest(backend, changes);
  await pay(backend, made.owner, made.order);
  return made;
}

export const eventsOf = ({ history }) => history.map(({ status }) => status);
