import { StyleSheet } from 'react-native';

import { Stack } from '@/components/ui/Layout';
import { Caption } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useArticles } from '@/hooks/information/use-articles';
import { useWords } from '@/hooks/use-words';

import { ArticleCard } from './ArticleCard';

/** An extra on a screen that has other work to do, so without news it draws nothing. */
export function LatestNews({ count }: { count: number }) {
  const { t } = useWords();
  const { data: news = [] } = useArticles('news');
  if (news.length === 0) return null;
  return (
    <Stack gap="sm" style={styles.apart}>
      <Caption>{t('information.latestNews')}</Caption>
      {news.slice(0, count).map((article) => (
        <ArticleCard key={article.id} kind="news" article={article} isBrief />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ apart: { marginTop: space.sm } });
