import type { ContactKind } from '@neeljyot/domain/contracts/people';

import type { Wording } from '../messages';
import { Refusal } from '../refusal';

// An old number may be a stranger's by now, so these give neither the new contact nor the account.
const ending = (customerNo: string) => customerNo.slice(-4);

export const accountContactChanged = (customerNo: string): Wording => ({
  template: 'contact_changed',
  subject: {
    en: "Your gas account's contact has changed",
    gu: 'તમારા ગેસ ખાતાનો સંપર્ક બદલાયો છે',
    hi: 'आपके गैस खाते का संपर्क बदल गया है',
  },
  text: {
    en: `Neeljyot: this is no longer the contact for the gas account ending ${ending(customerNo)}. If you did not expect this, call the gas company.`,
    gu: `નીલજ્યોત: છેલ્લા આંકડા ${ending(customerNo)} વાળા ગેસ ખાતા માટે હવે આ સંપર્ક નોંધાયેલો નથી. આ તમારી જાણ બહાર થયું હોય તો ગેસ કંપનીને ફોન કરો.`,
    hi: `नीलज्योत: आखिरी अंक ${ending(customerNo)} वाले गैस खाते के लिए अब यह संपर्क दर्ज नहीं है। अगर यह आपकी जानकारी के बिना हुआ है, तो गैस कंपनी को फ़ोन करें।`,
  },
});

export const signInChanged: Wording = {
  template: 'sign_in_changed',
  subject: {
    en: 'Your Neeljyot sign-in has changed',
    gu: 'તમારું નીલજ્યોત સાઇન ઇન બદલાયું છે',
    hi: 'आपका नीलज्योत साइन इन बदल गया है',
  },
  text: {
    en: 'Your Neeljyot sign-in has moved from this contact to another. If you did not do this, call the gas company.',
    gu: 'તમારું નીલજ્યોત સાઇન ઇન આ સંપર્ક પરથી બીજા પર ખસેડાયું છે. આ તમે ન કર્યું હોય તો ગેસ કંપનીને ફોન કરો.',
    hi: 'आपका नीलज्योत साइन इन इस संपर्क से हटाकर दूसरे पर कर दिया गया है। अगर यह आपने नहीं किया, तो गैस कंपनी को फ़ोन करें।',
  },
};

export const readyToLink = (customerNo: string): Wording => ({
  template: 'ready_to_link',
  subject: {
    en: 'Your gas account is ready to link',
    gu: 'તમારું ગેસ ખાતું જોડવા માટે તૈયાર છે',
    hi: 'आपका गैस खाता जोड़ने के लिए तैयार है',
  },
  text: {
    en: `This is now the registered mobile of the gas account ending ${ending(customerNo)}. You can link the account in the Neeljyot app.`,
    gu: `છેલ્લા આંકડા ${ending(customerNo)} વાળા ગેસ ખાતામાં હવે આ મોબાઇલ નોંધાયો છે. તમે નીલજ્યોત ઍપમાં ખાતું જોડી શકો છો.`,
    hi: `आखिरी अंक ${ending(customerNo)} वाले गैस खाते में अब यह मोबाइल दर्ज है। आप नीलज्योत ऐप में खाता जोड़ सकते हैं।`,
  },
});

export const sameContact = (field: ContactKind) =>
  new Refusal(
    400,
    'same_contact',
    {
      en: 'That is the one already saved. Enter the new one.',
      gu: 'આ તો પહેલેથી સાચવેલું છે. નવું લખો.',
      hi: 'यह तो पहले से दर्ज है। नया लिखें।',
    },
    { field },
  );

export const contactTaken = (field: ContactKind) =>
  new Refusal(
    409,
    'contact_taken',
    {
      en: 'Another user signs in with this, so it cannot be your sign-in too. Nothing was changed.',
      gu: 'આનાથી બીજું કોઈ સાઇન ઇન કરે છે, તેથી તે તમારું સાઇન ઇન બની શકે નહીં. કંઈ બદલાયું નથી.',
      hi: 'इससे कोई और साइन इन करता है, इसलिए यह आपका साइन इन नहीं बन सकता। कुछ नहीं बदला गया।',
    },
    { field },
  );
