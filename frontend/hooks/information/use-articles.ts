import { articlesIn } from '@neeljyot/domain/content';
import { ARTICLE_LISTS, type ArticleKind } from '@neeljyot/domain/contracts/content';
import { useQuery } from '@tanstack/react-query';

import { useWords } from '@/hooks/use-words';
import { apiQuery } from '@/lib/query/api-query';

export const articlesQuery = (kind: ArticleKind) =>
  apiQuery('public', ARTICLE_LISTS[kind], { query: { lang: 'all' } });

export function useArticles(kind: ArticleKind) {
  const { language } = useWords();
  return useQuery({ ...articlesQuery(kind), select: (all) => articlesIn(all, language) });
}
