import { dateFormats } from '@neeljyot/domain/date-format';
import type { Language, Translated } from '@neeljyot/domain/language';

import { Refusal } from '../refusal';

/** `{}` marks the place of a value. */
const WORDS = {
  customer: { en: 'Customer', gu: 'ગ્રાહક', hi: 'ग्राहक' },
  customerNo: { en: 'Customer number', gu: 'ગ્રાહક નંબર', hi: 'ग्राहक नंबर' },
  reference: { en: 'Reference', gu: 'સંદર્ભ નંબર', hi: 'संदर्भ नंबर' },
  period: { en: 'Period', gu: 'સમયગાળો', hi: 'अवधि' },
  amount: { en: 'Amount', gu: 'રકમ', hi: 'राशि' },
  billFor: { en: 'Bill for {}', gu: '{} નું બિલ', hi: '{} का बिल' },

  connection: { en: 'Connection', gu: 'કનેક્શન', hi: 'कनेक्शन' },
  domestic: { en: 'Domestic', gu: 'ઘરવપરાશ', hi: 'घरेलू' },
  commercial: { en: 'Commercial', gu: 'વ્યાપારી', hi: 'व्यावसायिक' },
  industrial: { en: 'Industrial', gu: 'ઔદ્યોગિક', hi: 'औद्योगिक' },
  noncommercial: { en: 'Non-commercial', gu: 'બિન-વ્યાપારી', hi: 'गैर-व्यावसायिक' },
  yhs: { en: 'YHS', gu: 'YHS', hi: 'YHS' },

  app: { en: 'In the app', gu: 'ઍપમાં', hi: 'ऐप में' },
  quickpay: { en: 'Quick Pay', gu: 'ઝડપી ચુકવણી', hi: 'तुरंत भुगतान' },
  counter: { en: 'Counter or bank', gu: 'કાઉન્ટર કે બેંક', hi: 'काउंटर या बैंक' },

  gasBill: { en: 'Gas bill', gu: 'ગેસ બિલ', hi: 'गैस बिल' },
  billNo: { en: 'Bill number', gu: 'બિલ નંબર', hi: 'बिल नंबर' },
  issuedOn: { en: 'Bill date', gu: 'બિલની તારીખ', hi: 'बिल की तारीख' },
  dueDate: { en: 'Due date', gu: 'છેલ્લી તારીખ', hi: 'अंतिम तारीख' },
  billTotal: { en: 'Bill total', gu: 'બિલની કુલ રકમ', hi: 'बिल की कुल राशि' },
  paidSoFar: { en: 'Paid so far', gu: 'અત્યાર સુધી ચૂકવ્યા', hi: 'अब तक चुकाया' },
  earlierDues: { en: 'Earlier dues', gu: 'અગાઉની બાકી રકમ', hi: 'पिछला बकाया' },
  toPay: { en: 'Left to pay', gu: 'ચૂકવવાના બાકી', hi: 'चुकाना बाकी' },
  unpaid: { en: 'Unpaid', gu: 'બાકી', hi: 'बकाया' },
  part: { en: 'Part paid', gu: 'થોડું ચૂકવાયું', hi: 'कुछ चुकाया' },
  paid: { en: 'Paid', gu: 'ચૂકવાયું', hi: 'चुकाया गया' },
  overdue: { en: 'Overdue', gu: 'મુદત વીતી', hi: 'तारीख निकल गई' },
  cancelled: { en: 'Cancelled', gu: 'રદ', hi: 'रद्द' },
  payBy: { en: 'Please pay by {}.', gu: '{} સુધીમાં ચૂકવી દેશો.', hi: 'कृपया {} तक भुगतान करें।' },
  wasDue: { en: 'It was due on {}.', gu: 'છેલ્લી તારીખ {} હતી.', hi: 'अंतिम तारीख {} थी।' },
  nothingToPay: {
    en: 'There is nothing to pay on this bill.',
    gu: 'આ બિલ પર કંઈ ચૂકવવાનું નથી.',
    hi: 'इस बिल पर कुछ नहीं चुकाना है।',
  },
  replacedBy: {
    en: 'Bill {} has replaced this one.',
    gu: 'આની જગ્યાએ બિલ {} આવ્યું છે.',
    hi: 'इसकी जगह बिल {} आ गया है।',
  },
  meter: { en: 'Meter reading', gu: 'મીટર રીડિંગ', hi: 'मीटर रीडिंग' },
  ownMeter: {
    en: 'Meter reading, sent in the app',
    gu: 'મીટર રીડિંગ, ઍપમાં મોકલેલું',
    hi: 'मीटर रीडिंग, ऐप में भेजी गई',
  },
  opening: { en: 'Opening', gu: 'અગાઉનું', hi: 'पिछली' },
  closing: { en: 'Closing', gu: 'હાલનું', hi: 'मौजूदा' },
  used: { en: 'Used', gu: 'વપરાશ', hi: 'खपत' },
  scmMeans: {
    en: 'SCM is a standard cubic metre of gas.',
    gu: 'SCM એટલે સ્ટાન્ડર્ડ ક્યુબિક મીટર ગેસ.',
    hi: 'SCM यानी स्टैंडर्ड क्यूबिक मीटर गैस।',
  },
  recentUse: { en: 'Consumption, in SCM', gu: 'વપરાશ, SCM માં', hi: 'खपत, SCM में' },
  charges: { en: 'Charges', gu: 'ચાર્જ', hi: 'शुल्क' },
  payments: { en: 'Paid on this bill', gu: 'આ બિલ પર ચૂકવેલી રકમ', hi: 'इस बिल पर भुगतान' },
  fromCredit: {
    en: 'From the account’s credit',
    gu: 'ખાતામાં જમા રકમમાંથી',
    hi: 'खाते में जमा राशि से',
  },
  howToPay: { en: 'How to pay', gu: 'કેવી રીતે ચૂકવશો', hi: 'भुगतान कैसे करें' },
  howToPayBody: {
    en: 'Pay in the Neeljyot app. Quick Pay needs only the customer number, and no sign-in.',
    gu: 'નીલજ્યોત ઍપમાં ચૂકવો. ઝડપી ચુકવણી માટે ફક્ત ગ્રાહક નંબર જોઈએ, સાઇન ઇન નહીં.',
    hi: 'नीलज्योत ऐप में भुगतान करें। तुरंत भुगतान के लिए केवल ग्राहक नंबर चाहिए, साइन इन नहीं।',
  },
  smellGas: { en: 'Smell gas?', gu: 'ગેસની ગંધ આવે છે?', hi: 'गैस की गंध आ रही है?' },
  smellGasBody: {
    en: 'Close the valve, open the windows and touch no switch. Go outside, then call 112.',
    gu: 'વાલ્વ બંધ કરો, બારીઓ ખોલો, કોઈ સ્વિચને અડશો નહીં. બહાર જઈને 112 પર ફોન કરો.',
    hi: 'वाल्व बंद करें, खिड़कियाँ खोलें, कोई स्विच न छुएँ। बाहर जाकर 112 पर फ़ोन करें।',
  },

  receipt: { en: 'Receipt', gu: 'રસીદ', hi: 'रसीद' },
  receiptNo: { en: 'Receipt number', gu: 'રસીદ નંબર', hi: 'रसीद नंबर' },
  received: { en: 'Received with thanks', gu: 'રકમ મળી છે, આભાર', hi: 'राशि मिल गई, धन्यवाद' },
  paidOn: { en: 'Paid on', gu: 'ચૂકવ્યા તારીખ', hi: 'भुगतान की तारीख' },
  paidThrough: { en: 'How it was paid', gu: 'ચુકવણીની રીત', hi: 'भुगतान का तरीका' },
  appliedTo: { en: 'Applied to', gu: 'ક્યાં જમા થયું', hi: 'कहाँ जमा हुआ' },
  advance: { en: 'Advance', gu: 'એડવાન્સ', hi: 'अग्रिम' },
  gasDues: { en: 'Gas bills', gu: 'ગેસનાં બિલ', hi: 'गैस के बिल' },
  total: { en: 'Total', gu: 'કુલ', hi: 'कुल' },
  request: { en: 'Service request {}', gu: 'સેવા વિનંતી {}', hi: 'सेवा अनुरोध {}' },
  refund: { en: 'Refund', gu: 'રિફંડ', hi: 'रिफ़ंड' },
  refund_pending: {
    en: 'This fee is on its way back to the payer.',
    gu: 'આ ફી ચૂકવનારને પરત થઈ રહી છે.',
    hi: 'यह शुल्क भुगतान करने वाले को लौटाया जा रहा है।',
  },
  refund_refunded: {
    en: 'This fee has been refunded.',
    gu: 'આ ફી પરત કરી દીધી છે.',
    hi: 'यह शुल्क लौटा दिया गया है।',
  },
  refund_failed: {
    en: 'The refund is delayed. Our office will arrange it.',
    gu: 'રિફંડમાં મોડું થયું છે. અમારી ઑફિસ તેની વ્યવસ્થા કરશે.',
    hi: 'रिफ़ंड में देर हुई है। हमारा दफ़्तर इसका इंतज़ाम करेगा।',
  },

  statement: { en: 'Statement of account', gu: 'ખાતાનું સ્ટેટમેન્ટ', hi: 'खाते का स्टेटमेंट' },
  financialYear: { en: 'Financial year {}', gu: 'નાણાકીય વર્ષ {}', hi: 'वित्त वर्ष {}' },
  date: { en: 'Date', gu: 'તારીખ', hi: 'तारीख' },
  particulars: { en: 'Particulars', gu: 'વિગત', hi: 'विवरण' },
  charged: { en: 'Charged', gu: 'ઉધાર', hi: 'देय' },
  credited: { en: 'Credited', gu: 'જમા', hi: 'जमा' },
  balance: { en: 'Balance', gu: 'બાકી', hi: 'शेष' },
  openingBalance: { en: 'Opening balance', gu: 'શરૂઆતની બાકી', hi: 'शुरुआती शेष' },
  closingBalance: { en: 'Closing balance', gu: 'આખરની બાકી', hi: 'अंतिम शेष' },
  payment: { en: 'Payment', gu: 'ચુકવણી', hi: 'भुगतान' },
  billCancelled: { en: 'Bill for {} cancelled', gu: '{} નું બિલ રદ', hi: '{} का बिल रद्द' },
  statementNote: {
    en: 'A balance with a minus sign is an advance. Service fees are not part of this statement.',
    gu: 'ઓછાની નિશાનીવાળી બાકી એટલે એડવાન્સ. સેવા ફી આ સ્ટેટમેન્ટમાં ગણી નથી.',
    hi: 'माइनस के निशान वाला शेष अग्रिम है। सेवा शुल्क इस स्टेटमेंट में शामिल नहीं हैं।',
  },
} satisfies Record<string, Translated>;

/** Text and dates in a document's language. */
export function wordsIn(language: Language) {
  return {
    say: (key: keyof typeof WORDS, value = '') => WORDS[key][language].replace('{}', () => value),
    dates: dateFormats(language),
  };
}
export type Words = ReturnType<typeof wordsIn>;

export const noReceipt = () =>
  new Refusal(409, 'no_receipt', {
    en: 'There is a receipt only once a payment has been received.',
    gu: 'ચુકવણી મળી જાય પછી જ રસીદ બને છે.',
    hi: 'भुगतान मिलने के बाद ही रसीद बनती है।',
  });

export const noStatement = () =>
  new Refusal(404, 'no_statement', {
    en: 'There is no statement for that year.',
    gu: 'તે વર્ષનું કોઈ સ્ટેટમેન્ટ નથી.',
    hi: 'उस वर्ष का कोई स्टेटमेंट नहीं है।',
  });
