import { AccountScreen } from '@/components/accounts/AccountScreen';
import { ChangeContactScreen } from '@/components/contacts/ChangeContactScreen';
import { useContacts } from '@/hooks/contacts/use-contacts';

function ChangeAccountContact({ customerNo }: { customerNo: string }) {
  return <ChangeContactScreen customerNo={customerNo} present={useContacts(customerNo).data} />;
}

export default function ChangeAccountContactScreen() {
  return (
    <AccountScreen isForOwner>
      {({ customerNo }) => <ChangeAccountContact customerNo={customerNo} />}
    </AccountScreen>
  );
}
