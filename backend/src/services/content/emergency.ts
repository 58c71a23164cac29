import { areaKey, contactsIn } from '@neeljyot/domain/content';
import type { EmergencyContact } from '@neeljyot/domain/contracts/content';
import type { Language } from '@neeljyot/domain/language';
import { sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { emergencyContacts } from '../../db/schema/content';

// Translations take the English row's place, so the order is the same in every language.
const AS_SHOWN = sql`
  upper(area_code), first_value(position) over (partition by id order by language), id, language`;

export const everyContact = ({ db }: Context) =>
  db.select().from(emergencyContacts).orderBy(AS_SHOWN).execute();

export async function publishedContacts(
  ctx: Context,
  { areaCode, lang }: { areaCode: string; lang: Language | 'all' },
): Promise<EmergencyContact[]> {
  const translations = (await everyContact(ctx)).filter(
    (contact) =>
      contact.withdrawnAt === null &&
      (areaCode === '' || areaKey(contact.areaCode) === areaKey(areaCode)),
  );
  return lang === 'all' ? translations : contactsIn(translations, lang);
}
