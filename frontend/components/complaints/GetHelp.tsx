import type { ComplaintCategory } from '@neeljyot/domain/complaints';

import { RowsCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { LinkRow } from '@/components/ui/Row';
import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useWords } from '@/hooks/use-words';
import { openComplaintForm } from '@/lib/complaint-links';

interface Props {
  category: ComplaintCategory;
  /** A payment or a service request. */
  subject: { customerNo: string; reference: string };
}

/** A complaint with the reference filled in or, for anyone but the owner, what to do instead. */
export function GetHelp({ category, subject: { customerNo, reference } }: Props) {
  const { t } = useWords();
  const accounts = useAccounts();
  if (accounts.isLoading) return null;

  if (!accounts.data?.some((each) => each.customerNo === customerNo && each.role === 'owner')) {
    return (
      <Notice
        tone="grey"
        icon="help-circle-outline"
        title={t('complaints.help.question')}
        body={t('complaints.help.notOwner', { reference })}
      />
    );
  }
  return (
    <RowsCard>
      <LinkRow
        icon="help-circle-outline"
        label={t('complaints.help.get')}
        spokenLabel={t('complaints.help.get')}
        hint={t('complaints.help.hint')}
        onPress={() => openComplaintForm({ customerNo, category, about: reference })}
      />
    </RowsCard>
  );
}
