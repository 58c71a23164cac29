import type { Account } from '@neeljyot/domain/contracts/accounts';
import { formatMoney } from '@neeljyot/domain/money';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PayButton } from '@/components/payments/PayButton';
import { cardSurface } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Stack, WithButton, Wrap } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { LinkRow } from '@/components/ui/Row';
import { colours } from '@/constants/colours';
import { space } from '@/constants/layout';
import { SEGMENT_ICONS } from '@/constants/looks';
import { useAccountWords } from '@/hooks/accounts/use-account-words';
import { useWords } from '@/hooks/use-words';

import { DuePill } from './DuePill';

export function AccountCard({ account }: { account: Account }) {
  const { t } = useWords();
  const { placeOf, kindAndNumberOf } = useAccountWords();
  const { customerNo, outstanding, pendingPayment } = account;
  const hasAction = outstanding > 0 || Boolean(pendingPayment);

  return (
    <View role="listitem" style={cardSurface}>
      <LinkRow
        icon={SEGMENT_ICONS[account.segment]}
        label={placeOf(account)}
        hint={kindAndNumberOf(account)}
        onPress={() => router.navigate(`/accounts/${customerNo}`)}
      />
      <WithButton
        gap="md"
        button={hasAction && <PayButton account={account} isBrief />}
        style={styles.dues}
      >
        <Stack gap="xs">
          <Figure variant="heading">
            {outstanding > 0 ? formatMoney(outstanding) : t('accounts.noDues')}
          </Figure>
          <Wrap gap="xs">
            <DuePill account={account} />
            <Pill tone="grey" label={t(`common.role.${account.role}`)} />
          </Wrap>
        </Stack>
      </WithButton>
    </View>
  );
}

const styles = StyleSheet.create({
  dues: {
    marginHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.lg,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
});
