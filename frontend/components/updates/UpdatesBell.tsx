import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { colours } from '@/constants/colours';
import { radius } from '@/constants/layout';
import { unreadUpdatesQuery } from '@/hooks/updates/use-updates';
import { useWords } from '@/hooks/use-words';

export function UpdatesBell() {
  const { t } = useWords();
  const unread = useQuery(unreadUpdatesQuery).data?.length ?? 0;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unread > 0 ? t('updates.bell', { number: unread }) : t('updates.title')}
        onPress={() => router.navigate('/updates')}
      />
      {unread > 0 && <View style={styles.mark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 16,
    height: 16,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.page,
    backgroundColor: colours.danger,
    pointerEvents: 'none',
  },
});
