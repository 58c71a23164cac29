import type { Language } from './language';
import { formatNumber } from './numbers';
import { labelIn, PRICE_DECIMALS, type ChargeLine } from './rates';

/** "₹50.00" or "₹43.675": a price has at least two decimals, and at most four. */
export function formatPrice(rupees: number): string {
  const [whole = '0', fraction = ''] = formatNumber(rupees, PRICE_DECIMALS).split('.');
  return `₹${whole}.${fraction.padEnd(2, '0')}`;
}

/** A line as screens and PDFs word it: "VAT 5%", or "Gas" with the hint "30 SCM × ₹50.00". */
export function wordLine(line: ChargeLine, scm: number, language: Language) {
  const label = labelIn(line, language);
  const { code, price } = line;
  if (price === undefined) return { label };
  if (code === 'gas') return { label, hint: `${formatNumber(scm)} SCM × ${formatPrice(price)}` };
  const lacksPercent = (code === 'tax' || code === 'fee_tax') && !label.includes('%');
  return { label: lacksPercent ? `${label} ${formatNumber(price, PRICE_DECIMALS)}%` : label };
}
