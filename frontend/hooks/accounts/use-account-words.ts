import { inFives } from '@neeljyot/domain/contact';
import type { Account } from '@neeljyot/domain/contracts/accounts';

import { useWords } from '@/hooks/use-words';

/** People know an account by where it is: the house and the locality, without the rest. */
const placeOf = ({ address }: Account) => address.split(/\s*[,\n]\s*/, 2).join(', ');

export function useAccountWords() {
  const { t } = useWords();
  return {
    placeOf,
    kindAndNumberOf: ({ segment, customerNo }: Account) =>
      `${t(`common.segment.${segment}`)} · ${inFives(customerNo)}`,
  };
}
