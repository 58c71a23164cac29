import { randomUUID } from 'node:crypto';

import { newMobile } from './given';

/** About CNG, unless `changes` has a customerNo. */
export const complain = (user, changes = {}) =>
  user.post('/complaints', { category: 'other', text: 'Nobody came.', ...changes });

export const complaintsOf = async (user, { customerNo } = {}) =>
  (await user.get(customerNo ? `/complaints?customerNo=${customerNo}` : '/complaints')).body;

export const application = (changes = {}) => ({
  name: 'Meena Desai',
  mobile: newMobile(),
  address: '7 Tulsi Row, Vesu, Surat',
  pincode: '395007',
  segment: 'domestic',
  consent: true,
  ...changes,
});

export const onNewPhone = (client) => client.withHeaders({ 'x-device-id': randomUUID() });

export const applyFor = (client, changes = {}) =>
  onNewPhone(client).post('/connections', application(changes));
