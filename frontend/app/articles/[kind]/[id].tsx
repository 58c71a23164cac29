import { ARTICLE_KINDS } from '@neeljyot/domain/contracts/content';
import { useLocalSearchParams } from 'expo-router';

import { ArticleText } from '@/components/information/ArticleText';
import { Loaded } from '@/components/shell/Loaded';
import { NothingHere } from '@/components/shell/NothingHere';
import { Screen } from '@/components/shell/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useArticles } from '@/hooks/information/use-articles';
import { useWords } from '@/hooks/use-words';

/** It stands over the tabs, so that Back returns to Home or to Information, whichever opened it. */
export default function ArticleScreen() {
  const { t } = useWords();
  const params = useLocalSearchParams<{ kind: string; id: string }>();
  const kind = ARTICLE_KINDS.find((known) => known === params.kind) ?? 'news';
  const articles = useArticles(kind);
  const article = articles.data?.find(({ id }) => id === params.id);
  const missing = articles.isFetching ? <Skeleton cards={1} /> : <NothingHere />;

  return (
    <Screen isRefreshable title={t(`information.title.${kind}`)}>
      <Loaded query={articles}>
        {() => (article ? <ArticleText kind={kind} article={article} /> : missing)}
      </Loaded>
    </Screen>
  );
}
