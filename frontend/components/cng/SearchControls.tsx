import { formatNumber } from '@neeljyot/domain/numbers';

import { Checkbox } from '@/components/ui/Checkbox';
import { Stack, Wrap } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Caption } from '@/components/ui/Text';
import type { useStationSearch } from '@/hooks/cng/use-station-search';
import { useWords } from '@/hooks/use-words';

export function SearchControls({ search }: { search: ReturnType<typeof useStationSearch> }) {
  const { t } = useWords();
  const count = search.listing.entries.length;
  return (
    <Stack gap="xs">
      <SearchField
        label={t('cng.list.search')}
        value={search.typed}
        onChangeText={search.setTyped}
      />
      <Wrap spread>
        <Caption>{t('cng.list.stations', { count, number: formatNumber(count) })}</Caption>
        <Checkbox
          label={t('cng.list.openOnly')}
          value={search.isOpenOnly}
          onChange={search.setOpenOnly}
        />
      </Wrap>
      {count === 0 && (
        <Notice
          tone="grey"
          icon="search-outline"
          title={t('cng.list.noMatch')}
          body={t('cng.list.noMatchBody')}
        />
      )}
    </Stack>
  );
}
