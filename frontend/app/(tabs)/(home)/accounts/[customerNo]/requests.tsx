import { AccountScreen } from '@/components/accounts/AccountScreen';
import { RequestList } from '@/components/requests/RequestList';

export default function RequestsScreen() {
  return <AccountScreen isForOwner>{(account) => <RequestList account={account} />}</AccountScreen>;
}
