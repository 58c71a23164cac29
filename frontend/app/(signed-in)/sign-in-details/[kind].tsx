import { ChangeContactScreen } from '@/components/contacts/ChangeContactScreen';
import { useMe } from '@/hooks/auth/use-me';

export default function ChangeSignInScreen() {
  return <ChangeContactScreen present={useMe().data} />;
}
