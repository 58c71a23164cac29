import { expect, test } from 'vitest';

import { givenHousehold, givenUser } from '../support/given';
import { useBackend } from './use-backend';

const backend = useBackend();

test('a parameter that is left blank counts as not given', async () => {
  const { account, owner } = await givenHousehold(backend);
  expect((await owner.get(`/accounts/${account.customerNo}/bills?fy=`)).body).toHaveLength(1);
});

test('a request that is labelled as JSON may be empty, unless its route needs a body', async () => {
  const { token } = await givenUser(backend);
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const post = (path) => fetch(backend.url + path, { method: 'POST', headers });
  expect((await post('/accounts/link')).status).toBe(400);
  expect((await post('/me/deletion')).status).toBe(200);
});
