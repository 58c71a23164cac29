export const LANGUAGES = ['en', 'gu', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every language, so that a missing translation is a type error. */
export type Translated = Record<Language, string>;

/** Each language under its own name, for readers who know no other. */
export const LANGUAGE_NAMES: Translated = { en: 'English', gu: 'ગુજરાતી', hi: 'हिन्दी' };

/** The first of some language tags (`gu-IN`, `hi;q=0.8`) that we speak, else English. */
export function pickLanguage(tags: readonly string[]): Language {
  for (const tag of tags) {
    const primary = tag.trim().toLowerCase().split(/[-_;]/, 1)[0];
    const language = LANGUAGES.find((known) => known === primary);
    if (language) return language;
  }
  return 'en';
}
