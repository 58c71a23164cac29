import type { RequestType } from '@neeljyot/domain/vocabulary';

import { Point } from '@/components/ui/Points';
import { useWords } from '@/hooks/use-words';

/** What to have ready when the fitter comes. */
export function Preparations({ type, variant }: { type: RequestType; variant?: 'small' }) {
  const { t } = useWords();
  return [t(`requests.service.${type}.first`), t(`requests.service.${type}.second`)].map((line) => (
    <Point key={line} icon="checkmark-circle-outline" variant={variant}>
      {line}
    </Point>
  ));
}
