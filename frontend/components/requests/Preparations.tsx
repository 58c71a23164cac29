import type { RequestType } from '@neeljyot/domain/vocabulary';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/use-words';

/** What to have ready when the fitter comes. */
export function Preparations({ type, variant }: { type: RequestType; variant?: 'small' }) {
  const { t } = useWords();
  return [t(`requests.service.${type}.first`), t(`requests.service.${type}.second`)].map((line) => (
    <Inline key={line} gap="sm" style={styles.line}>
      <Icon name="checkmark-circle-outline" size={20} />
      <Text variant={variant}>{line}</Text>
    </Inline>
  ));
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' } });
