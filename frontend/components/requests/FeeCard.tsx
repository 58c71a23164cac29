import type { FeeQuote } from '@neeljyot/domain/contracts/requests';
import { formatMoney } from '@neeljyot/domain/money';
import { labelIn, type ChargeLine } from '@neeljyot/domain/rates';
import type { ReactNode } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useWords } from '@/hooks/use-words';

interface Props {
  quote: FeeQuote;
  totalLabel: string;
  /** One more row. */
  children?: ReactNode;
}

export function FeeCard({ quote: { type, fee, feeLines }, totalLabel, children }: Props) {
  const { t, language } = useWords();
  const labelOf = (line: ChargeLine) => {
    if (line.code === type) return t(`common.requestType.${type}`);
    const label = labelIn(line, language);
    return line.price === undefined || label.includes('%') ? label : `${label} ${line.price}%`;
  };
  return (
    <RowsCard caption={t('requests.fee.title')}>
      {feeLines.map((line, index) => (
        <Row key={index} label={labelOf(line)} value={formatMoney(line.amount)} />
      ))}
      <Row isStrong label={totalLabel} value={formatMoney(fee)} />
      {children}
    </RowsCard>
  );
}
