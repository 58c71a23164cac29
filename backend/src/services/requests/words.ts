import { dateFormats } from '@neeljyot/domain/date-format';
import type { IsoDate } from '@neeljyot/domain/dates';
import type { Language } from '@neeljyot/domain/language';

import type { Wording } from '../messages';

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
