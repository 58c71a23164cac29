import type { Station } from '@neeljyot/domain/contracts/cng';
import { CITIES } from '@neeljyot/domain/geo/cities';
import { nearestFirst } from '@neeljyot/domain/geo/point';
import { formatNumber } from '@neeljyot/domain/numbers';

import { useWords } from '@/hooks/use-words';

const NEAR_A_TOWN_KM = 30;
const ALWAYS_OPEN = /^(open )?24 ?(hours|hrs?\.?|[x×/] ?7)$/i;

/** Tenths matter only when it is close. */
export const roundedKm = (km: number) => formatNumber(km, km < 10 ? 1 : 0);

export function useStationWords() {
  const { t, language } = useWords();
  return {
    distance: (km: number) => `${roundedKm(km)} ${t('cng.km')}`,
    addressOf: (station: Station) => {
      if (station.address) return station.address;
      const [town] = nearestFirst(CITIES, station);
      return town && town.km <= NEAR_A_TOWN_KM
        ? t('cng.station.near', { town: town.place.names[language] })
        : t('cng.station.noAddress');
    },
    hoursOf: ({ hours }: Station) =>
      ALWAYS_OPEN.test(hours) ? t('cng.station.allDay') : hours || t('cng.station.noHours'),
  };
}
