import type { Context } from '../../context';
import { statement } from '../../db/statement';
import { feedChanged, type Feed } from '../feeds';
import type { Summary } from './importer';
import type { Span } from './staging';

/**
 * A batch writer from one `insert … from staged where … between $1 and $2 on conflict do update`,
 * whose `where` passes over rows that would not change.
 */
export function upsert(insert: string) {
  // Only a row version made by an insert has no xmax.
  const write = statement<unknown[], { added: boolean }>(`${insert} returning xmax = 0 as added`);
  return async (tx: Context, { first, last, size }: Span, summary: Summary) => {
    const written = await write(tx, first, last);
    const added = written.filter((row) => row.added).length;
    summary.count('added', added);
    summary.count('updated', written.length - added);
    summary.count('unchanged', size - written.length);
  };
}

/** The same, for a table that a public feed is read from. */
export function upsertFeed(feed: Feed, insert: string) {
  const write = upsert(insert);
  return async (tx: Context, span: Span, summary: Summary) => {
    await feedChanged(tx, feed);
    await write(tx, span, summary);
  };
}
