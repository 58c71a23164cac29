import type { RateItem } from '@neeljyot/domain/contracts/content';
import type { Segment } from '@neeljyot/domain/vocabulary';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Message } from '@/components/ui/Message';
import { LinkRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useRateWords } from '@/hooks/information/use-rate-words';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { rateCard } from '@/lib/rate-card';

import { TOPIC_ICONS } from './topics';

export function RateGroups({ rates, segment }: { rates: RateItem[]; segment: Segment }) {
  const { t } = useWords();
  const { nameOf, priceOf, unitOf, startOf } = useRateWords();
  const { groups, announced } = rateCard(rates, { segment, on: useToday() });
  // A coming price stands second, where it is seen without scrolling.
  const changes = announced.length > 0 ? [{ name: 'announced' as const, rates: announced }] : [];
  const cards = [...groups.slice(0, 1), ...changes, ...groups.slice(1)];

  if (cards.length === 0) {
    return (
      <Message
        icon={TOPIC_ICONS.rates}
        title={t('information.none.rates')}
        body={t('information.lookLater')}
      />
    );
  }
  return (
    <>
      {cards.map((card) => (
        <RowsCard key={card.name} caption={t(`information.rates.group.${card.name}`)}>
          {card.rates.map((rate) => (
            <LinkRow
              key={rate.id}
              label={nameOf(rate)}
              hint={startOf(rate)}
              value={<PriceTag price={priceOf(rate)} unit={unitOf(rate)} />}
              onPress={() =>
                router.navigate({
                  pathname: '/information/rates/[code]',
                  params: { code: rate.code, segment },
                })
              }
            />
          ))}
        </RowsCard>
      ))}
      <Text variant="small" colour="secondary">
        {t('information.rates.footnote')}
      </Text>
    </>
  );
}

function PriceTag({ price, unit }: { price: string; unit: string }) {
  return (
    <Stack style={styles.tag}>
      <Text variant="strong">{price}</Text>
      {unit !== '' && (
        <Text variant="small" colour="secondary">
          {unit}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ tag: { alignItems: 'flex-end', maxWidth: '100%' } });
