import { RowsCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useWords } from '@/hooks/use-words';
import { usePreferences } from '@/stores/preferences';

const switchNotifications = (notificationsOn: boolean) =>
  void usePreferences.setState({ notificationsOn });

export function NotificationsSwitch() {
  const { t } = useWords();
  const isOn = usePreferences(({ notificationsOn }) => notificationsOn);
  return (
    <RowsCard>
      <SwitchRow
        icon={isOn ? 'notifications-outline' : 'notifications-off-outline'}
        label={t('settings.notifications')}
        hint={isOn ? t('settings.notificationsOn') : t('settings.notificationsOff')}
        value={isOn}
        onChange={switchNotifications}
      />
    </RowsCard>
  );
}
