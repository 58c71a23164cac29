import { ArticleList } from '@/components/information/ArticleList';

export default function NewsScreen() {
  return <ArticleList kind="news" />;
}
