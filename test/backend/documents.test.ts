import { brandTypeface } from '@neeljyot/backend/services/pdf/fonts';
import { renderPdf } from '@neeljyot/backend/services/pdf/render';
import { text } from '@neeljyot/backend/services/pdf/text';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { voidBill } from '../support/billing';
import * as given from '../support/given';
import { givenUnpaidBill, givenUnpaidFee, pay } from '../support/paying';
import { readPdf, shapedLines } from '../support/pdf';
import { useBackend } from './use-backend';

const backend = useBackend();

const textAt = async (user, path) => (await readPdf((await user.get(path)).body)).text;

test('a bill shows earlier dues beside its total, and none of the owner’s contacts', async () => {
  await given.givenRates(backend, { gas: 50 });
  const { account, bill, owner } = await given.givenHousehold(backend, { email: 'r@example.com' });
  await given.givenBill(backend, account, { total: 50_000, issuedOn: '2026-11-03' });

  const page = await textAt(owner, `/bills/${bill.id}/pdf`);
  expect(page).toContain('Earlier dues ₹500.00 Left to pay ₹2,117.00');
  expect(page).toContain('Opening 1170 Closing 1200 Used 30 SCM');
  expect(page).toContain(
    'Gas 30 SCM × ₹50.00 ₹1,500.00 Fixed charge ₹40.00 VAT 5% ₹77.00 Bill total ₹1,617.00',
  );

  const { id } = await given.givenCounterPayment(backend, account, { amount: 100 });
  const others = [`/payments/${id}/receipt`, `/accounts/${account.customerNo}/statement`];
  for (const words of [page, ...(await Promise.all(others.map((path) => textAt(owner, path))))]) {
    expect(words).toContain('Ramesh K Patel');
    expect(words.replaceAll(' ', '')).not.toMatch(new RegExp(`${account.registeredMobile}|@`));
  }
});

test('a paid bill’s PDF and its receipt both download', async () => {
  const { bill, owner, order } = await givenUnpaidBill(backend);
  const payment = await pay(backend, owner, { ...order, amount: 2000 });

  expect(await textAt(owner, `/bills/${bill.id}/pdf`)).toContain('Left to pay ₹0.00 Paid');
  const receipt = await textAt(owner, `/payments/${payment.id}/receipt`);
  expect(receipt).toContain(`${payment.receiptNo} Reference ${payment.reference}`);
  expect(receipt).toContain('Bill for Nov – Dec 2026 ₹1,617.00 Advance ₹383.00 Total ₹2,000.00');
});

test('a replaced bill says so, and asks for no money', async () => {
  const { account, bill, owner } = await given.givenHousehold(backend);
  const replacement = await given.givenBill(backend, account);
  await voidBill(backend, bill, replacement);
  const page = await textAt(owner, `/bills/${bill.id}/pdf`);
  expect(page).toContain(`Cancelled Bill ${replacement.billNo} has replaced this one.`);
  expect(page).not.toMatch(/to pay/);
});

test('a visitor’s receipt is masked, and money that has not arrived has none', async () => {
  const { owner, order } = await givenUnpaidBill(backend);
  const visitor = backend.visitor.withHeaders({ 'x-device-id': crypto.randomUUID() });
  const quick = await pay(backend, visitor, { ...order, amount: 100 });
  const receipt = await textAt(visitor, `/payments/${quick.id}/receipt`);
  expect(receipt).toContain('R**** P****');
  expect(receipt).not.toMatch(/Ramesh|Shreeji|Nov/);

  const owners = await pay(backend, owner, { ...order, amount: 200 });
  expect((await visitor.get(`/payments/${owners.id}/receipt`)).status).toBe(404);
  const pending = await pay(backend, owner, { ...order, amount: 300 }, 'processing');
  expect(await owner.get(`/payments/${pending.id}/receipt`)).toMatchObject({
    status: 409,
    body: { code: 'no_receipt' },
  });
});

test('a fee’s receipt names its request and its refund, and is the owner’s alone', async () => {
  const { account, request, owner, order } = await givenUnpaidFee(backend);
  const { id } = await pay(backend, owner, order);
  await backend.query("update payments set refund = 'refunded' where id = $1", [id]);

  const receipt = await textAt(owner, `/payments/${id}/receipt`);
  expect(receipt).toContain(`This fee has been refunded. Service request ${request.reference}`);
  const guest = await given.givenGuest(backend, account);
  expect((await guest.get(`/payments/${id}/receipt`)).status).toBe(403);
});

test.each([
  ['gu', 'બિલની કુલ રકમ', 'ફિક્સ ચાર્જ'],
  ['hi', 'बिल की कुल राशि', 'स्थायी शुल्क'],
])('a bill in %s is small, and its text can be copied', async (lang, ...words) => {
  const addressee = { name: 'श्री पूर्ण Patel', address: 'A-12,શ્રીજી પાર્ક' };
  const { bill, owner } = await given.givenHousehold(backend, addressee);
  const asked = await owner.get(`/bills/${bill.id}/pdf?lang=${lang}`);
  const preferred = await owner
    .withHeaders({ 'accept-language': lang })
    .get(`/bills/${bill.id}/pdf`);

  for (const { body } of [asked, preferred]) {
    expect(body.length).toBeLessThan(40_000);
    expect(shapedLines(body)).toEqual(
      expect.arrayContaining([...words, ...Object.values(addressee)]),
    );
    // pdf.js reads a glyph that its font lacks as NUL, and a broken cluster gains a dotted circle.
    expect((await readPdf(body)).text).not.toMatch(/[\0◌]/);
  }
});

test('the longest names and many lines stay inside the page, and none is lost', async () => {
  const address = 'શ્રીજી પાર્ક,\n'.repeat(35);
  const account = await given.givenAccount(backend, { name: 'W'.repeat(200), address });
  const lines = Array.from({ length: 60 }, (_, index) => ({
    label: `${'Transmission charge '.repeat(1 + (index % 4))}#${index}`,
    amount: 98_765_432_100,
  }));
  const total = 60 * 98_765_432_100;
  const bill = await given.givenBill(backend, account, { lines, total, billNo: 'બિલ/"7"' });
  const owner = await given.givenOwner(backend, account);

  const { body, headers } = await owner.get(`/bills/${bill.id}/pdf`);
  const pdf = await readPdf(body);
  expect(headers.get('content-disposition')).toMatch(/^attachment; filename="[\w-]+\.pdf"$/);
  expect(pdf.text.match(/#\d+ ₹98,76,54,321\.00/g)).toHaveLength(60);
  expect(pdf.text.match(/W/g)).toHaveLength(200);
  expect(pdf.text).toContain(`${pdf.pages.length} / ${pdf.pages.length}`);
  const isOutside = ({ left, right, y }) => left < 35 || right > 560 || y < 20;
  expect(pdf.pages.flat().filter(isOutside)).toEqual([]);
});

test('any name can be set, however ill-formed, and shared fonts leave no trace', async () => {
  const draw = (name) =>
    renderPdf(
      { language: 'gu', title: 'બિલ', subtitle: 'बिल', sections: [text(name)] },
      new Date(0),
    );
  const first = await draw('શ્રીજી पूर्ण Patel');

  const sign = fc.oneof(
    fc.integer({ min: 0x0900, max: 0x097f }),
    fc.integer({ min: 0x0a80, max: 0x0aff }),
    fc.constantFrom(0x20, 0x0a, 0x41, 0x094d, 0x0acd, 0x200c, 0x200d, 0x0b95, 0x0628, 0x1f525),
  );
  const sets = fc.asyncProperty(fc.array(sign, { maxLength: 60, size: 'max' }), async (signs) => {
    expect((await draw(String.fromCodePoint(...signs))).toString()).toMatch(/%%EOF\n$/);
  });
  await fc.assert(sets, { seed: 2027, numRuns: 100 });
  expect((await draw('શ્રીજી पूर्ण Patel')).equals(first)).toBe(true);
});

test('every font has 1,000 units an em, as sharing its shaped words requires', () => {
  for (const script of ['latin', 'gujarati', 'devanagari'])
    for (const weight of ['regular', 'bold'])
      expect(brandTypeface(script, weight).unitsPerEm).toBe(1000);
});
