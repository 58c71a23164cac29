import { truncate } from 'node:fs/promises';

import { Refusal } from '@neeljyot/backend/services/refusal';
import * as cell from '@neeljyot/backend/services/tables/cells';
import { Table } from '@neeljyot/backend/services/tables/table';
import { SEGMENTS } from '@neeljyot/domain/vocabulary';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { withFile } from '../../dev/data/files';
import { workbook } from '../support/workbook';

const COLUMNS = {
  customerNo: cell.customerNo,
  name: cell.text(100),
  segment: cell.oneOf(SEGMENTS),
  paidOn: cell.date,
  amount: cell.money,
  mobile: cell.optional(cell.mobile),
};

async function readPath(path: string, columns = COLUMNS) {
  const table = new Table(path, columns);
  const rows = [];
  for await (const chunk of table.chunks()) rows.push(...chunk);
  table.faults.refuseIfAny();
  return rows;
}
const read = (content, columns?) => withFile(content, (path) => readPath(path, columns));

const CLEAN = {
  customerNo: '5001234567',
  name: 'શ્રી રમેશ',
  segment: 'noncommercial',
  paidOn: '2027-01-07',
  amount: '123456.50',
  mobile: '9825012345',
};
const EXPECTED = [{ ...CLEAN, amount: 12_345_650 }];
const HEADER = Object.keys(CLEAN).join(',');
const ROW = Object.values(CLEAN).join(',');
const FILE = `${HEADER}\n${ROW}\n`;
const SHEET = [
  Object.keys(CLEAN),
  [
    5001234567,
    CLEAN.name,
    'Non-Commercial',
    new Date('2027-01-07'),
    123456.50000000001,
    9825012345,
  ],
];

describe('reads the same as a clean file', () => {
  test.each(
    Object.entries({
      'a byte-order mark before a quoted heading': `\uFEFF${FILE.replace('customerNo', '"customerNo"')}`,
      CRLF: FILE.replaceAll('\n', '\r\n'),
      'mixed line ends': `${HEADER}\r\n\r${ROW}\n`,
      'semicolons under a title with commas': `Surat, Navsari, Anand\n\n${FILE.replaceAll(',', ';')}`,
      tabs: FILE.replaceAll(',', '\t'),
      'empty rows': `\n${HEADER}\n,,,,,\n \n${ROW}\n\n`,
      'a total and a repeated header': `${FILE}${HEADER}\nGrand Total,,,,123456.50,\n`,
      'other headings': `Customer Number, NAME ,Segment,paid_on,Amount (Rs.),Mobile\n${ROW}`,
      'another order and an unknown column': [
        { remark: 'x', ...Object.fromEntries(Object.entries(CLEAN).reverse()) },
      ],
      'a workbook with numbers and dates': workbook({ Data: SHEET }),
      'a workbook with a cover sheet and a title': workbook({
        Cover: [['Name']],
        Data: [['January'], [], ...SHEET],
      }),
    }),
  )('%s', async (_, content) => {
    expect(await read(content)).toMatchObject(EXPECTED);
  });

  const spellings = {
    paidOn: [
      '07/01/2027',
      '7-1-27',
      '07.01.2027',
      '7-Jan-2027',
      '7th January, 2027',
      'Jan 7, 2027',
      '46394',
      '20270107',
      '૦૭/૦૧/૨૦૨૭',
      '07/01/2027 6:42 PM',
      '2027-01-06T19:00:00Z',
    ],
    amount: ['₹1,23,456.50', 'Rs. 123,456.5/-', ' ૧૨૩૪૫૬.૫૦ '],
    mobile: ['98250 12345', '098250-12345', '+91 98250 12345', '919825012345', "'+919825012345"],
    segment: ['Non-Commercial', 'NON COMMERCIAL'],
    customerNo: ['50012 34567', '="5001234567"', '5,001,234,567', '5001234567.0'],
  };
  test.each(Object.entries(spellings).flatMap(([column, all]) => all.map((one) => [column, one])))(
    '%s as %s',
    async (column, written) => {
      expect(await read([{ ...CLEAN, [column]: written }])).toMatchObject(EXPECTED);
    },
  );
});

describe('refuses, naming the cause', () => {
  test.each([
    ['customerNo', '5.00123E+09', 'scientific notation'],
    ['customerNo', '501234567', '10-digit'],
    ['paidOn', '01/13/2027', 'day first'],
    ['paidOn', '29/02/2027', 'not a day in the calendar'],
    ['amount', '12,50', 'not rupees'],
    ['amount', '10.005', 'at most 2 decimals'],
    ['name', '???? ????', 'lost its letters'],
    ['name', '', 'empty'],
    ['segment', 'home', 'not one of domestic'],
  ])('%s as "%s"', async (column, written, cause) => {
    await expect(read([CLEAN, { ...CLEAN, [column]: written }])).rejects.toThrow(
      new RegExp(`line 3, column ${column}: .*${cause}`),
    );
  });

  test.each([
    [
      'Western text',
      Buffer.from(FILE.replace(CLEAN.name, 'José'), 'latin1'),
      'line 2, column name: the text is not UTF-8',
    ],
    ['UTF-16', Buffer.from(`\uFEFF${FILE}`, 'utf16le'), 'line 1: the text is not UTF-8'],
    [
      'a missing column',
      FILE.replace('amount', 'sum'),
      'line 1, column amount: the header does not have',
    ],
    [
      'a column twice',
      `${HEADER},Amount\n${ROW},5`,
      'column amount: the header has this column twice',
    ],
    ['an unquoted comma', FILE.replace('123456', '1,23,456'), 'line 2: the row has more cells'],
    [
      'a comma that an ignored column hides',
      'customerNo,name,segment,paidOn,amount,remark\n5001234567,R,yhs,7/1/27,1,617.00,',
      'line 2: the row has more cells',
    ],
    ['an open quote', `${FILE}"${ROW}\n${ROW}`, 'line 3: a quotation mark'],
    ['an endless row', FILE + 'x'.repeat(2_000_000), 'line 3: the row is longer than 1 MB'],
    ['an empty file', '', 'The file is empty'],
    ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'Save it as plain xlsx'],
    ['half a workbook', workbook({ Data: SHEET }).subarray(0, 700), 'damaged'],
    [
      'an error cell',
      workbook({ Data: [SHEET[0], SHEET[1].with(5, { error: '#N/A' })] }),
      'line 2, column mobile: "#N/A"',
    ],
    ['two sheets of records', workbook({ Jan: SHEET, Feb: SHEET }), 'sheets "Jan", "Feb"'],
    [
      'a cell in the far corner',
      workbook({ Data: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
      'spans more than',
    ],
  ])('%s', async (_, content, message) => {
    await expect(read(content)).rejects.toThrow(message);
  });

  test('a comma that could mark decimals', async () => {
    const columns = {
      code: cell.identifier,
      price: cell.number({ min: 0, max: 1e6, decimals: 4 }),
    };
    await expect(read('code;price\ngas;43,675', columns)).rejects.toThrow('thousands or decimals');
  });

  test('a reference with more digits than a spreadsheet keeps', async () => {
    const content = workbook({ Data: [['reference'], [123456789012345680]] });
    await expect(read(content, { reference: cell.identifier })).rejects.toThrow('drops digits');
  });

  test('a file or a workbook past its size limit', async () => {
    const huge = withFile(FILE, (path) => truncate(path, 2 ** 30 + 1).then(() => readPath(path)));
    await expect(huge).rejects.toThrow('larger than 1,024 MB');
    await expect(read(workbook({ Data: ' '.repeat(101 * 2 ** 20) }))).rejects.toThrow(
      'unpacks to more than 100 MB',
    );
  });

  test('every error at once, by the line that it is on', async () => {
    const rows = [
      { ...CLEAN, name: 'Two\nlines', amount: 'x' },
      CLEAN,
      { ...CLEAN, paidOn: 'soon', mobile: '123' },
    ];
    const { message } = await read(rows).catch((refusal) => refusal);
    expect(message.match(/^line [^:]+/gm)).toEqual([
      'line 2, column amount',
      'line 5, column paidOn',
      'line 5, column mobile',
    ]);
  });
});

describe('whatever it is given', () => {
  const SEEDED = { seed: 20270107, numRuns: 150 };

  test('text comes back whole, wherever the chunks of a long file are cut', () => {
    const letters = fc.constantFrom('શ્રી', 'पूर्ण', '"', ',', ';', '\n', '\\', 'a', ' ', '🔥');
    const text = fc.string({ unit: letters, maxLength: 40 }).map((middle) => `<${middle}>`);
    const columns = { first: cell.paragraphs(500), second: cell.paragraphs(500) };
    return fc.assert(
      fc.asyncProperty(
        fc.array(fc.record({ first: text, second: text }), { minLength: 3 }),
        async (few) => {
          const rows = Array.from({ length: 3000 }, (_, index) => few[index % few.length]);
          const back = await read(rows, columns);
          expect(back.map(({ first, second }) => ({ first, second }))).toEqual(rows);
        },
      ),
      { ...SEEDED, numRuns: 15 },
    );
  });

  test.each([
    ['CSV', Buffer.from(FILE + ROW)],
    ['xlsx', workbook({ Data: SHEET })],
  ])('a damaged %s file is read or refused, and never crashes', (_, sound) => {
    const noise = fc.oneof(
      fc.uint8Array({ maxLength: 8 }),
      fc
        .tuple(fc.constantFrom('"', ',', '9', '1,', ' ', '\n', '\0', '(', '?'), fc.nat(40_000))
        .map(([text, times]) => Buffer.from(text.repeat(times))),
    );
    return fc.assert(
      fc.asyncProperty(fc.nat(sound.length), fc.nat(8), noise, async (at, cut, added) => {
        const damaged = Buffer.concat([sound.subarray(0, at), added, sound.subarray(at + cut)]);
        const outcome = await read(damaged).catch((error) => error);
        if (!Array.isArray(outcome)) return void expect(outcome).toBeInstanceOf(Refusal);
        for (const { customerNo, paidOn, amount } of outcome)
          expect(`${customerNo} ${paidOn} ${amount}`).toMatch(/^\d{10} \d{4}-\d\d-\d\d -?\d+$/);
      }),
      SEEDED,
    );
  });
});
