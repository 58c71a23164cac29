import { AccountScreen } from '@/components/accounts/AccountScreen';
import { NewRequest } from '@/components/requests/NewRequest';

export default function NewRequestScreen() {
  return <AccountScreen isForOwner>{(account) => <NewRequest account={account} />}</AccountScreen>;
}
