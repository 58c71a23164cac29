import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import Papa from 'papaparse';
import { describe, expect, onTestFinished, test } from 'vitest';

import { withFile } from '../../dev/data/files';
import { dropDatabase, ensureDatabase } from '../../dev/server/database';
import { givenCounterPayment, givenHousehold } from '../support/given';
import { office, officeImport } from '../support/office';
import { accountRow } from '../support/office-rows';
import { useBackend } from './use-backend';

const backend = useBackend();

const parseCsv = (text: string) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;
const record = async () => parseCsv((await office(backend, 'export', 'actions')).stdout).slice(1);

test('the clerk’s index names every command, kind and option that --help does', async () => {
  const page = await readFile(new URL('../../docs/back-office.md', import.meta.url), 'utf8');
  const index = page.slice(0, page.indexOf('## How an import runs'));
  const named = new Set(
    index
      .match(/`[^`\n]+`/g)
      .join()
      .match(/[\w-]+/g),
  );
  const unnamed = [];
  async function walk(...path) {
    const { stdout } = await office(backend, ...path, '--help');
    for (const word of stdout.split('Options:')[1].match(/(?<=^ {2})(?!help|-h)[\w-]+/gm) ?? []) {
      if (!named.has(word)) unnamed.push([...path, word].join(' '));
      if (!word.startsWith('-')) await walk(...path, word);
    }
  }
  await walk();
  expect(unnamed).toEqual([]);
});

test('the real command needs only DATABASE_URL, migrates, and exits 1 on a refusal', async () => {
  const name = `neeljyot_test_${randomBytes(6).toString('hex')}`;
  onTestFinished(() => dropDatabase(name));
  const run = (DATABASE_URL: string) =>
    promisify(execFile)('npm', ['run', '--silent', 'office', '--', 'verify'], {
      env: { ...process.env, DATABASE_URL },
    });
  expect((await run(await ensureDatabase(name))).stdout).toContain('The books agree: 0 accounts');
  await expect(run('')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('DATABASE_URL is not set'),
  });
});

test('help exits 0 and a mistyped command does not', async () => {
  expect(await office(backend, 'import', '--help')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('bills'),
  });
  expect(await office(backend, 'import', 'bils', 'x.csv')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Did you mean bills?'),
  });
});

test('every action is recorded with who did it and how it ended, without contacts', async () => {
  await officeImport(backend, 'accounts', [accountRow()], '--dry-run', '--operator', 'Asha');
  await office(backend, 'import', 'bills', '+91 98250 12345 or ramesh@example.com');
  const [refused, done] = await record();
  expect(done).toMatchObject({
    at: expect.stringMatching(/^2027-01-07 12:/),
    operator: 'Asha (clerk)',
    action: expect.stringMatching(/^import accounts .* --dry-run$/),
    outcome: 'done',
    detail: expect.stringContaining('1 added'),
  });
  expect(refused).toMatchObject({
    operator: 'clerk',
    outcome: 'refused',
    action: 'import bills [mobile] or [e-mail]',
  });
  expect(refused.detail).not.toMatch(/98250|ramesh/);
});

test('an export keeps text as text, and a negative amount as a number', async () => {
  const texts = ['=HYPERLINK("x")', '+1+1', ' @SUM(A1)', '-2+3\nx', '-12.50', 'શ્રી, "રમેશ"'];
  await backend.query(
    `insert into office_actions (at, operator, action, outcome)
    select '2026-05-01', 'clerk', unnest($1::text[]), 'done' from generate_series(1, 400)`,
    [texts],
  );
  const saved = await withFile('', async (path) => {
    const { stdout } = await office(backend, 'export', 'actions', path, '--to', '31/05/2026');
    expect(stdout).toContain('Wrote 2,400 rows');
    return readFile(path, 'utf8');
  });
  expect(saved).toMatch(/^\uFEFFat,operator,outcome,action,detail\r\n/);
  const actions = parseCsv(saved).map(({ action }) => action);
  expect(actions).toHaveLength(2400);
  expect(new Set(actions)).toEqual(
    new Set(texts.map((text, index) => (index < 4 ? `'${text}` : text))),
  );
});

test('a list stops at its limit and cannot steer the terminal', async () => {
  await office(backend, 'verify');
  await office(backend, 'verify', '--operator', '\u001B[2J');
  const { stdout } = await office(backend, 'list', 'actions', '--limit', '2');
  expect(stdout.trim().split('\n')).toHaveLength(4);
  expect(stdout).toContain('There are more');
  expect(stdout).not.toContain('\u001B');
});

describe('verify finds', () => {
  test.each([
    ['accounts', 'outstanding', 'the balance is ₹-382.99, but the ledger adds up to ₹-383.00'],
    ['bills', 'total', 'is ₹1617.00, and should be ₹1617.01'],
    ['bills', 'total', 'is unpaid while the account has credit'],
    ['bills', 'paid', 'shows ₹1617.01 paid, and ₹1617.00 was put on it'],
    ['payments', 'amount', 'the payment entry for payment COUNTER'],
    ['credits', 'amount', 'brought ₹2000.00, but ₹2000.01 is on bills or in credit'],
  ])('a paisa too many in %s.%s', async (table, column, difference) => {
    const { account } = await givenHousehold(backend);
    await givenCounterPayment(backend, account, { amount: 200_000 });
    const shift = (paise: number) =>
      backend.query(`update ${table} set ${column} = ${column} + $1 where customer_no = $2`, [
        paise,
        account.customerNo,
      ]);

    await shift(1);
    const { exitCode, stderr } = await office(backend, 'verify');
    await shift(-1);
    expect(exitCode).toBe(1);
    expect(stderr).toMatch(new RegExp(`account ${account.customerNo}: .*${difference}`));
    expect((await office(backend, 'verify')).exitCode).toBe(0);
  });
});
