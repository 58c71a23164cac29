import type { Article, ArticleKind } from '@neeljyot/domain/contracts/content';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { cardSurface } from '@/components/ui/Card';
import { Icon, LeadingBadge } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';
import { openingOf } from '@/lib/article-text';

import { TOPIC_ICONS } from './topics';

interface Props {
  kind: ArticleKind;
  article: Article;
  /** Leaves out the opening words. */
  isBrief?: boolean;
}

export function ArticleCard({ kind, article, isBrief = kind === 'faqs' }: Props) {
  const { dates } = useWords();
  const { id, title, body, publishedAt } = article;
  return (
    <Touchable
      onPress={() => router.navigate({ pathname: '/articles/[kind]/[id]', params: { kind, id } })}
      style={[cardSurface, styles.card]}
    >
      {kind === 'safety' && <LeadingBadge name={TOPIC_ICONS.safety} tone="green" size={40} />}
      <Stack fills gap="xs">
        {kind === 'news' && (
          <Text variant="tag" colour="brandText">
            {dates.date(publishedAt)}
          </Text>
        )}
        <Text variant="strong">{title}</Text>
        {!isBrief && (
          <Text variant="small" colour="secondary">
            {openingOf(body)}
          </Text>
        )}
      </Stack>
      <Icon name="chevron-forward" size={20} colour="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
});
