import type { Bill } from '@neeljyot/domain/contracts/bills';

import { Pill } from '@/components/ui/Pill';
import { BILL_LOOKS } from '@/constants/looks';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';

export function BillPill({ bill: { status, dueDate } }: { bill: Bill }) {
  const { t } = useWords();
  const today = useToday();
  if (status !== 'paid' && dueDate < today) return <Pill tone="red" label={t('bills.overdue')} />;
  return <Pill tone={BILL_LOOKS[status].tone} label={t(`common.billStatus.${status}`)} />;
}
