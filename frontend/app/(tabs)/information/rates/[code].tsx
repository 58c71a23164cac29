import { SEGMENTS } from '@neeljyot/domain/vocabulary';
import { useLocalSearchParams } from 'expo-router';

import { RateDetail } from '@/components/information/RateDetail';
import { Loaded } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { useOwnSegment } from '@/hooks/information/use-own-segment';
import { useRateWords } from '@/hooks/information/use-rate-words';
import { useRates } from '@/hooks/information/use-rates';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { pricesOf } from '@/lib/rate-card';

export default function RateScreen() {
  const { t } = useWords();
  const { nameOf } = useRateWords();
  const { code, segment: asked } = useLocalSearchParams<{ code: string; segment?: string }>();
  const own = useOwnSegment();
  const segment = SEGMENTS.find((known) => known === asked) ?? own;
  const rates = useRates();
  const [rate] = pricesOf(rates.data ?? [], code, { segment, on: useToday() });

  return (
    <Screen
      isRefreshable
      title={rate ? nameOf(rate) : t('information.title.rates')}
      subtitle={code === 'cng' ? undefined : t(`common.segment.${segment}`)}
    >
      <Loaded query={rates}>
        {(all) => <RateDetail rates={all} code={code} segment={segment} />}
      </Loaded>
    </Screen>
  );
}
