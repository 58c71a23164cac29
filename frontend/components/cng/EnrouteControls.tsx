import { IconButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Inline, Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import type { useEnroute } from '@/hooks/cng/use-enroute';
import { HERE, MOST_VIA_CITIES, usePlaces } from '@/hooks/cng/use-places';
import { useWords } from '@/hooks/use-words';

import { LocatingNotice } from './LocatingNotice';
import { pickPlace, PlaceRow } from './PlaceRow';
import { RouteChoices } from './RouteChoices';
import { RouteSummary } from './RouteSummary';

export function EnrouteControls({ enroute }: { enroute: ReturnType<typeof useEnroute> }) {
  const { t } = useWords();
  const { from, via, to, swap } = usePlaces();
  const { journeys, chosen, locating } = enroute;

  return (
    <>
      <Inline gap="sm">
        <Stack fills>
          <RowsCard>
            <PlaceRow slot="from" id={from} />
            {via.map((id) => (
              <PlaceRow key={id} slot="via" id={id} />
            ))}
            <PlaceRow slot="to" id={to} />
          </RowsCard>
        </Stack>
        <Stack gap="xs">
          <IconButton icon="swap-vertical" label={t('cng.enroute.swap')} onPress={swap} />
          <IconButton
            icon="add"
            label={t('cng.enroute.addVia')}
            isDisabled={via.length >= MOST_VIA_CITIES}
            onPress={() => pickPlace('via')}
          />
        </Stack>
      </Inline>
      {enroute.goesNowhere && <FieldError error={t('cng.enroute.samePlace')} />}
      {locating && <LocatingNotice {...locating} slot={from === HERE ? 'from' : 'to'} />}
      {!locating && !(from && to) && (
        <Notice
          tone="blue"
          icon="trail-sign-outline"
          title={t('cng.enroute.intro')}
          body={t('cng.enroute.introBody')}
        />
      )}
      {enroute.isLoading && <Skeleton cards={2} />}
      {chosen && (
        <>
          <RouteChoices journeys={journeys} chosen={chosen} onChoose={enroute.choose} />
          <RouteSummary journey={chosen} attribution={enroute.attribution} />
        </>
      )}
    </>
  );
}
