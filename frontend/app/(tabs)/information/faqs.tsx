import { useState } from 'react';

import { ArticleList } from '@/components/information/ArticleList';
import { SearchField } from '@/components/ui/SearchField';
import { useWords } from '@/hooks/use-words';

export default function FaqsScreen() {
  const { t } = useWords();
  const [search, setSearch] = useState('');
  return (
    <ArticleList kind="faqs" search={search}>
      <SearchField label={t('information.search')} value={search} onChangeText={setSearch} />
    </ArticleList>
  );
}
