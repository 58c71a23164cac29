import { indianDate, MINUTE, type IsoDate } from '@neeljyot/domain/dates';
import { useSyncExternalStore } from 'react';

function everyMinute(check: () => void) {
  const timer = setInterval(check, MINUTE);
  return () => clearInterval(timer);
}

/** Today in India, whatever zone the phone is in. */
export function useToday(): IsoDate {
  return useSyncExternalStore(everyMinute, () => indianDate(new Date()));
}
