import { articlesIn } from '@neeljyot/domain/content';
import type { Article, ArticleKind } from '@neeljyot/domain/contracts/content';
import type { IsoDate } from '@neeljyot/domain/dates';
import type { Language } from '@neeljyot/domain/language';
import { desc, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { articles } from '../../db/schema/content';
import { statement } from '../../db/statement';

/** News only ever grows, and every phone saves all that it is sent. */
const MOST_NEWS_SHOWN = 30;

const published = statement<[ArticleKind, IsoDate, number | null], Article>(`
  with live as (
    select * from articles where kind = $1 and published_at <= $2 and withdrawn_at is null
  ), shown as (
    select id, min(position) as place from live
    group by id order by min(published_at) desc, place limit $3
  )
  select id, language, title, body, published_at as "publishedAt"
  from live join shown using (id) order by published_at desc, place, language`);

export async function publishedArticles(
  ctx: Context,
  kind: ArticleKind,
  { day, lang }: { day: IsoDate; lang: Language | 'all' },
): Promise<Article[]> {
  const translations = await published(ctx, kind, day, kind === 'news' ? MOST_NEWS_SHOWN : null);
  return lang === 'all' ? translations : articlesIn(translations, lang);
}

export function everyArticle({ db }: Context, kind: ArticleKind) {
  return db
    .select()
    .from(articles)
    .where(eq(articles.kind, kind))
    .orderBy(desc(articles.publishedAt), articles.position)
    .execute();
}
