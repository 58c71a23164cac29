import type { RateItem } from '@neeljyot/domain/contracts/content';
import { rateInForce } from '@neeljyot/domain/rates';
import { SEGMENTS, type Segment } from '@neeljyot/domain/vocabulary';
import { StyleSheet } from 'react-native';

import { NothingHere } from '@/components/shell/NothingHere';
import { Card, RowsCard } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Wrap } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useRateWords } from '@/hooks/information/use-rate-words';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { pricesOf } from '@/lib/rate-card';

const EXPLANATIONS = new Map(
  Object.entries({
    gas: 'gas',
    fixed: 'fixed',
    tax: 'tax',
    fee_tax: 'feeTax',
    cng: 'cng',
    geyser_point: 'fee',
    extra_kitchen_point: 'fee',
    temp_disconnection: 'fee',
  } as const),
);

interface Props {
  rates: RateItem[];
  code: string;
  segment: Segment;
}

/** Shown only where segments pay differently. */
function BySegment({ rates, code, segment: own }: Props) {
  const { t } = useWords();
  const { priceOf } = useRateWords();
  const on = useToday();
  const rows = SEGMENTS.flatMap((segment) => {
    const rate = rateInForce(rates, { code, segment, on });
    return rate ? { segment, price: priceOf(rate) } : [];
  });
  if (new Set(rows.map(({ price }) => price)).size < 2) return null;
  return (
    <RowsCard caption={t('information.rates.bySegment')}>
      {rows.map(({ segment, price }) => (
        <Row
          key={segment}
          label={t(`common.segment.${segment}`)}
          value={price}
          isStrong={segment === own}
        />
      ))}
    </RowsCard>
  );
}

export function RateDetail({ rates, code, segment }: Props) {
  const { t } = useWords();
  const { priceOf, unitOf, startOf } = useRateWords();
  const on = useToday();
  const prices = pricesOf(rates, code, { segment, on });
  const [first] = prices;
  if (!first) return <NothingHere />;

  const explanation = EXPLANATIONS.get(code);
  return (
    <>
      <Card>
        <Wrap style={styles.price}>
          <Figure>{priceOf(first)}</Figure>
          <Text colour="secondary">{unitOf(first)}</Text>
        </Wrap>
        <Wrap>
          <Pill tone={first.effectiveFrom > on ? 'orange' : 'green'} label={startOf(first)} />
        </Wrap>
        {explanation && <Text>{t(`information.rates.about.${explanation}`)}</Text>}
      </Card>
      {(prices.length > 1 || first.previousPrice !== null) && (
        <RowsCard caption={t('information.rates.changes')}>
          {first.previousPrice !== null && (
            <Row
              label={t('information.rates.earlier')}
              value={priceOf(first, first.previousPrice)}
            />
          )}
          {prices.map((rate) => (
            <Row
              key={rate.id}
              label={startOf(rate)}
              value={priceOf(rate)}
              isStrong={rate.effectiveFrom <= on}
            />
          ))}
        </RowsCard>
      )}
      <BySegment rates={rates} code={code} segment={segment} />
    </>
  );
}

const styles = StyleSheet.create({ price: { alignItems: 'baseline' } });
