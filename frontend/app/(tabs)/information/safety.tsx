import { GasSmellSteps } from '@/components/emergency/GasSmellSteps';
import { ArticleList } from '@/components/information/ArticleList';
import { Button } from '@/components/ui/Button';
import { useWords } from '@/hooks/use-words';
import { openEmergencySheet } from '@/stores/overlays';

export default function SafetyScreen() {
  const { t } = useWords();
  return (
    <ArticleList kind="safety">
      <GasSmellSteps />
      <Button
        kind="danger"
        icon="call"
        label={t('emergency.getHelp')}
        onPress={openEmergencySheet}
      />
    </ArticleList>
  );
}
