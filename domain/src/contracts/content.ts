import * as z from 'zod';

import { LANGUAGES } from '../language';
import { SEGMENTS } from '../vocabulary';
import { id, inLanguage, isoDate, language } from './fields';
import { contract } from './route';

/** `all` gives every translation, so that one saved copy serves any language offline. */
const inAnyLanguage = z.object({ lang: z.enum([...LANGUAGES, 'all']).optional() });

const rateItem = z.object({
  id,
  code: z.string(),
  /** Null where it holds for every segment that has no row of its own. */
  segment: z.enum(SEGMENTS).nullable(),
  label: z.string(),
  labelGu: z.string().nullable(),
  labelHi: z.string().nullable(),
  unit: z.string(),
  /** Rupees a unit with up to four decimals, or a percentage. */
  price: z.number(),
  previousPrice: z.number().nullable(),
  effectiveFrom: isoDate,
});
export type RateItem = z.output<typeof rateItem>;

export const listRates = contract({
  method: 'GET',
  path: '/rates',
  summary: 'The prices in force today, each followed by its announced changes',
  access: 'public',
  query: inLanguage,
  response: z.array(rateItem),
});

const article = z.object({
  /** Shared by its translations. */
  id: z.string(),
  language,
  title: z.string(),
  body: z.string(),
  publishedAt: isoDate,
});
export type Article = z.output<typeof article>;

export const ARTICLE_KINDS = ['news', 'faqs', 'safety'] as const;
export type ArticleKind = (typeof ARTICLE_KINDS)[number];

const articleList = (kind: ArticleKind, summary: string) =>
  contract({
    method: 'GET',
    path: `/${kind}`,
    summary: `${summary}, newest first, in English where there is no translation`,
    access: 'public',
    query: inAnyLanguage,
    response: z.array(article),
  });

export const listNews = articleList('news', 'The latest news');
export const listFaqs = articleList('faqs', 'Common questions');
export const listSafetyTips = articleList('safety', 'Safety tips');

export const ARTICLE_LISTS = { news: listNews, faqs: listFaqs, safety: listSafetyTips };

const emergencyContact = z.object({
  /** The area's code and the number's digits, which its translations share. */
  id: z.string(),
  language,
  areaCode: z.string(),
  areaName: z.string(),
  label: z.string(),
  phone: z.string(),
  /** The middle of the area, where the office has given it. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type EmergencyContact = z.output<typeof emergencyContact>;

export const listEmergencyContacts = contract({
  method: 'GET',
  path: '/emergency',
  summary: 'The emergency numbers of one area, or of all',
  access: 'public',
  query: inAnyLanguage.extend({ areaCode: z.string().trim().max(64).optional() }),
  response: z.array(emergencyContact),
});
