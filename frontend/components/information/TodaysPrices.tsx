import { rateInForce } from '@neeljyot/domain/rates';

import { SavedAt } from '@/components/shell/Loaded';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Wrap } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOwnSegment } from '@/hooks/information/use-own-segment';
import { useRateWords } from '@/hooks/information/use-rate-words';
import { useRates } from '@/hooks/information/use-rates';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { rateCard } from '@/lib/rate-card';

const FUELS = ['gas', 'cng'];

/** The two prices that most people come for. The Rate Card explains when they are missing. */
export function TodaysPrices() {
  const { t } = useWords();
  const { nameOf, priceOf, unitOf, startOf } = useRateWords();
  const reader = { segment: useOwnSegment(), on: useToday() };
  const query = useRates();
  if (query.isPending) return <Skeleton cards={1} />;

  const rates = (query.data ?? []).filter(({ code }) => FUELS.includes(code));
  const prices = FUELS.flatMap((code) => rateInForce(rates, { code, ...reader }) ?? []);
  const [next] = rateCard(rates, reader).announced;
  if (prices.length === 0) return null;
  return (
    <>
      <SavedAt query={query} />
      <Card caption={`${t('information.today')} · ${t(`common.segment.${reader.segment}`)}`}>
        <Facts
          facts={prices.map((rate) => ({
            label: `${nameOf(rate)}, ${unitOf(rate)}`,
            value: priceOf(rate),
            isKey: true,
          }))}
        />
        {next && (
          <Wrap>
            <Pill
              tone="orange"
              icon="calendar-outline"
              label={`${startOf(next)}: ${nameOf(next)} ${priceOf(next)}`}
            />
          </Wrap>
        )}
      </Card>
    </>
  );
}
