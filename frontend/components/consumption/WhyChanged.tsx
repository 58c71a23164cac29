import { formatPrice } from '@neeljyot/domain/bill-lines';
import {
  explainBill,
  explainChange,
  type Change,
  type Side,
} from '@neeljyot/domain/consumption/change';
import { directionOf } from '@neeljyot/domain/consumption/figures';
import { earlierPeriods, type Slot } from '@neeljyot/domain/consumption/ranges';
import type { BilledPeriod } from '@neeljyot/domain/contracts/consumption';
import { formatMoney, toRupees, type Paise } from '@neeljyot/domain/money';
import { StyleSheet } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { LeadingBadge } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useChartWords } from '@/hooks/consumption/use-chart-words';
import { useConsumption } from '@/hooks/consumption/use-consumption';

import { DIRECTION_LOOKS } from './looks';

/** Calendar months differ by this much, which is not worth a remark. */
const USUAL_DAYS_APART = 3;

const signed = (paise: Paise) => `${paise > 0 ? '+' : ''}${formatMoney(paise)}`;

/** With less gas than this, a price's third and fourth decimals would only be the line's rounding. */
const SCM_FOR_A_FINE_PRICE = 100;

const priceOf = ({ gas, scm }: Side) =>
  formatPrice(toRupees(scm > SCM_FOR_A_FINE_PRICE ? gas / scm : Math.round(gas / scm)));

function WhyChanged({ change }: { change: Change }) {
  const { t, figure } = useChartWords();
  const { before, after, difference, use, price, other } = change;
  const direction = directionOf(difference);
  const moreGas = after.scm - before.scm;
  const hasPrices = before.scm > 0 && after.scm > 0;
  const isLikeForLike = Math.abs(after.days - before.days) <= USUAL_DAYS_APART;
  const { icon, tone } = DIRECTION_LOOKS[direction];

  return (
    <RowsCard caption={t('consumption.why.title')}>
      <Inline accessible style={styles.verdict}>
        {/* A bill that is lower because it is shorter is no good news. */}
        <LeadingBadge name={icon} tone={isLikeForLike ? tone : 'grey'} />
        <Stack fills>
          <Text variant="strong">
            {t(`consumption.why.total.${direction}`, { amount: formatMoney(Math.abs(difference)) })}
          </Text>
          <Text variant="small" colour="secondary">
            {isLikeForLike
              ? t('consumption.why.was', { amount: formatMoney(before.amount) })
              : t('consumption.why.days', { count: after.days, before: before.days })}
          </Text>
        </Stack>
      </Inline>
      <Row
        label={t('consumption.why.use')}
        hint={t(`consumption.why.used.${directionOf(moreGas)}`, {
          gas: figure('scm', Math.abs(moreGas)),
        })}
        value={signed(use)}
      />
      {hasPrices && (
        <Row
          label={t('consumption.why.price')}
          hint={
            price === 0
              ? t('consumption.why.samePrice')
              : t('consumption.why.newPrice', { before: priceOf(before), after: priceOf(after) })
          }
          value={signed(price)}
        />
      )}
      {other !== 0 && (
        <Row
          label={t('consumption.why.other')}
          hint={t('consumption.why.otherHint')}
          value={signed(other)}
        />
      )}
    </RowsCard>
  );
}

export function WhyPeriodChanged({ slot, history }: { slot: Slot; history: BilledPeriod[] }) {
  const { previous } = earlierPeriods(slot, history);
  if (!previous || !slot.billed) return null;
  return <WhyChanged change={explainChange(previous.bills, slot.billed.bills)} />;
}

/** For Bill Detail. It shows nothing where there is no earlier bill to compare with. */
export function WhyBillChanged({ customerNo, billId }: { customerNo: string; billId: string }) {
  const { data: history } = useConsumption(customerNo);
  const change = history && explainBill(billId, history);
  return change ? <WhyChanged change={change} /> : null;
}

const styles = StyleSheet.create({
  verdict: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
