import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useReadingDraft } from '@/hooks/readings/use-reading-draft';
import { openComplaintForm } from '@/lib/complaint-links';

import { useComplaintDraft } from './use-complaint-draft';

/** Turns a reading that was refused as too low into a complaint about the latest bill. */
export function useReadingComplaint(customerNo: string) {
  const reading = useReadingDraft(customerNo);
  const account = useAccounts().data?.find((each) => each.customerNo === customerNo);
  const { typed, photo } = reading.values;
  const start = {
    customerNo,
    category: 'meter',
    reading: typed.trim(),
    ...(account?.latestBill && { about: account.latestBill.billNo }),
  };
  const complaint = useComplaintDraft(start);

  return () => {
    // The photo moves across, since a file that two drafts shared would be deleted by either.
    if (photo && !complaint.values.photo) {
      complaint.change({ photo });
      reading.change({ photo: null });
    }
    openComplaintForm(start);
  };
}
