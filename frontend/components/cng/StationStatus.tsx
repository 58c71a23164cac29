import type { StationStatus } from '@neeljyot/domain/vocabulary';

import { Pill } from '@/components/ui/Pill';
import type { Look } from '@/constants/looks';
import { useWords } from '@/hooks/use-words';

export const STATION_LOOKS: Record<StationStatus, Look> = {
  open: { icon: 'flame-outline', tone: 'green' },
  closed: { icon: 'close', tone: 'red' },
  maintenance: { icon: 'build-outline', tone: 'orange' },
};

export function StationPill({ status }: { status: StationStatus }) {
  const { t } = useWords();
  return <Pill label={t(`cng.status.${status}`)} tone={STATION_LOOKS[status].tone} />;
}
