import type { ArticleKind } from '@neeljyot/domain/contracts/content';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/shell/Loaded';
import { ListScreen } from '@/components/shell/Screen';
import { Message } from '@/components/ui/Message';
import { useArticles } from '@/hooks/information/use-articles';
import { useWords } from '@/hooks/use-words';
import { articleFinder } from '@/lib/article-text';

import { ArticleCard } from './ArticleCard';
import { TOPIC_ICONS } from './topics';

interface Props {
  kind: ArticleKind;
  /** Words that the articles shown must hold. */
  search?: string;
  /** What stands above the list. */
  children?: ReactNode;
}

export function ArticleList({ kind, search = '', children }: Props) {
  const { t } = useWords();
  const articles = useArticles(kind);
  const isSearching = search !== '';
  const find = isSearching && articles.data ? articleFinder(articles.data) : undefined;
  const shown = find?.(search) ?? articles.data;

  const nonePublished = (
    <Message
      icon={TOPIC_ICONS[kind]}
      title={t(`information.none.${kind}`)}
      body={t('information.lookLater')}
    />
  );
  const noneFound = shown?.length === 0 && (
    <Message
      icon="search-outline"
      title={t('information.noMatch')}
      body={t('information.noMatchBody')}
    />
  );
  return (
    <ListScreen
      title={t(`information.title.${kind}`)}
      subtitle={t(`information.hint.${kind}`)}
      items={shown}
      keyOf={({ id }) => id}
      renderItem={(article) => <ArticleCard kind={kind} article={article} />}
    >
      {children}
      <Loaded query={articles}>{(all) => (all.length === 0 ? nonePublished : noneFound)}</Loaded>
    </ListScreen>
  );
}
