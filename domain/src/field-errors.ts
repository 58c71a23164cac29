import type { Language, Translated } from './language';

// Schemas name one of these as their error, so a form and the server say the same thing.
const FIELD_ERRORS = {
  invalid: {
    en: 'This is not valid. Please check it.',
    gu: 'આ માન્ય નથી. કૃપા કરીને તપાસો.',
    hi: 'यह मान्य नहीं है। कृपया जाँच लें।',
  },
  required: { en: 'Please fill this in.', gu: 'કૃપા કરીને આ ભરો.', hi: 'कृपया इसे भरें।' },
  choose: { en: 'Please choose one.', gu: 'કૃપા કરીને એક પસંદ કરો.', hi: 'कृपया एक चुनें।' },
  too_long: {
    en: 'This is too long. Please shorten it.',
    gu: 'આ બહુ લાંબું છે. કૃપા કરીને ટૂંકું કરો.',
    hi: 'यह बहुत लंबा है। कृपया छोटा करें।',
  },
  mobile: {
    en: 'Enter a 10-digit mobile number.',
    gu: '10 આંકડાનો મોબાઇલ નંબર લખો.',
    hi: '10 अंकों का मोबाइल नंबर लिखें।',
  },
  email: {
    en: 'Enter an e-mail address such as name@example.com.',
    gu: 'name@example.com જેવું ઈ-મેઇલ સરનામું લખો.',
    hi: 'name@example.com जैसा ई-मेल पता लिखें।',
  },
  contact: {
    en: 'Enter a 10-digit mobile number or an e-mail address.',
    gu: '10 આંકડાનો મોબાઇલ નંબર અથવા ઈ-મેઇલ સરનામું લખો.',
    hi: '10 अंकों का मोबाइल नंबर या ई-मेल पता लिखें।',
  },
  customer_no: {
    en: 'Enter the 10-digit customer number printed on your bill.',
    gu: 'તમારા બિલ પર છપાયેલો 10 આંકડાનો ગ્રાહક નંબર લખો.',
    hi: 'अपने बिल पर छपा 10 अंकों का ग्राहक नंबर लिखें।',
  },
  code: {
    en: 'Enter all 6 digits of the code.',
    gu: 'કોડના બધા 6 આંકડા લખો.',
    hi: 'कोड के सभी 6 अंक लिखें।',
  },
  amount: {
    en: 'Enter an amount in rupees above zero, such as 1,250.50.',
    gu: 'શૂન્યથી વધુ રકમ રૂપિયામાં લખો, જેમ કે 1,250.50.',
    hi: 'शून्य से अधिक राशि रुपयों में लिखें, जैसे 1,250.50।',
  },
  above_zero: {
    en: 'Enter a number above zero.',
    gu: 'શૂન્યથી મોટી સંખ્યા લખો.',
    hi: 'शून्य से बड़ी संख्या लिखें।',
  },
  reading: {
    en: 'Enter the reading as a whole number, without the red digits.',
    gu: 'રીડિંગ લાલ આંકડા વગર, પૂર્ણ સંખ્યામાં લખો.',
    hi: 'रीडिंग लाल अंकों के बिना, पूर्ण संख्या में लिखें।',
  },
  date: { en: 'Choose a date.', gu: 'તારીખ પસંદ કરો.', hi: 'तारीख चुनें।' },
  pincode: {
    en: 'Enter a 6-digit pincode.',
    gu: '6 આંકડાનો પિનકોડ લખો.',
    hi: '6 अंकों का पिनकोड लिखें।',
  },
  consent: {
    en: 'Please tick the box, so that we may contact you.',
    gu: 'અમે તમારો સંપર્ક કરી શકીએ તે માટે ખાનામાં ટિક કરો.',
    hi: 'हम आपसे संपर्क कर सकें, इसके लिए बॉक्स पर टिक करें।',
  },
} satisfies Record<string, Translated>;

export type FieldError = keyof typeof FIELD_ERRORS;

/** The options that make a zod check fail with one of our messages. */
export const failsWith = (error: FieldError) => ({ error });

/** Words for a zod issue's message. zod's own English becomes the general "not valid". */
export function describeFieldError(message: string | undefined, language: Language): string {
  const known = message !== undefined && Object.hasOwn(FIELD_ERRORS, message);
  return FIELD_ERRORS[known ? (message as FieldError) : 'invalid'][language];
}
