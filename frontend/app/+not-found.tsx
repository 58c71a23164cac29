import { NothingHere } from '@/components/shell/NothingHere';
import { Screen } from '@/components/shell/Screen';

export default function NotFoundScreen() {
  return (
    <Screen>
      <NothingHere />
    </Screen>
  );
}
