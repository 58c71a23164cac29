import { expect, test } from 'vitest';

import { officeImport } from '../support/office';
import { useBackend } from './use-backend';

const backend = useBackend();

const HEADER = 'code,label,unit,price,effectiveFrom,segment,labelGu\n';

test('a rate is known by its code, segment and day, and can be corrected', async () => {
  const card = `${HEADER}GAS,Gas,SCM,43.6755,01/04/2026,Industrial,ગેસ
Geyser Point,Geyser point,each,"₹1,500",01/04/2026,,
tax,VAT,%,5%,01/04/2026,,`;
  expect((await officeImport(backend, 'rates', card)).stdout).toContain('3 added');
  const corrected = await officeImport(backend, 'rates', card.replace('5%', '6').replace('ગેસ', ''));
  expect(corrected.stdout).toContain('0 added, 1 updated, 2 unchanged');
  expect(
    await backend.query('select code, segment, price, label_gu from rates order by code'),
  ).toEqual([
    { code: 'gas', segment: 'industrial', price: 43.6755, label_gu: 'ગેસ' },
    { code: 'geyser_point', segment: null, price: 1500, label_gu: null },
    { code: 'tax', segment: null, price: 6, label_gu: null },
  ]);
});

test('free gas, and a percentage that a spreadsheet made a fraction, are refused', async () => {
  const card = `${HEADER}gas,Gas,SCM,0,01/05/2026,,\ntax,VAT,%,0.05,01/05/2026,,`;
  const { stderr } = await officeImport(backend, 'rates', card);
  expect(stderr).toMatch(/line 2, column price: .*zero\nline 3, column price: .*Write 5 for 5%/);
});
