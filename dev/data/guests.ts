import type { Context } from '@neeljyot/backend/context';
import { findOrSignUp } from '@neeljyot/backend/services/auth/users';
import { addInvite } from '@neeljyot/backend/services/guests/invite';
import { guestsOf } from '@neeljyot/backend/services/guests/lists';
import { moveInviteTo } from '@neeljyot/backend/services/guests/moves';

const MOTHER = '9825067890';
const LANDLORD = '9898054321';

const SAMPLE_GUESTS = [
  { owner: MOTHER, customerNo: '5004511220', target: '9825012345', hasAccepted: true },
  { owner: LANDLORD, customerNo: '5002100101', target: '9824401101', hasAccepted: true },
  { owner: LANDLORD, customerNo: '5002100101', target: 'nisha.mehta@example.com' },
  { owner: LANDLORD, customerNo: '5002100102', target: '9824401102', hasAccepted: true },
  { owner: LANDLORD, customerNo: '5002100201', target: '9824401201' },
];

export async function inviteSampleGuests(ctx: Context) {
  const idOf = async (contact: string) => (await findOrSignUp(ctx, contact, 'en')).user.id;
  for (const { owner, customerNo, target, hasAccepted } of SAMPLE_GUESTS) {
    const earlier = (await guestsOf(ctx, customerNo)).find((guest) => guest.target === target);
    const id =
      earlier?.id ?? (await addInvite(ctx, { userId: await idOf(owner), customerNo }, target));
    if (hasAccepted) await moveInviteTo(ctx, await idOf(target), id, 'accepted');
  }
}
