import type { Point } from '@neeljyot/domain/geo/point';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

import { showError } from '@/lib/toast';

/** Hands over to the phone's maps app. Both links open in a browser where there is none. */
export function openDirections({ lat, lng }: Point): void {
  const link = Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=driving`,
  });
  Linking.openURL(link).catch(() => showError(t('cng.station.noMapsApp')));
}
