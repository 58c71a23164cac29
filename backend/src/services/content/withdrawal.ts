import { areaKey } from '@neeljyot/domain/content';
import type { ArticleKind } from '@neeljyot/domain/contracts/content';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { stations } from '../../db/schema/cng';
import { articles, emergencyContacts } from '../../db/schema/content';
import { inTransaction } from '../../db/transaction';
import { feedChanged } from '../feeds';
import { officeRefusal } from '../office-refusal';

/** Marks all of an item's rows, and gives their names. */
type Marker = (tx: Context, id: string, withdrawnAt: Date | null) => Promise<{ name: string }[]>;

const markArticle =
  (kind: ArticleKind): Marker =>
  ({ db }, id, withdrawnAt) =>
    db
      .update(articles)
      .set({ withdrawnAt })
      .where(and(eq(articles.kind, kind), eq(articles.id, id)))
      .returning({ name: articles.title });

const MARKERS = {
  news: markArticle('news'),
  faqs: markArticle('faqs'),
  safety: markArticle('safety'),
  emergency: ({ db }, id, withdrawnAt) =>
    db
      .update(emergencyContacts)
      .set({ withdrawnAt })
      .where(eq(emergencyContacts.id, areaKey(id)))
      .returning({ name: emergencyContacts.label }),
  stations: ({ db }, id, withdrawnAt) =>
    db.update(stations).set({ withdrawnAt }).where(eq(stations.id, id)).returning(),
} satisfies Record<string, Marker>;

export type Withdrawable = keyof typeof MARKERS;
export const WITHDRAWABLE = Object.keys(MARKERS);

/** Takes an item out of the app in every language, or puts it back. Gives its name. */
export function setWithdrawn(
  ctx: Context,
  { kind, id }: { kind: Withdrawable; id: string },
  isWithdrawn: boolean,
): Promise<string> {
  return inTransaction(ctx, async (tx) => {
    await feedChanged(tx, kind);
    const [item] = await MARKERS[kind](tx, id, isWithdrawn ? ctx.clock.now() : null);
    if (!item) throw officeRefusal(`There is no ${id} in ${kind}. "list ${kind}" shows the ids.`);
    return item.name;
  });
}
