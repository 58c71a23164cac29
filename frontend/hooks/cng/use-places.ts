import { cityById } from '@neeljyot/domain/geo/cities';

import { useDraft } from '@/hooks/use-draft';
import { usePosition } from '@/hooks/use-position';
import { useWords } from '@/hooks/use-words';

import type { Landmark } from './listing';

/** Stands where a city's id would, for wherever the phone is at the time. */
export const HERE = 'here';
export const MOST_VIA_CITIES = 4;

export const PLACE_SLOTS = ['near', 'from', 'via', 'to'] as const;
export type PlaceSlot = (typeof PLACE_SLOTS)[number];

const UNCHOSEN = { near: HERE, from: '', via: [] as string[], to: '' };

/** The places that the user picked for Nearby and Enroute, remembered for next time. */
export function usePlaces() {
  const { t, language } = useWords();
  const { values, change } = useDraft('cng-places', null, UNCHOSEN);
  const { near, from, via, to } = values;
  return {
    near,
    from,
    via,
    to,
    nameOf: (id: string) => (id === HERE ? t('cng.place.here') : cityById(id)?.names[language]),
    choose: (slot: PlaceSlot, id: string) =>
      change(
        slot === 'via'
          ? { via: [...new Set([...via, id])].slice(0, MOST_VIA_CITIES) }
          : { [slot]: id },
      ),
    dropVia: (id: string) => change({ via: via.filter((other) => other !== id) }),
    swap: () => change({ from: to, to: from, via: [...via].reverse() }),
  };
}

/** Where some places are, once all are known. The phone is asked only if one of them is `HERE`. */
export function useLandmarks(ids: string[], isWanted: boolean) {
  const { t, language } = useWords();
  const needsPhone = isWanted && ids.includes(HERE);
  const { position, trouble, isLocating, locate } = usePosition('current', needsPhone);

  const found = ids.flatMap((id): Landmark[] => {
    if (id === HERE) return position ? [{ ...position, name: t('cng.place.here') }] : [];
    const city = cityById(id);
    return city ? [{ lat: city.lat, lng: city.lng, name: city.names[language] }] : [];
  });
  return {
    landmarks: isWanted && found.length === ids.length ? found : null,
    locating:
      needsPhone && !position ? { trouble: isLocating ? undefined : trouble, locate } : null,
  };
}

export type Locating = NonNullable<ReturnType<typeof useLandmarks>['locating']>;
