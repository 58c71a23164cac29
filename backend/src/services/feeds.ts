import type { Context } from '../context';
import { statement } from '../db/statement';

/** Public content that is the same for everyone, and changes only when the office changes it. */
export type Feed = 'stations' | 'roads' | 'rates' | 'emergency' | 'news' | 'faqs' | 'safety';

const readVersion = statement<[Feed], { version: string }>(
  'select version from feed_versions where feed = $1',
);

export async function feedVersion(ctx: Context, feed: Feed): Promise<string> {
  return (await readVersion(ctx, feed))[0]?.version ?? 'empty';
}

/** Tells every server that a feed has changed. Call it in the transaction that changes it. */
export const feedChanged = statement<[Feed]>(`
  insert into feed_versions (feed) values ($1)
  on conflict (feed) do update set version = excluded.version`);
