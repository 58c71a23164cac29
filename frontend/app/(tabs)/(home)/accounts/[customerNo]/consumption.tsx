import type { Account } from '@neeljyot/domain/contracts/accounts';

import { AccountScreen } from '@/components/accounts/AccountScreen';
import { ConsumptionReport } from '@/components/consumption/ConsumptionReport';
import { Loaded } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { Message } from '@/components/ui/Message';
import { useAccountWords } from '@/hooks/accounts/use-account-words';
import { useConsumption } from '@/hooks/consumption/use-consumption';
import { useWords } from '@/hooks/use-words';

function Consumption({ account }: { account: Account }) {
  const { t } = useWords();
  const { placeOf } = useAccountWords();
  const consumption = useConsumption(account.customerNo);

  return (
    <Screen title={t('consumption.title')} subtitle={placeOf(account)} isRefreshable>
      <Loaded query={consumption}>
        {(history) =>
          history.length > 0 ? (
            <ConsumptionReport account={account} history={history} />
          ) : (
            <Message
              icon="bar-chart-outline"
              title={t('consumption.empty')}
              body={t('consumption.emptyBody')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

export default function ConsumptionScreen() {
  return <AccountScreen>{(account) => <Consumption account={account} />}</AccountScreen>;
}
