import type { Article } from '@neeljyot/domain/contracts/content';
import { searchForm } from '@neeljyot/domain/search';

const LONGEST_OPENING = 110;

/** The first line, cut at a word if it is long. */
export function openingOf(body: string): string {
  const [line = ''] = body.split('\n', 1);
  if (line.length <= LONGEST_OPENING) return line;
  return `${line.slice(0, LONGEST_OPENING).replace(/[\s,.;:।]+\S*$/, '')}…`;
}

/** A body is plain text. A line that starts with "1." or a dash is an entry of a list. */
export function linesOf(body: string): { marker?: string; text: string }[] {
  return body.split(/\s*\n\s*/).map((line) => {
    const [whole, number] = /^(?:(\d{1,2}[.)])|[-*•]) +/.exec(line) ?? [];
    return whole ? { marker: number ?? '•', text: line.slice(whole.length) } : { text: line };
  });
}

/** Finds the articles that hold every typed word, with those that hold them in their title first. */
export function articleFinder(articles: Article[]) {
  const index = articles.map((article) => ({
    article,
    title: searchForm(article.title),
    whole: searchForm(`${article.title}|${article.body}`),
  }));
  return (typed: string): Article[] => {
    const words = typed.split(/[\s?]+/).map(searchForm);
    const foundIn = (part: 'title' | 'whole') =>
      index.filter((entry) => words.every((word) => entry[part].includes(word)));
    return [...new Set([...foundIn('title'), ...foundIn('whole')])].map(({ article }) => article);
  };
}
