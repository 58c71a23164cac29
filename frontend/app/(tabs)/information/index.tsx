import { router } from 'expo-router';

import { LatestNews } from '@/components/information/LatestNews';
import { TodaysPrices } from '@/components/information/TodaysPrices';
import { TOPIC_ICONS, TOPICS } from '@/components/information/topics';
import { Screen } from '@/components/shell/Screen';
import { Tiles } from '@/components/ui/Tiles';
import { useWords } from '@/hooks/use-words';

export default function InformationScreen() {
  const { t } = useWords();
  const tiles = TOPICS.map((topic) => ({
    icon: TOPIC_ICONS[topic],
    label: t(`information.title.${topic}`),
    hint: t(`information.hint.${topic}`),
    onPress: () => router.navigate(`/information/${topic}`),
  }));
  return (
    <Screen isTabRoot isRefreshable title={t('common.tabs.information')}>
      <TodaysPrices />
      <Tiles tiles={tiles} />
      <LatestNews count={2} />
    </Screen>
  );
}
