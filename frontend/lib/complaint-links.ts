import type { Complaint } from '@neeljyot/domain/contracts/complaints';
import { router, type Href } from 'expo-router';

import { useSession } from '@/stores/session';

/**
 * What the screen that leads to the form already knows. `about` is a reference, and `reading` one
 * that was refused as too low. Without a `customerNo` the complaint is about CNG.
 */
export type ComplaintStart = Partial<
  Record<'customerNo' | 'category' | 'about' | 'stationId' | 'reading', string>
>;

/** The account names the saved list that the complaint is read from. */
export const complaintHref = ({ id, customerNo }: Pick<Complaint, 'id' | 'customerNo'>) =>
  `/complaints/${id}${customerNo ? `?customerNo=${customerNo}` : ''}` as const;

export const complaintFormHref = (start: ComplaintStart) =>
  `/complaints/new?${new URLSearchParams(start).toString()}` as const;

/** A visitor signs in on the way. */
function openSignedIn(next: Href & string) {
  router.navigate(useSession.getState().token ? next : { pathname: '/sign-in', params: { next } });
}

export const openComplaintForm = (start: ComplaintStart) => openSignedIn(complaintFormHref(start));

export const openCngComplaints = () => openSignedIn('/complaints');
