import { StyleSheet, View } from 'react-native';

import { colours } from '@/constants/colours';
import { radius } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';

import { Card } from './Card';
import { Inline, Stack } from './Layout';

/** The outline of cards that are on their way. */
export function Skeleton({ cards = 3 }: { cards?: number }) {
  const { t } = useWords();
  return (
    <Stack gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Inline>
            <View style={[styles.bone, styles.badge]} />
            <Stack fills gap="sm">
              <View style={[styles.bone, { width: '75%' }]} />
              <View style={[styles.bone, { width: '45%' }]} />
            </Stack>
          </Inline>
          <View style={styles.bone} />
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bone: { height: 16, borderRadius: radius.control, backgroundColor: colours.tonal },
  badge: { width: 44, height: 44 },
});
