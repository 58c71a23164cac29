import type { RouteKind } from '@neeljyot/domain/geo/routes';

import { Icon } from '@/components/ui/Icon';
import { Stack, Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Journey } from '@/hooks/cng/use-enroute';
import { useStationWords } from '@/hooks/cng/use-station-words';
import { useWords } from '@/hooks/use-words';

import { choiceCard } from './StationRow';

interface Props {
  journeys: Journey[];
  chosen: Journey;
  onChoose: (kind: RouteKind) => void;
}

export function RouteChoices({ journeys, chosen, onChoose }: Props) {
  const { t, language } = useWords();
  const { distance } = useStationWords();

  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('cng.enroute.routes')}>
      {journeys.map(({ kind, km, usesExpressway, towns, listing }) => {
        const isChosen = kind === chosen.kind;
        const names = towns.map((town) => town.names[language]).join(', ');
        const open = listing.entries.filter(({ place }) => place.status === 'open').length;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(kind)}
            style={choiceCard(isChosen)}
          >
            <Icon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              colour={isChosen ? 'brandText' : 'secondary'}
            />
            <Stack fills>
              <Wrap spread gap="xs">
                <Text variant="strong">
                  {t(`cng.route.${kind === 'main' && usesExpressway ? 'expressway' : kind}`)}
                </Text>
                <Text variant="strong">{distance(km)}</Text>
              </Wrap>
              <Wrap spread gap="xs">
                {names !== '' && (
                  <Text variant="small" colour="secondary">
                    {t('cng.enroute.through', { towns: names })}
                  </Text>
                )}
                <Text variant="small" colour="secondary">
                  {t('cng.enroute.open', { count: open })}
                </Text>
              </Wrap>
            </Stack>
          </Touchable>
        );
      })}
    </Stack>
  );
}
