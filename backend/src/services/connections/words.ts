import { dateFormats } from '@neeljyot/domain/date-format';
import type { IsoDate } from '@neeljyot/domain/dates';
import type { Language, Translated } from '@neeljyot/domain/language';
import type { ConnectionStatus } from '@neeljyot/domain/vocabulary';

import type { Wording } from '../messages';
import { Refusal } from '../refusal';

// Anyone can name any mobile, so nothing that the applicant typed goes into a message.

const subject = { en: 'Your new connection', gu: 'તમારું નવું કનેક્શન', hi: 'आपका नया कनेक्शन' };

const newsOf = (refNo: string): Record<ConnectionStatus, Translated> => ({
  received: {
    en: `Neeljyot has your application for a gas connection. Its reference is ${refNo}. Track it in the app with this mobile.`,
    gu: `ગેસ કનેક્શન માટેની તમારી અરજી નીલજ્યોતને મળી છે. સંદર્ભ નંબર ${refNo} છે. આ મોબાઇલથી ઍપમાં તેની સ્થિતિ જુઓ.`,
    hi: `गैस कनेक्शन का आपका आवेदन नीलज्योत को मिल गया है। संदर्भ नंबर ${refNo} है। इसी मोबाइल से ऐप में उसकी स्थिति देखें।`,
  },
  survey: {
    en: `Neeljyot will survey the premises for your application ${refNo}. We will call you to fix the day.`,
    gu: `તમારી અરજી ${refNo} માટે નીલજ્યોત સ્થળ તપાસ કરશે. દિવસ નક્કી કરવા અમે ફોન કરીશું.`,
    hi: `आपके आवेदन ${refNo} के लिए नीलज्योत जगह की जाँच करेगा। दिन तय करने के लिए हम फ़ोन करेंगे।`,
  },
  approved: {
    en: `Neeljyot has approved your application ${refNo}. We will call you about the fitting.`,
    gu: `નીલજ્યોતે તમારી અરજી ${refNo} મંજૂર કરી છે. ફિટિંગ માટે અમે ફોન કરીશું.`,
    hi: `नीलज्योत ने आपका आवेदन ${refNo} मंज़ूर कर लिया है। फ़िटिंग के लिए हम फ़ोन करेंगे।`,
  },
  installed: {
    en: `The gas connection for your application ${refNo} is installed. Welcome to Neeljyot.`,
    gu: `તમારી અરજી ${refNo} મુજબ ગેસ કનેક્શન લાગી ગયું છે. નીલજ્યોતમાં તમારું સ્વાગત છે.`,
    hi: `आपके आवेदन ${refNo} का गैस कनेक्शन लग गया है। नीलज्योत में आपका स्वागत है।`,
  },
  rejected: {
    en: `Sorry, Neeljyot could not approve your application ${refNo}. The reason is in the app, under New Connection.`,
    gu: `માફ કરશો, નીલજ્યોત તમારી અરજી ${refNo} મંજૂર કરી શક્યું નથી. કારણ ઍપમાં “નવું કનેક્શન”માં જુઓ.`,
    hi: `माफ़ कीजिए, नीलज्योत आपका आवेदन ${refNo} मंज़ूर नहीं कर सका। कारण ऐप में “नया कनेक्शन” में देखें।`,
  },
});

export const statusMessage = (refNo: string, status: ConnectionStatus): Wording => ({
  template: `connection_${status}`,
  subject,
  text: newsOf(refNo)[status],
});

export function surveyDayMessage(refNo: string, date: IsoDate): Wording {
  const day = (language: Language) => dateFormats(language).weekday(date);
  return {
    template: 'connection_survey_day',
    subject,
    text: {
      en: `Neeljyot will survey the premises on ${day('en')} for your application ${refNo}. Please have an adult there.`,
      gu: `તમારી અરજી ${refNo} માટે નીલજ્યોત ${day('gu')}ના રોજ સ્થળ તપાસ કરશે. કૃપા કરીને કોઈ પુખ્ત વ્યક્તિ હાજર રહે.`,
      hi: `आपके आवेदन ${refNo} के लिए नीलज्योत ${day('hi')} को जगह की जाँच करेगा। कृपया कोई वयस्क मौजूद रहे।`,
    },
  };
}

export const noSuchApplication = () =>
  new Refusal(404, 'no_such_application', {
    en: 'No application has this reference and this mobile. Please check both.',
    gu: 'આ સંદર્ભ નંબર અને આ મોબાઇલની કોઈ અરજી નથી. કૃપા કરીને બંને તપાસો.',
    hi: 'इस संदर्भ नंबर और इस मोबाइल का कोई आवेदन नहीं है। कृपया दोनों जाँच लें।',
  });
