import { formatContact } from '@neeljyot/domain/contact';
import { CONTACT_KINDS, type ContactKind } from '@neeljyot/domain/contracts/people';

import { RowsCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/Row';
import { useWords } from '@/hooks/use-words';

const ICONS = { mobile: 'phone-portrait-outline', email: 'mail-outline' } as const;

interface Props {
  caption: string;
  contacts: Record<ContactKind, string | null>;
  onChange: (kind: ContactKind) => void;
}

export function ContactsCard({ caption, contacts, onChange }: Props) {
  const { t } = useWords();
  return (
    <RowsCard caption={caption}>
      {CONTACT_KINDS.map((kind) => (
        <LinkRow
          key={kind}
          icon={ICONS[kind]}
          label={t(`contacts.kind.${kind}.name`)}
          hint={contacts[kind] ? formatContact(contacts[kind]) : t('contacts.none')}
          actionIcon={contacts[kind] ? 'create-outline' : 'add-circle-outline'}
          onPress={() => onChange(kind)}
        />
      ))}
    </RowsCard>
  );
}
