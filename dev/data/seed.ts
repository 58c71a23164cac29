import { today, type Context } from '@neeljyot/backend/context';
import { makeOwner } from '@neeljyot/backend/services/accounts/linking';
import { findOrSignUp } from '@neeljyot/backend/services/auth/users';
import { addDays, type IsoDate } from '@neeljyot/domain/dates';

import { SAMPLE_ACCOUNTS } from './accounts';
import { sampleBilling } from './billing';
import { loadContent } from './content';
import { inviteSampleGuests } from './guests';
import { load } from './load';
import { accountsOwnedBy, SAMPLE_LOGINS } from './logins';
import { addSampleMatters } from './matters';
import { sampleRates } from './rates';
import { SAMPLE_ROADS } from './roads';
import { SAMPLE_STATIONS } from './stations';

async function loadBilling(ctx: Context, cycles: ReturnType<typeof sampleBilling>) {
  await load(
    ctx,
    'bills',
    cycles.map(({ bill }) => bill),
  );
  await load(
    ctx,
    'payments',
    cycles.flatMap(({ payments }) => payments),
  );
}

async function linkOwners(ctx: Context) {
  for (const login of SAMPLE_LOGINS) {
    const { user } = await findOrSignUp(ctx, login.contact, login.language);
    for (const { customerNo } of accountsOwnedBy(login))
      await makeOwner(ctx, { userId: user.id, customerNo });
  }
}

/** Every step must be safe to repeat, since an interrupted seed is run again from the top. */
async function seed(ctx: Context, day: IsoDate) {
  const rates = sampleRates(day);
  const histories = SAMPLE_ACCOUNTS.map((account) => sampleBilling(account, rates, day));
  const accounts = SAMPLE_ACCOUNTS.map((account) => ({
    ...account,
    lastReadingOn: account.standing === 'new' ? addDays(day, -20) : null,
  }));

  await load(ctx, 'rates', rates);
  await loadContent(ctx, day);
  await load(ctx, 'stations', SAMPLE_STATIONS);
  await load(ctx, 'roads', SAMPLE_ROADS);
  await load(ctx, 'accounts', accounts);
  await loadBilling(
    ctx,
    histories.flatMap((cycles) => cycles.slice(1)),
  );
  await linkOwners(ctx);
  await inviteSampleGuests(ctx);
  await addSampleMatters(ctx, day);
  // The latest bills come after the links, so that they are news to their owners.
  await loadBilling(
    ctx,
    histories.flatMap((cycles) => cycles.slice(0, 1)),
  );
}

/** Fills a database that has no accounts, or finishes a seed that was cut short. Says if it did. */
export async function seedIfEmpty(ctx: Context): Promise<boolean> {
  const database = ctx.db.$client;
  // The row keeps the first attempt's date, so that a second one makes the very same bills.
  await database.query('create table if not exists unfinished_seed (day date not null)');
  await database.query(
    `insert into unfinished_seed select $1
    where not exists (select from accounts) and not exists (select from unfinished_seed)`,
    [today(ctx)],
  );
  const [unfinished] = (await database.query<{ day: IsoDate }>('table unfinished_seed')).rows;
  if (!unfinished) return false;
  await seed(ctx, unfinished.day);
  await database.query('delete from unfinished_seed');
  return true;
}
