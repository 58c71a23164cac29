import { isEmail } from '@neeljyot/domain/contact';

import type { Context } from '../../context';
import { statement } from '../../db/statement';

const ZEROS = ['0', '૦', '०'];

const inAnyScript = (digit: string) =>
  `[${ZEROS.map((zero) => String.fromCharCode(zero.charCodeAt(0) + Number(digit))).join('')}]`;

/** A mobile is also written as "98250-12345" and "૯૮૨૫૦ ૧૨૩૪૫". */
const patternFor = (contact: string) =>
  isEmail(contact)
    ? contact.replace(/\W/g, '\\$&')
    : Array.from(contact, inAnyScript).join('[\\s\u00A0().-]{0,3}');

const blotted = (column: string) => `${column} = regexp_replace(${column}, $3, '****', 'gi')`;

const blotOut = statement<[userId: string, customerNos: string[], pattern: string]>(`
  with complaint as (
    update complaints set ${blotted('text')}, ${blotted('about')} where by_user_id = $1 returning id
  ), request as (
    update service_requests set ${blotted('note')} where customer_no = any($2) returning id
  )
  update timeline_entries set ${blotted('note')}
  where subject_id in (table complaint union all table request) and note ~* $3`);

/** People write "call me on…" in what the utility keeps, and the office repeats it in its notes. */
export async function redactContacts(
  tx: Context,
  { userId, customerNos }: { userId: string; customerNos: string[] },
  contacts: string[],
): Promise<void> {
  for (const contact of contacts) await blotOut(tx, userId, customerNos, patternFor(contact));
}
