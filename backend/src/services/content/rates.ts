import type { RateItem } from '@neeljyot/domain/contracts/content';
import type { IsoDate } from '@neeljyot/domain/dates';
import type { Language } from '@neeljyot/domain/language';
import { labelIn } from '@neeljyot/domain/rates';

import type { Context } from '../../context';
import { statement } from '../../db/statement';

const notYetEnded = statement<[IsoDate], RateItem>(`
  select id, code, segment, label, label_gu as "labelGu", label_hi as "labelHi", unit,
    price::float8, previous_price::float8 as "previousPrice", effective_from as "effectiveFrom"
  from (
    select *, lag(price) over steps as previous_price, lead(effective_from) over steps as ends_on
    from rates window steps as (partition by code, segment order by effective_from)
  ) r
  where ends_on is null or ends_on > $1
  order by code, segment, effective_from`);

export async function publishedRates(ctx: Context, day: IsoDate, language: Language) {
  const rates = await notYetEnded(ctx, day);
  return rates.map((rate) => ({ ...rate, label: labelIn(rate, language) }));
}
