import { CODE_RULES } from '@neeljyot/domain/contracts/auth';

import type { Wording } from '../messages';
import { Refusal } from '../refusal';

const { minutesValid } = CODE_RULES;

// A code says what it unlocks, so that nobody is talked into reading one out for something else.
const PURPOSES = {
  sign_in: { en: 'sign in', gu: 'સાઇન ઇન કરવા', hi: 'साइन इन करने' },
  link: { en: 'link your gas account', gu: 'ગેસ ખાતું જોડવા', hi: 'गैस खाता जोड़ने' },
  contact: { en: 'confirm this contact', gu: 'આ સંપર્કની ખાતરી કરવા', hi: 'इस संपर्क की पुष्टि करने' },
};
export type CodePurpose = keyof typeof PURPOSES;

export const codeMessage = (purpose: CodePurpose, code: string): Wording => ({
  template: `${purpose}_code`,
  subject: { en: 'Your Neeljyot code', gu: 'તમારો નીલજ્યોત કોડ', hi: 'आपका नीलज्योत कोड' },
  text: {
    en: `${code} is your Neeljyot code to ${PURPOSES[purpose].en}. It works for ${minutesValid} minutes. Never share it.`,
    gu: `${code} એ ${PURPOSES[purpose].gu} માટેનો તમારો નીલજ્યોત કોડ છે. તે ${minutesValid} મિનિટ ચાલશે. કોઈને ન આપો.`,
    hi: `${code} ${PURPOSES[purpose].hi} के लिए आपका नीलज्योत कोड है। यह ${minutesValid} मिनट चलेगा। किसी को न बताएँ।`,
  },
});

export const badSession = () =>
  new Refusal(401, 'bad_session', {
    en: 'Please sign in again.',
    gu: 'કૃપા કરીને ફરી સાઇન ઇન કરો.',
    hi: 'कृपया फिर से साइन इन करें।',
  });

export const wrongCode = (attemptsLeft: number) =>
  new Refusal(
    400,
    'wrong_code',
    attemptsLeft === 0
      ? {
          en: 'That code is wrong, and no tries are left. Please ask for a new code.',
          gu: 'આ કોડ ખોટો છે અને હવે કોઈ પ્રયાસ બાકી નથી. કૃપા કરીને નવો કોડ મંગાવો.',
          hi: 'यह कोड गलत है और अब कोई प्रयास बाकी नहीं है। कृपया नया कोड मँगाएँ।',
        }
      : {
          en: `That code is wrong. You have ${attemptsLeft === 1 ? '1 try' : `${attemptsLeft} tries`} left.`,
          gu: `આ કોડ ખોટો છે. હજી ${attemptsLeft} પ્રયાસ બાકી છે.`,
          hi: `यह कोड गलत है। अभी ${attemptsLeft} प्रयास बाकी ${attemptsLeft === 1 ? 'है' : 'हैं'}।`,
        },
    { attemptsLeft, field: 'code' },
  );

export const spentCode = () =>
  new Refusal(
    400,
    'code_expired',
    {
      en: 'That code no longer works. Please ask for a new code.',
      gu: 'આ કોડ હવે ચાલતો નથી. કૃપા કરીને નવો કોડ મંગાવો.',
      hi: 'यह कोड अब काम नहीं करता। कृपया नया कोड मँगाएँ।',
    },
    { attemptsLeft: 0, field: 'code' },
  );

export const codeJustSent = (seconds: number) =>
  new Refusal(
    429,
    'code_just_sent',
    {
      en: `A code was just sent. You can ask for another in ${seconds} s.`,
      gu: `કોડ હમણાં જ મોકલાયો છે. ${seconds} સેકન્ડ પછી બીજો મંગાવી શકશો.`,
      hi: `कोड अभी भेजा गया है। ${seconds} सेकंड बाद दूसरा मँगा सकेंगे।`,
    },
    { retryAfter: seconds },
  );

export const codeNotSent = () =>
  new Refusal(502, 'code_not_sent', {
    en: 'We could not send the code. Please try again.',
    gu: 'અમે કોડ મોકલી શક્યા નથી. કૃપા કરીને ફરી પ્રયાસ કરો.',
    hi: 'हम कोड नहीं भेज सके। कृपया फिर कोशिश करें।',
  });
