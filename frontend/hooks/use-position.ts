import { MINUTE, SECOND } from '@neeljyot/domain/dates';
import type { Point } from '@neeljyot/domain/geo/point';
import { useQuery } from '@tanstack/react-query';
import * as Location from 'expo-location';

const LONGEST_WAIT = 15 * SECOND;
const STILL_TRUE_FOR = MINUTE;

/** `blocked` is a refusal that only the phone's settings can undo. */
type Trouble = 'denied' | 'blocked' | 'unavailable';

interface Finding {
  position?: Point;
  trouble?: Trouble;
}

const findingOf = (fix: Location.LocationObject | null): Finding =>
  fix
    ? { position: { lat: fix.coords.latitude, lng: fix.coords.longitude } }
    : { trouble: 'unavailable' };

/** Indoors a fix may never come, and the library has no time limit of its own. */
function freshFix(options?: Location.LocationOptions) {
  const givenUp = new Promise<null>((resolve) => setTimeout(() => resolve(null), LONGEST_WAIT));
  return Promise.race([Location.getCurrentPositionAsync(options), givenUp]);
}

const WAYS = {
  async lastKnown(): Promise<Finding> {
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted) return { trouble: 'denied' };
    const last = await Location.getLastKnownPositionAsync();
    return findingOf(last ?? (await freshFix({ mayShowUserSettingsDialog: false })));
  },

  async current(): Promise<Finding> {
    const known = await Location.getForegroundPermissionsAsync();
    const mustAsk = !known.granted && known.canAskAgain;
    const { granted, canAskAgain } = mustAsk
      ? await Location.requestForegroundPermissionsAsync()
      : known;
    if (!granted) return { trouble: canAskAgain ? 'denied' : 'blocked' };
    const recent = await Location.getLastKnownPositionAsync({ maxAge: STILL_TRUE_FOR });
    return findingOf(recent ?? (await freshFix()));
  },
};

/**
 * Where the phone is. It is never saved or sent anywhere. `lastKnown` takes a fix of any age and
 * opens no dialog; `current` asks permission, and wants a recent one.
 */
export function usePosition(way: keyof typeof WAYS, isWanted = true) {
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['public', 'position', way],
    queryFn: () => WAYS[way]().catch(() => findingOf(null)),
    enabled: isWanted,
    staleTime: 0,
    // Closing one of the system's dialogs counts as a return to the app, and must not reopen it.
    refetchOnWindowFocus: ({ state: { data } }) =>
      data?.position !== undefined || data?.trouble === 'blocked',
    refetchOnReconnect: false,
  });
  return { ...data, isLocating: isFetching, locate: () => void refetch() };
}
