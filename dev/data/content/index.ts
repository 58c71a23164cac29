import type { Context } from '@neeljyot/backend/context';
import { addDays, type IsoDate } from '@neeljyot/domain/dates';

import { load } from '../load';
import type { SampleArticle } from './article';
import { SAMPLE_EMERGENCY_NUMBERS } from './emergency';
import { SAMPLE_FAQS } from './faqs';
import { SAMPLE_NEWS } from './news';
import { SAMPLE_SAFETY_TIPS } from './safety';

const rowsOf = (articles: SampleArticle[], today: IsoDate) =>
  articles.flatMap(({ id, daysAgo = 200, words }) =>
    Object.entries(words).map(([language, [title, ...paragraphs]]) => ({
      id,
      language,
      title,
      body: paragraphs.join('\n'),
      publishedAt: addDays(today, -daysAgo),
    })),
  );

export async function loadContent(ctx: Context, today: IsoDate): Promise<void> {
  await load(ctx, 'emergency', SAMPLE_EMERGENCY_NUMBERS);
  await load(ctx, 'news', rowsOf(SAMPLE_NEWS, today));
  await load(ctx, 'faqs', rowsOf(SAMPLE_FAQS, today));
  await load(ctx, 'safety', rowsOf(SAMPLE_SAFETY_TIPS, today));
}
