import { CORRIDOR_KM } from '@neeljyot/domain/geo/corridor';

import { Wrap } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Caption, Text } from '@/components/ui/Text';
import type { Journey } from '@/hooks/cng/use-enroute';
import { useStationWords } from '@/hooks/cng/use-station-words';
import { useWords } from '@/hooks/use-words';

/** About half of what a car's cylinder lasts. */
const WORRYING_GAP_KM = 80;

interface Props {
  journey: Journey;
  /** The credit for the roads, where there are any. */
  attribution?: string | null;
}

function GapNotice({ gap: { km, after, before } }: Pick<Journey, 'gap'>) {
  const { t } = useWords();
  const { distance } = useStationWords();
  if (!after && !before)
    return <Notice tone="red" title={t('cng.gap.none')} body={t('cng.gap.noneBody')} />;

  const part = after && before ? 'between' : after ? 'after' : 'before';
  return (
    <Notice
      tone={km >= WORRYING_GAP_KM ? 'orange' : 'blue'}
      icon="speedometer-outline"
      title={t('cng.gap.longest', { distance: distance(km) })}
      body={t(`cng.gap.${part}`, { after: after?.name, before: before?.name })}
    />
  );
}

export function RouteSummary({ journey: { kind, straightKm, gap, listing }, attribution }: Props) {
  const { t } = useWords();
  const { distance } = useStationWords();
  const doubt = kind !== 'straight' ? 'partly' : attribution ? 'noRoad' : 'noRoads';

  return (
    <>
      {(kind === 'straight' || straightKm > 0) && (
        <Notice
          tone="orange"
          title={t('cng.approximate.title')}
          body={t(`cng.approximate.${doubt}`, { distance: distance(straightKm) })}
        />
      )}
      <GapNotice gap={gap} />
      <Wrap spread>
        <Caption>
          {t('cng.enroute.within', {
            count: listing.entries.length,
            distance: distance(CORRIDOR_KM),
          })}
        </Caption>
        {kind !== 'straight' && (
          <Text variant="small" colour="secondary">
            {t('cng.enroute.credit', { attribution })}
          </Text>
        )}
      </Wrap>
    </>
  );
}
