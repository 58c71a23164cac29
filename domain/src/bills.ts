import type { Paise } from './money';
import type { BillStatus } from './vocabulary';

export function billStatus({ total, paid }: { total: Paise; paid: Paise }): BillStatus {
  if (paid >= total) return 'paid';
  return paid > 0 ? 'part' : 'unpaid';
}
