import { createHmac, randomInt } from 'node:crypto';

import { application, applyFor, complain } from './complaints';
import { givenAccount, newMobile } from './given';
import { invite } from './guests';
import { pay, providerRefOf, startPayment } from './paying';
import { givenPhoto, picture } from './photos';
import { askFor } from './requests';

export const CALLERS = ['visitor', 'stranger', 'revoked', 'guest', 'owner'];

// The status that each of those callers gets.
const ANYONE = [200, 200, 200, 200, 200];
const SIGNED_IN = [401, 200, 200, 200, 200];
const MEMBERS = [401, 404, 404, 200, 200];
const OWNER = [401, 404, 404, 403, 200];
const UPLOADER = [401, 404, 404, 404, 200];
const INVITEE_ALONE = [401, 404, 404, 404, 403];
// Quick Pay shares these routes, so a visitor is not asked to sign in.
const PAYING_MEMBERS = [404, 404, 404, 200, 200];
const PAYING_OWNER = [404, 404, 404, 403, 200];

const bare = () => ({});
const inGujarati = () => ({ query: { lang: 'gu' } });
const byQuery = ({ customerNo }) => ({ query: { customerNo } });
const onAccount =
  (parts = {}) =>
  ({ customerNo }) => ({ params: { customerNo }, ...parts });
const aboutAccount =
  (body) =>
  ({ customerNo }) => ({ body: { customerNo, ...body } });
const on =
  (make, parts = {}) =>
  async (scene, caller) => ({ params: { id: (await make(scene, caller)).id }, ...parts });

// What the owner has made, for the others to try their hand at.
const bill = (scene) => scene.bill;
const photo = async ({ owner }) => ({ id: await givenPhoto(owner) });
const invitation = async ({ owner, account }, to) =>
  (await invite(owner, account, to?.contact)).body;
const anInvitation = (scene) => (scene.invitation ??= invitation(scene));
const request = async (scene) => (scene.request ??= (await askFor(scene.owner, scene)).body);
const feeOrder = async (scene) => {
  const { id, customerNo, fee } = await request(scene);
  return { customerNo, serviceRequestId: id, amount: fee };
};
const paidBy = (scene, payer, order) => (scene.payment ??= pay(scene.backend, payer, order));
const payment = (scene) => paidBy(scene, scene.owner, scene.order);
const quickPayment = (scene) => paidBy(scene, scene.backend.visitor, scene.order);
const feePayment = async (scene) => paidBy(scene, scene.owner, await feeOrder(scene));

async function signInCode({ backend }) {
  const target = newMobile();
  await backend.visitor.post('/auth/otp/request', { mobileOrEmail: target });
  return { body: { target, code: backend.outbox.lastCodeFor(target) } };
}

async function linkCode({ backend }, caller) {
  const { customerNo, registeredMobile: mobile } = await givenAccount(backend, {
    name: 'A shop',
    address: 'Vesu',
  });
  await caller.post('/accounts/link', { customerNo, mobile });
  return { body: { customerNo, code: backend.outbox.lastCodeFor(mobile) ?? '123456' } };
}

async function contactCode({ backend }, caller, about = {}) {
  const change = { ...about, mobile: newMobile() };
  await caller.patch('/me/contacts', change);
  const code = backend.outbox.lastCodeFor(change.mobile) ?? '123456';
  return { body: { ...change, code, alsoSignIn: false } };
}

async function notice({ backend, owner, order }) {
  const providerRef = await providerRefOf(backend, await startPayment(owner, order));
  const signature = createHmac('sha256', backend.gateway.secret).update(providerRef).digest('hex');
  return { body: Buffer.from(providerRef), headers: { 'x-signature': signature } };
}

async function reading(scene) {
  const { id: photoId } = await photo(scene);
  return onAccount({ body: { value: 1220, expectedTotal: 1000, highConfirmed: false, photoId } })(
    scene,
  );
}

async function tracking({ backend }) {
  const { refNo, mobile } = (await applyFor(backend.visitor)).body;
  return { body: { refNo, mobile } };
}

/** For a list of the caller's own, which must not show what the household has just done. */
const after = (act) => async (scene) => act(scene).then(bare);

const YEAR = { query: { fy: 2026 } };
const WISH = { type: 'geyser_point', preferredDate: '2027-01-12', note: 'Hi', expectedFee: 1770 };
const GRIEVANCE = { category: 'other', text: 'Nobody came.', about: 'P-1', stationId: null };

/** Every route: who may call it, and how to make a request that is valid for a scene and a caller. */
// prettier-ignore
export const ROUTE_TABLE = Object.entries({
  'GET /health': [ANYONE, bare],
  'GET /openapi.json': [ANYONE, bare],
  'GET /rates': [ANYONE, inGujarati],
  'GET /news': [ANYONE, inGujarati],
  'GET /faqs': [ANYONE, inGujarati],
  'GET /safety': [ANYONE, inGujarati],
  'GET /emergency': [ANYONE, () => ({ query: { lang: 'gu', areaCode: 'SRT' } })],
  'GET /stations': [ANYONE, inGujarati],
  'GET /roads': [ANYONE, bare],

  'POST /auth/otp/request': [ANYONE, () => ({ body: { mobileOrEmail: String(randomInt(8e9, 9e9)) } })],
  'POST /auth/otp/verify': [ANYONE, signInCode],
  'POST /auth/sign-out': [SIGNED_IN, bare],
  'GET /me': [SIGNED_IN, bare],
  'PATCH /me': [SIGNED_IN, () => ({ body: { language: 'hi' } })],
  'POST /me/deletion': [SIGNED_IN, bare],
  'PATCH /me/contacts (own)': [SIGNED_IN, () => ({ body: { email: `${newMobile()}@example.com` } })],
  'PATCH /me/contacts (account)': [OWNER, aboutAccount({ mobile: '9725000000' })],
  'POST /me/contacts/verify (own)': [SIGNED_IN, contactCode],
  'POST /me/contacts/verify (account)': [OWNER, (scene, caller) => contactCode(scene, caller, byQuery(scene).query)],

  'GET /accounts': [SIGNED_IN, bare],
  'POST /accounts/link': [SIGNED_IN, aboutAccount({ mobile: '9725000001' })],
  'POST /accounts/link/verify': [SIGNED_IN, linkCode],
  'DELETE /accounts/:customerNo/link': [MEMBERS, onAccount()],
  'GET /accounts/:customerNo/contacts': [OWNER, onAccount()],
  'GET /guests': [OWNER, byQuery],
  'POST /guests/invite': [OWNER, aboutAccount({ target: '9725000002' })],
  'PATCH /guests/:id (revoke)': [OWNER, on(anInvitation, { body: { status: 'revoked' } })],
  'PATCH /guests/:id (accept another’s)': [INVITEE_ALONE, on(anInvitation, { body: { status: 'accepted' } })],
  'GET /me/invitations': [SIGNED_IN, after(anInvitation)],

  'GET /accounts/:customerNo/bills': [MEMBERS, onAccount(YEAR)],
  'GET /accounts/:customerNo/payments': [MEMBERS, onAccount(YEAR)],
  'GET /accounts/:customerNo/statement': [MEMBERS, onAccount({ query: { fy: 2026, lang: 'hi', format: 'csv' } })],
  'GET /accounts/:customerNo/consumption': [MEMBERS, onAccount()],
  'GET /bills/:id': [MEMBERS, on(bill)],
  'GET /bills/:id/pdf': [MEMBERS, on(bill, inGujarati())],

  'GET /quickpay/:customerNo': [ANYONE, onAccount({ headers: { 'x-device-id': 'phone' } })],
  'POST /payments (a bill by its id)': [ANYONE, ({ order }) => ({ body: { ...order, expectedDue: 1617 } })],
  'POST /payments (dues)': [PAYING_MEMBERS, aboutAccount({ amount: 100 })],
  'POST /payments (fee)': [PAYING_OWNER, async (scene) => ({ body: await feeOrder(scene) })],
  'GET /payments/:id (quick)': [ANYONE, on(quickPayment)],
  'GET /payments/:id (dues)': [PAYING_MEMBERS, on(payment)],
  'GET /payments/:id (fee)': [PAYING_OWNER, on(feePayment)],
  'GET /payments/:id/receipt (quick)': [ANYONE, on(quickPayment, inGujarati())],
  'GET /payments/:id/receipt (dues)': [PAYING_MEMBERS, on(payment)],
  'GET /payments/:id/receipt (fee)': [PAYING_OWNER, on(feePayment)],
  'POST /payments/webhook': [ANYONE, notice],
  'GET /payments/:id/return/:language': [ANYONE, ({ bill }) => ({ params: { id: bill.id, language: 'gu' } })],
  'GET /payments/fonts/en.ttf': [ANYONE, bare],
  'GET /payments/fonts/gu.ttf': [ANYONE, bare],
  'GET /payments/fonts/hi.ttf': [ANYONE, bare],

  'GET /service-requests': [OWNER, byQuery],
  'GET /service-requests/fees': [OWNER, byQuery],
  'POST /service-requests': [OWNER, aboutAccount(WISH)],
  'PATCH /service-requests/:id': [OWNER, on(request, { body: { preferredDate: '2027-01-14' } })],
  'POST /service-requests/:id/cancel': [OWNER, on(request)],

  'GET /accounts/:customerNo/meter': [OWNER, onAccount()],
  'POST /accounts/:customerNo/readings/estimate': [OWNER, onAccount({ body: { value: 1220 } })],
  'POST /accounts/:customerNo/readings': [OWNER, reading],
  'POST /photos': [SIGNED_IN, async () => ({ body: await picture(32, 32).jpeg().toBuffer() })],
  'GET /photos/:id': [UPLOADER, on(photo)],

  'GET /complaints (account)': [OWNER, byQuery],
  'GET /complaints (CNG)': [SIGNED_IN, after(({ owner }) => complain(owner, { text: owner.contact }))],
  'POST /complaints (account)': [OWNER, aboutAccount({ ...GRIEVANCE, kind: 'png' })],
  'POST /complaints (CNG)': [SIGNED_IN, () => ({ body: { ...GRIEVANCE, photoId: undefined } })],
  'POST /connections': [ANYONE, () => ({ body: application() })],
  'POST /connections/track': [ANYONE, tracking],

  'GET /updates': [SIGNED_IN, after(payment)],
  'GET /updates/unread': [SIGNED_IN, bare],
  'POST /updates/read': [SIGNED_IN, () => ({ body: { ids: [1] } })],
}).map(([name, [statuses, prepare]]) => ({ name, statuses, prepare }));
