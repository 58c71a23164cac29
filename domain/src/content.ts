import type { Article, EmergencyContact } from './contracts/content';
import { LANGUAGES, type Language } from './language';

/** Of each item's translations, the one in the first of these languages that it has. */
function firstIn<Item extends { id: string; language: Language }>(
  translations: readonly Item[],
  languages: Language[],
): Item[] {
  const chosen = new Map<string, Item>();
  for (const language of languages)
    for (const item of translations)
      if (item.language === language && !chosen.has(item.id)) chosen.set(item.id, item);
  return translations.filter((item) => chosen.get(item.id) === item);
}

export const articlesIn = (articles: readonly Article[], language: Language) =>
  firstIn(articles, [language, 'en']);

/** A number is never left out for want of a translation. */
export const contactsIn = (contacts: readonly EmergencyContact[], language: Language) =>
  firstIn(contacts, [language, ...LANGUAGES]);

/** The accounts file and the emergency file need not agree on case. */
export const areaKey = (areaCode: string) => areaCode.toUpperCase();
