import type { Rate } from '@neeljyot/domain/rates';
import type { Segment } from '@neeljyot/domain/vocabulary';

import type { Context } from '../../context';
import { statement } from '../../db/statement';

/** Every rate that one of an account's bills could have been made from. */
export interface Tariff {
  segment: Segment;
  rates: Rate[];
}

export interface TariffKey {
  segment: Segment;
  digest: string | null;
}

// The rate card outweighs most answers and seldom changes. A read brings only a digest of its rows,
// so the copy that is kept here cannot outlive any change to them.
const DIGEST = '(select md5(array_agg(r)::text) from rates r)';

/** The `TariffKey` of `accounts a`. */
export const TARIFF_KEY = `json_build_object('segment', a.segment, 'digest', ${DIGEST})`;

interface RateCard {
  digest: string | null;
  rates: Rate[] | null;
}

const selectRateCard = statement<[], RateCard>(`
  select ${DIGEST} as digest, json_agg(rate) as rates from (
    select code, segment, label, label_gu as "labelGu", label_hi as "labelHi", price,
      effective_from as "effectiveFrom"
    from rates where code <> 'cng' order by effective_from desc, code
  ) rate`);

let kept: RateCard | undefined;

export async function tariffOf(ctx: Context, { segment, digest }: TariffKey): Promise<Tariff> {
  if (kept?.digest !== digest) [kept] = await selectRateCard(ctx);
  const rates = kept?.rates?.filter((rate) => rate.segment === null || rate.segment === segment);
  return { segment, rates: rates ?? [] };
}
