import type { Backend } from './backend';
import { givenAccount, givenBill, givenOwner } from './given';

/** An owner at their meter. Unless `bills` says otherwise, it is billed to 1200 on 31 December. */
export async function givenMeter(backend: Backend, { bills = [{}], ...overrides } = {}) {
  const account = await givenAccount(backend, overrides);
  for (const bill of bills) await givenBill(backend, account, bill);
  const owner = await givenOwner(backend, account);
  const path = `/accounts/${account.customerNo}`;
  const estimate = (value) => owner.post(`${path}/readings/estimate`, { value });

  return {
    account,
    owner,
    path,
    estimate,
    /** Confirms whatever the estimate says. */
    async confirm(value, more = {}) {
      const expectedTotal = (await estimate(value)).body.total ?? 0;
      return owner.post(`${path}/readings`, { value, expectedTotal, ...more });
    },
    meter: async () => (await owner.get(`${path}/meter`)).body,
    overview: async () => (await owner.get('/accounts')).body[0],
    bill: async (id) => (await owner.get(`/bills/${id}`)).body,
    liveBills: async () => (await owner.get(`${path}/bills`)).body,
  };
}
