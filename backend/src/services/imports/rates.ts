import { PRICE_DECIMALS } from '@neeljyot/domain/rates';
import { REQUEST_TYPES, SEGMENTS } from '@neeljyot/domain/vocabulary';

import { Misread, type Cell } from '../tables/cell';
import * as cell from '../tables/cells';
import { tableImport } from './table-import';
import { upsertFeed } from './upsert';

const TAXES = ['tax', 'fee_tax'];
const drivingCode = cell.oneOf(['gas', 'fixed', ...TAXES, ...REQUEST_TYPES, 'cng']);

/** "Geyser Point" must drive the fee, and not become a charge that is only shown. */
const code: Cell<string> = {
  sqlType: 'text',
  read(written) {
    const known = drivingCode.read(written);
    return known instanceof Misread ? cell.identifier.read(written.toLowerCase()) : known;
  },
};

const figure = cell.number({ min: 0, max: 99_999_999, decimals: PRICE_DECIMALS });
const price: Cell<number> = {
  ...figure,
  read: (written) => figure.read(written.replace(/^(₹|rs\.?|inr)|(%|\/-)$/gi, '')),
};

export const ratesImport = tableImport({
  name: 'rates',
  about: 'the rate card: prices, taxes and fees',
  columns: {
    code,
    label: cell.text(100),
    unit: cell.text(40),
    price,
    effectiveFrom: cell.date,
    segment: cell.optional(cell.oneOf(SEGMENTS)),
    labelGu: cell.optional(cell.text(100)),
    labelHi: cell.optional(cell.text(100)),
  },
  key: ['code', 'segment', 'effectiveFrom'],
  checkRow({ code, price }, fault) {
    // A spreadsheet keeps a cell that shows 5% as 0.05.
    if (TAXES.includes(code) && price > 0 && (price < 1 || price > 100))
      fault('price', 'a tax is 0, or from 1 to 100. Write 5 for 5%, in a plain number cell');
    if (['gas', 'cng'].includes(code) && price === 0)
      fault('price', 'gas cannot be priced at zero');
  },
  write: upsertFeed(
    'rates',
    `
    insert into rates as r (code, segment, effective_from, label, label_gu, label_hi, unit, price)
    select code, segment, effective_from, label, label_gu, label_hi, unit, price
    from staged where line between $1 and $2
    on conflict (code, segment, effective_from) do update set
      label = excluded.label, unit = excluded.unit, price = excluded.price,
      label_gu = coalesce(excluded.label_gu, r.label_gu),
      label_hi = coalesce(excluded.label_hi, r.label_hi)
    where (r.label, r.unit, r.price, r.label_gu, r.label_hi) is distinct from (
      excluded.label, excluded.unit, excluded.price,
      coalesce(excluded.label_gu, r.label_gu), coalesce(excluded.label_hi, r.label_hi))`,
  ),
});
