import { GUEST_RULES } from '@neeljyot/domain/contracts/guests';

import type { Wording } from '../messages';
import { Refusal } from '../refusal';

const { places, daysValid } = GUEST_RULES;
const AT_TARGET = { field: 'target' };

/** The name is the utility's own record, so no word of the message is the sender's. */
export const invitationMessage = (name: string): Wording => ({
  template: 'guest_invitation',
  subject: {
    en: 'You are invited to a gas account',
    gu: 'તમને ગેસ ખાતાનું આમંત્રણ મળ્યું છે',
    hi: 'आपको गैस खाते का निमंत्रण मिला है',
  },
  text: {
    en: `You are invited to see and pay the gas bills of ${name}. To accept, sign in to the Neeljyot app with this contact within ${daysValid} days.`,
    gu: `તમને ${name} નાં ગેસ બિલ જોવા અને ચૂકવવાનું આમંત્રણ છે. સ્વીકારવા માટે ${daysValid} દિવસમાં આ જ સંપર્કથી નીલજ્યોત ઍપમાં સાઇન ઇન કરો.`,
    hi: `आपको ${name} के गैस बिल देखने और चुकाने का निमंत्रण है। स्वीकार करने के लिए ${daysValid} दिन में इसी संपर्क से नीलज्योत ऐप में साइन इन करें।`,
  },
});

export const noPlaceLeft = () =>
  new Refusal(409, 'too_many_guests', {
    en: `An account can have ${places} guests, counting invitations. Remove one first.`,
    gu: `એક ખાતામાં આમંત્રણો સાથે વધુમાં વધુ ${places} મહેમાન હોઈ શકે. પહેલાં એકને દૂર કરો.`,
    hi: `एक खाते में निमंत्रण मिलाकर ${places} अतिथि ही हो सकते हैं। पहले किसी एक को हटाएँ।`,
  });

export const ownContact = () =>
  new Refusal(
    400,
    'own_contact',
    {
      en: "That is your own sign-in. Enter your guest's mobile or e-mail.",
      gu: 'આ તમારું પોતાનું સાઇન ઇન છે. મહેમાનનો મોબાઇલ કે ઈ-મેઇલ લખો.',
      hi: 'यह आपका अपना साइन इन है। अतिथि का मोबाइल या ई-मेल लिखें।',
    },
    AT_TARGET,
  );

export const alreadyGuest = () =>
  new Refusal(
    409,
    'already_guest',
    {
      en: 'This person is already a guest of this account.',
      gu: 'આ વ્યક્તિ પહેલેથી આ ખાતામાં મહેમાન છે.',
      hi: 'यह व्यक्ति पहले से इस खाते में अतिथि है।',
    },
    AT_TARGET,
  );

export const alreadyInvited = () =>
  new Refusal(
    409,
    'already_invited',
    {
      en: 'This person is already invited, and has not answered yet.',
      gu: 'આ વ્યક્તિને આમંત્રણ મોકલાઈ ગયું છે. હજી જવાબ આવ્યો નથી.',
      hi: 'इस व्यक्ति को निमंत्रण भेजा जा चुका है। अभी जवाब नहीं आया है।',
    },
    AT_TARGET,
  );

export const inviteeOnly = () =>
  new Refusal(403, 'invitee_only', {
    en: 'Only the person who was invited can answer.',
    gu: 'જેમને આમંત્રણ મળ્યું છે તે જ જવાબ આપી શકે છે.',
    hi: 'जिन्हें निमंत्रण मिला है, वही जवाब दे सकते हैं।',
  });

export const inviteExpired = () =>
  new Refusal(409, 'invite_expired', {
    en: 'This invitation has expired. Ask the owner for a new one.',
    gu: 'આ આમંત્રણની મુદત પૂરી થઈ છે. માલિક પાસે નવું માગો.',
    hi: 'इस निमंत्रण की अवधि खत्म हो गई है। मालिक से नया माँगें।',
  });

export const inviteEnded = () =>
  new Refusal(409, 'invite_ended', {
    en: 'This invitation was already answered or withdrawn.',
    gu: 'આ આમંત્રણનો જવાબ અપાઈ ગયો છે અથવા તે પાછું ખેંચાયું છે.',
    hi: 'इस निमंत्रण का जवाब दिया जा चुका है या इसे वापस ले लिया गया है।',
  });
