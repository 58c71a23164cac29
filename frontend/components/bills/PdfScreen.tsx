import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Frame } from '@/components/shell/Frame';
import { LoadFailed } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useDocument } from '@/hooks/bills/use-document';
import { useServices } from '@/hooks/use-services';
import { useWords } from '@/hooks/use-words';
import type { Issued } from '@/lib/documents';

const CLOSER = 2.25;

export function PdfScreen({ title, document }: { title: string; document: Issued }) {
  const { t } = useWords();
  const { PdfView } = useServices();
  const { query, copy, share } = useDocument(document);
  const [isZoomed, setZoomed] = useState(false);
  // A newer copy is saved over the old one, under the same URI, so copies are told apart by time.
  const version = query.dataUpdatedAt;
  const [unreadable, setUnreadable] = useState<number>();

  if (!copy || unreadable === version) {
    return (
      <Screen title={title}>
        {query.isFetching ? (
          <Skeleton />
        ) : (
          <LoadFailed error={query.error} onRetry={() => void query.refetch()} />
        )}
      </Screen>
    );
  }

  const footer = (
    <ButtonRow>
      <Button
        kind="tonal"
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        label={t(isZoomed ? 'bills.pdf.zoomOut' : 'bills.pdf.zoomIn')}
        onPress={() => setZoomed(!isZoomed)}
      />
      <Button icon="share-social-outline" label={t('bills.pdf.share')} onPress={share} />
    </ButtonRow>
  );
  return (
    <Frame title={title} subtitle={t('bills.pdf.saved')} footer={footer}>
      {!copy.isFresh && (
        <Text variant="small" colour="secondary" style={styles.note}>
          {t('bills.pdf.olderCopy')}
        </Text>
      )}
      <PdfView
        key={version}
        uri={copy.uri}
        zoom={isZoomed ? CLOSER : 1}
        onError={() => setUnreadable(version)}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  note: { flexShrink: 0, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
