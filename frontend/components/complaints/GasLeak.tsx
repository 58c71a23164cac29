import { GasSmellSteps } from '@/components/emergency/GasSmellSteps';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { useWords } from '@/hooks/use-words';
import { openEmergencySheet } from '@/stores/overlays';

function CallButton() {
  const { t } = useWords();
  return (
    <Button kind="danger" icon="call" label={t('emergency.getHelp')} onPress={openEmergencySheet} />
  );
}

/** Stands between choosing a gas leak and writing about it. */
export function CallFirst({ onBack, onWrite }: { onBack: () => void; onWrite: () => void }) {
  const { t } = useWords();
  return (
    <Screen title={t('complaints.category.gas_leak')} onBack={onBack} footer={<CallButton />}>
      <Message
        icon="call-outline"
        tone="red"
        title={t('complaints.leak.title')}
        body={t('complaints.leak.body')}
      />
      <GasSmellSteps />
      <Button kind="tonal" label={t('complaints.leak.write')} onPress={onWrite} />
    </Screen>
  );
}

export function LeakReminder() {
  const { t } = useWords();
  return (
    <Notice tone="red" body={t('complaints.leak.reminder')}>
      <CallButton />
    </Notice>
  );
}
