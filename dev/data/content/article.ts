import type { Language } from '@neeljyot/domain/language';

export interface SampleArticle {
  id: string;
  daysAgo?: number;
  words: Partial<Record<Language, [title: string, ...paragraphs: string[]]>>;
}
