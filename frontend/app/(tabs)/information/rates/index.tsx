import { SEGMENTS, type Segment } from '@neeljyot/domain/vocabulary';
import { useState } from 'react';

import { RateGroups } from '@/components/information/RateGroups';
import { Loaded } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { Chips } from '@/components/ui/Choices';
import { useOwnSegment } from '@/hooks/information/use-own-segment';
import { useRates } from '@/hooks/information/use-rates';
import { useWords } from '@/hooks/use-words';

export default function RateCardScreen() {
  const { t } = useWords();
  const rates = useRates();
  const own = useOwnSegment();
  const [chosen, choose] = useState<Segment>();
  const segment = chosen ?? own;

  return (
    <Screen
      isRefreshable
      title={t('information.title.rates')}
      subtitle={t('information.hint.rates')}
    >
      <Chips
        fills
        label={t('information.rates.segment')}
        options={SEGMENTS.map((value) => ({ value, label: t(`common.segment.${value}`) }))}
        value={segment}
        onChange={choose}
      />
      <Loaded query={rates}>{(all) => <RateGroups rates={all} segment={segment} />}</Loaded>
    </Screen>
  );
}
