import type { Article, ArticleKind } from '@neeljyot/domain/contracts/content';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LeadingBadge } from '@/components/ui/Icon';
import { Inline, Wrap } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/use-words';
import { linesOf } from '@/lib/article-text';

import { TOPIC_ICONS } from './topics';

export function ArticleText({ kind, article }: { kind: ArticleKind; article: Article }) {
  const { t, dates, language } = useWords();
  return (
    <Card>
      <Wrap gap="md">
        <LeadingBadge name={TOPIC_ICONS[kind]} tone={kind === 'safety' ? 'green' : undefined} />
        {kind === 'news' && (
          <Text variant="smallStrong" colour="brandText">
            {dates.date(article.publishedAt)}
          </Text>
        )}
        {article.language !== language && <Pill tone="grey" label={t('information.inEnglish')} />}
      </Wrap>
      <Text role="heading" aria-level={2} variant="heading" selectable>
        {article.title}
      </Text>
      {linesOf(article.body).map(({ marker, text }, index) => (
        <Inline key={index} gap="sm" style={styles.line}>
          {marker !== undefined && (
            <Text variant="strong" colour="brandText" style={styles.marker}>
              {marker}
            </Text>
          )}
          <Text selectable>{text}</Text>
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'baseline' },
  marker: { flexShrink: 0 },
});
