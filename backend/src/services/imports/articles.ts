import { ARTICLE_KINDS, type ArticleKind } from '@neeljyot/domain/contracts/content';

import type { Cell } from '../tables/cell';
import * as cell from '../tables/cells';
import { language } from '../tables/language';
import { tableImport } from './table-import';
import { upsertFeed } from './upsert';

export const ARTICLE_NAMES: Record<ArticleKind, string> = {
  news: 'news items',
  faqs: 'common questions',
  safety: 'safety tips',
};

/** A 12 that has been a spreadsheet's number may come back as 12.0, and is still the same item. */
const id: Cell<string> = {
  ...cell.identifier,
  read: (written) => cell.identifier.read(written.replace(/^(\d+)\.0$/, '$1')),
};

const LARGEST_FEED_KB = 1000;
const BYTES_AROUND_A_ROW = 100;

/** A phone saves a feed as one row of its storage. */
const tooLargeForPhones = (kind: ArticleKind) => `
  select max(line), 'body', 'this would take the ${ARTICLE_NAMES[kind]} past ${LARGEST_FEED_KB} kB, '
    || 'which is more than phones save. Shorten or withdraw some'
  from staged given full join (select * from articles where kind = '${kind}') known
    using (id, language)
  where withdrawn_at is null
  having sum(${BYTES_AROUND_A_ROW} + octet_length(
    id || coalesce(given.title || given.body, known.title || known.body))) > ${LARGEST_FEED_KB}000`;

// A new translation of a withdrawn item is withdrawn too.
const save = (kind: ArticleKind) => `
  insert into articles as a (kind, id, language, title, body, published_at, withdrawn_at)
  select '${kind}', id, language, title, regexp_replace(body, '\\r\\n?', chr(10), 'g'), published_at,
    (select max(withdrawn_at) from articles where kind = '${kind}' and id = given.id)
  from staged given where line between $1 and $2 order by line
  on conflict (kind, id, language) do update set
    title = excluded.title, body = excluded.body, published_at = excluded.published_at
  where (a.title, a.body, a.published_at) is distinct from
    (excluded.title, excluded.body, excluded.published_at)`;

export const articleImports = ARTICLE_KINDS.map((kind) =>
  tableImport({
    name: kind,
    about: ARTICLE_NAMES[kind],
    columns: {
      id,
      language,
      title: cell.text(200),
      body: cell.paragraphs(5000),
      publishedAt: cell.date,
    },
    key: ['id', 'language'],
    // Only the latest news is sent, so that feed has a bound of its own.
    checkSql: kind === 'news' ? [] : [tooLargeForPhones(kind)],
    write: upsertFeed(kind, save(kind)),
  }),
);
