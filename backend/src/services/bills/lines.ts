import { sum } from '@neeljyot/domain/numbers';
import { percentLine, rateInForce, unitLine, type ChargeLine } from '@neeljyot/domain/rates';

import type { BillRow } from '../../db/schema/bills';
import { remembering } from '../tables/remembering';
import type { Tariff } from './tariff';
import { plainName, usualCharge, type Meaning } from './usual-charges';

type Charged = Pick<BillRow, 'lines' | 'scm' | 'periodFrom' | 'periodTo' | 'issuedOn'>;

// "VAT 5%", "VAT @ 5 %" or "VAT (5%)".
const PERCENTAGE = /\(?@? ?(\d+(?:\.\d+)?) ?%\)?$/;

/**
 * An imported line is only a label and an amount. The function that this returns gives a bill's
 * lines their translations and codes, and the rate card's price where it yields the amount exactly.
 */
export function lineReader({ segment, rates }: Tariff): (bill: Charged) => ChargeLine[] {
  const onRateCard = (name: string) =>
    rates.find(({ label }) => plainName(label) === plainName(name));

  const meaningOf = remembering((label): Meaning => {
    const [name = label, percent] = label.split(PERCENTAGE);
    const [exact, listed, usual] = [onRateCard(label), onRateCard(name), usualCharge(name)];
    const translation = (key: 'labelGu' | 'labelHi') => {
      const words = listed?.[key] ?? usual[key];
      return exact?.[key] ?? (words && percent ? `${words} ${percent}%` : words);
    };
    const code = usual.code ?? (exact ?? listed)?.code;
    return { code, labelGu: translation('labelGu'), labelHi: translation('labelHi') };
  });

  function priceOf({ code, amount }: ChargeLine, bill: Charged, taxed: number) {
    if (code !== 'gas' && code !== 'tax') return undefined;
    for (const on of [bill.periodTo, bill.periodFrom, bill.issuedOn]) {
      const rate = rateInForce(rates, { code, segment, on });
      const made = rate && (code === 'gas' ? unitLine(rate, bill.scm) : percentLine(rate, taxed));
      if (made?.amount === amount) return made.price;
    }
    return undefined;
  }

  return (bill) => {
    const lines = bill.lines.map((line) => {
      const meaning = meaningOf(line.label);
      return {
        label: line.label,
        amount: line.amount,
        price: line.price,
        code: line.code ?? meaning.code,
        labelGu: line.labelGu ?? meaning.labelGu,
        labelHi: line.labelHi ?? meaning.labelHi,
      };
    });
    const taxed = sum(
      lines.filter(({ code }) => code === 'gas' || code === 'fixed').map(({ amount }) => amount),
    );
    for (const line of lines) line.price ??= priceOf(line, bill, taxed);
    return lines;
  };
}
