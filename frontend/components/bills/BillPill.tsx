import { isOverdue } from '@neeljyot/domain/bills';
import type { Bill } from '@neeljyot/domain/contracts/bills';

import { Pill } from '@/components/ui/Pill';
import { BILL_LOOKS } from '@/constants/looks';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';

export function BillPill({ bill }: { bill: Pick<Bill, 'status' | 'due' | 'dueDate'> }) {
  const { t } = useWords();
  const today = useToday();
  if (isOverdue(bill, today)) return <Pill tone="red" label={t('bills.overdue')} />;
  return <Pill tone={BILL_LOOKS[bill.status].tone} label={t(`common.billStatus.${bill.status}`)} />;
}
