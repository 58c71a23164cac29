import type { Account } from '@neeljyot/domain/contracts/accounts';

import { SendButton } from '@/components/shell/SendButton';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useUnlinkAccount } from '@/hooks/accounts/use-unlink-account';
import { useWords } from '@/hooks/use-words';

/** The way out of an account: an owner unlinks it, and a guest leaves it. */
export function UnlinkCard({ account }: { account: Account }) {
  const { t } = useWords();
  const { role } = account;
  const { ask, isBusy } = useUnlinkAccount(account);
  return (
    <Card caption={t(`contacts.unlink.${role}.caption`)}>
      <Text colour="secondary">{t(`contacts.unlink.${role}.about`)}</Text>
      <SendButton
        kind="dangerTonal"
        icon={role === 'owner' ? 'unlink-outline' : 'exit-outline'}
        label={t(`contacts.unlink.${role}.label`)}
        isBusy={isBusy}
        onPress={ask}
      />
    </Card>
  );
}
