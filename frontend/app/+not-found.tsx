import { NothingHere } from '@/components/shell/NothingHere';
import { Screen } from '@/components/shell/Screen';
import { useWords } from '@/hooks/use-words';

export default function NotFoundScreen() {
  const { t } = useWords();
  return (
    <Screen title={t('common.appName')}>
      <NothingHere />
    </Screen>
  );
}
