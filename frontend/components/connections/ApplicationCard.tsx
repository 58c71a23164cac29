import { CONNECTION_COURSE } from '@neeljyot/domain/tracking';

import { MatterCard } from '@/components/tracking/MatterCard';
import { CONNECTION_LOOKS } from '@/constants/connection-looks';
import { SEGMENT_ICONS } from '@/constants/looks';
import { useLatest } from '@/hooks/connections/use-tracking';
import { useWords } from '@/hooks/use-words';
import type { KnownApplication } from '@/stores/applications';

export function ApplicationCard({ known }: { known: KnownApplication }) {
  const { t } = useWords();
  const { refNo, name, address, segment, status } = useLatest(known).data;
  return (
    <MatterCard
      href={`/connections/${refNo}`}
      icon={SEGMENT_ICONS[segment]}
      title={name}
      line={address}
      progress={{ course: CONNECTION_COURSE, status }}
      pill={{ tone: CONNECTION_LOOKS[status].tone, label: t(`connections.status.${status}`) }}
      reference={refNo}
    />
  );
}
