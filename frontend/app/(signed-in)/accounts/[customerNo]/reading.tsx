import { AccountScreen } from '@/components/accounts/AccountScreen';
import { ReadingFlow } from '@/components/readings/ReadingFlow';

export default function ReadingScreen() {
  return <AccountScreen isForOwner>{(account) => <ReadingFlow account={account} />}</AccountScreen>;
}
