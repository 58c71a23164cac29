import type { Period } from '@neeljyot/domain/billing-period';
import { shorten } from '@neeljyot/domain/consumption/axis';
import type { ChartUnit, Comparison } from '@neeljyot/domain/consumption/figures';
import type { Slot } from '@neeljyot/domain/consumption/ranges';
import { formatMoney } from '@neeljyot/domain/money';
import { formatNumber } from '@neeljyot/domain/numbers';

import { useWords } from '@/hooks/use-words';

/** Averages and daily rates are not exact, so they keep about three digits. */
const roughDecimals = (scm: number) => (scm >= 100 ? 0 : scm >= 10 ? 1 : 2);

export function useChartWords() {
  const { t, dates } = useWords();

  const figure = (unit: ChartUnit, value: number, decimals?: number) =>
    unit === 'scm'
      ? t('common.scm', { amount: formatNumber(value, decimals) })
      : formatMoney(Math.round(value));
  const nameOf = ({ periodFrom, periodTo }: Period) => dates.monthsWithYear(periodFrom, periodTo);
  const absenceOf = ({ includedIn }: Slot) =>
    includedIn ? t('consumption.inAnotherBill') : t('consumption.noBill');
  const changeOf = ({ direction, percent, isPerDay }: Comparison) => {
    const change =
      percent === null || direction === 'same'
        ? t(`consumption.change.${direction}`)
        : t(`consumption.percent.${direction}`, { percent: formatNumber(percent) });
    return isPerDay ? t('consumption.changePerDay', { change }) : change;
  };

  return {
    t,
    dates,
    figure,
    nameOf,
    absenceOf,
    changeOf,
    roughFigure: (unit: ChartUnit, value: number) => figure(unit, value, roughDecimals(value)),

    /** For the plot, whose values are SCM or rupees. */
    shortFigure: (unit: ChartUnit, value: number) => {
      const { figure: digits, scale } = shorten(Math.abs(value));
      const size = scale === 'plain' ? digits : t(`consumption.scale.${scale}`, { digits });
      return `${value < 0 ? '−' : ''}${unit === 'rupees' ? '₹' : ''}${size}`;
    },

    changeOnLastBill: (comparison: Comparison) => {
      const kind = comparison.direction === 'same' ? 'same' : 'different';
      const words = t(`consumption.onLastBill.${kind}`, { change: changeOf(comparison) });
      return words.charAt(0).toUpperCase() + words.slice(1);
    },

    spokenLabelOf: (slot: Slot) => {
      const { billed } = slot;
      const facts = billed
        ? [figure('scm', billed.scm), formatMoney(billed.amount)]
        : [absenceOf(slot)];
      if (billed?.isPartial) facts.push(t('consumption.partial'));
      return `${nameOf(slot)}: ${facts.join(', ')}`;
    },
  };
}
