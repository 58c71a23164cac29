import { Points } from '@/components/ui/Points';
import { useWords } from '@/hooks/use-words';

export function GuestRights() {
  const { t } = useWords();
  return (
    <>
      <Points
        caption={t('guests.can.title')}
        icon="checkmark-circle-outline"
        tone="green"
        points={[t('guests.can.see'), t('guests.can.pay')]}
      />
      <Points
        caption={t('guests.cannot.title')}
        icon="close-circle-outline"
        tone="grey"
        points={[t('guests.cannot.contacts'), t('guests.cannot.act')]}
      />
    </>
  );
}
