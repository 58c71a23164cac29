import { dateFormats } from '@neeljyot/domain/date-format';
import type { IsoDate } from '@neeljyot/domain/dates';
import type { Language } from '@neeljyot/domain/language';
import { formatMoney, toRupees, type Paise } from '@neeljyot/domain/money';
import { FURTHEST_PREFERRED_DAY } from '@neeljyot/domain/requests';

import type { Wording } from '../messages';
import { Refusal } from '../refusal';

export function visitMessage(reference: string, date: IsoDate): Wording {
  const day = (language: Language) => dateFormats(language).weekday(date);
  return {
    template: 'visit',
    subject: { en: 'Your Neeljyot visit', gu: 'નીલજ્યોતની મુલાકાત', hi: 'नीलज्योत की विज़िट' },
    text: {
      en: `A Neeljyot fitter will visit on ${day('en')} for your request ${reference}. Please have an adult at the premises.`,
      gu: `તમારી વિનંતી ${reference} માટે નીલજ્યોતના ફિટર ${day('gu')}ના રોજ આવશે. કૃપા કરીને કોઈ પુખ્ત વ્યક્તિ હાજર રહે.`,
      hi: `आपके अनुरोध ${reference} के लिए नीलज्योत के फ़िटर ${day('hi')} को आएँगे। कृपया कोई वयस्क मौजूद रहे।`,
    },
  };
}

export const alreadyOpen = (existingId: string) =>
  new Refusal(
    409,
    'already_open',
    {
      en: 'You already have an open request for this service.',
      gu: 'આ સેવા માટે તમારી એક વિનંતી પહેલેથી ચાલુ છે.',
      hi: 'इस सेवा के लिए आपका एक अनुरोध पहले से चल रहा है।',
    },
    { existingId },
  );

export const dateOutOfReach = () =>
  new Refusal(
    400,
    'date_out_of_range',
    {
      en: `Choose a day from tomorrow to ${FURTHEST_PREFERRED_DAY} days from now.`,
      gu: `આવતીકાલથી ${FURTHEST_PREFERRED_DAY} દિવસ સુધીનો કોઈ દિવસ પસંદ કરો.`,
      hi: `कल से अगले ${FURTHEST_PREFERRED_DAY} दिनों तक का कोई दिन चुनें।`,
    },
    { field: 'preferredDate' },
  );

export const notOffered = () =>
  new Refusal(409, 'not_offered', {
    en: 'This service is not offered for your account just now.',
    gu: 'તમારા ખાતા માટે આ સેવા હાલ ઉપલબ્ધ નથી.',
    hi: 'आपके खाते के लिए यह सेवा अभी उपलब्ध नहीं है।',
  });

export const feeChanged = (fee: Paise) =>
  new Refusal(
    409,
    'fee_changed',
    {
      en: `The fee is now ${formatMoney(fee)}. Please check it before you pay.`,
      gu: `ફી હવે ${formatMoney(fee)} છે. ચૂકવતાં પહેલાં કૃપા કરીને જોઈ લો.`,
      hi: `शुल्क अब ${formatMoney(fee)} है। भुगतान से पहले कृपया देख लें।`,
    },
    { fee: toRupees(fee) },
  );

export const tooLateToChange = () =>
  new Refusal(409, 'too_late_to_change', {
    en: 'This request can no longer be changed in the app.',
    gu: 'આ વિનંતીમાં હવે ઍપમાંથી ફેરફાર થઈ શકે તેમ નથી.',
    hi: 'यह अनुरोध अब ऐप से बदला नहीं जा सकता।',
  });
