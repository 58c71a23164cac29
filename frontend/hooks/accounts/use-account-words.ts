import { inFives } from '@neeljyot/domain/contact';
import type { Account } from '@neeljyot/domain/contracts/accounts';

import { useWords } from '@/hooks/use-words';

/** People know an account by where it is: the house and the locality, without the rest. */
const placeOf = ({ address }: Account) => address.split(/\s*[,\n]\s*/, 2).join(', ');

/** For a title: just the house, unless that is only a number such as "A-12". */
function houseOf(account: Account): string {
  const [house = ''] = account.address.split(/[,\n]/, 1);
  return house.trim().split(/\s+/).length > 2 ? house : placeOf(account);
}

export function useAccountWords() {
  const { t } = useWords();
  return {
    placeOf,
    houseOf,
    kindAndNumberOf: ({ segment, customerNo }: Account) =>
      `${t(`common.segment.${segment}`)} · ${inFives(customerNo)}`,
  };
}
