import type { Backend } from './backend';
import { givenUser, newMobile } from './given';

export const invite = (owner, { customerNo }, target = newMobile()) =>
  owner.post('/guests/invite', { customerNo, target });

/** A guest who came in as real ones do, so the owner's list has them. */
export async function givenInvitedGuest(backend: Backend, owner, account, guest = undefined) {
  guest ??= await givenUser(backend);
  const inviteId = (await invite(owner, account, guest.contact)).body.id;
  const { status } = await guest.patch(`/guests/${inviteId}`, { status: 'accepted' });
  if (status !== 200) throw new Error(`The invitation was not accepted: ${status}`);
  return { ...guest, inviteId };
}
