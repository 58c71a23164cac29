import { formatNumber } from '@neeljyot/domain/numbers';

import { Refusal } from './refusal';

/** A no that only the office hears, so it has only English. */
export const officeRefusal = (en: string) => new Refusal(400, 'refused', { en, gu: en, hi: en });

/** "1 row", "2,00,000 rows" */
export const counted = (count: number, noun: string) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
