import { formatMoney, toRupees, type Paise } from '@neeljyot/domain/money';

import type { Wording } from '../messages';
import { Refusal } from '../refusal';

export function receiptMessage(paid: {
  amount: Paise;
  customerNo: string;
  receiptNo: string;
}): Wording {
  const { customerNo, receiptNo } = paid;
  const amount = formatMoney(paid.amount);
  return {
    template: 'receipt',
    subject: {
      en: `Your Neeljyot receipt ${receiptNo}`,
      gu: `તમારી નીલજ્યોત રસીદ ${receiptNo}`,
      hi: `आपकी नीलज्योत रसीद ${receiptNo}`,
    },
    text: {
      en: `Neeljyot has received ${amount} for customer number ${customerNo}. Receipt ${receiptNo}. Thank you.`,
      gu: `ગ્રાહક નંબર ${customerNo} માટે નીલજ્યોતને ${amount} મળ્યા છે. રસીદ ${receiptNo}. આભાર.`,
      hi: `ग्राहक नंबर ${customerNo} के लिए नीलज्योत को ${amount} मिल गए हैं। रसीद ${receiptNo}। धन्यवाद।`,
    },
  };
}

export const paymentPending = (paymentId?: string) =>
  new Refusal(
    409,
    'payment_pending',
    {
      en: 'A payment for this is waiting for the bank. Please wait for its result.',
      gu: 'આ માટેની એક ચુકવણી બેંકના જવાબની રાહમાં છે. કૃપા કરીને તેના પરિણામની રાહ જુઓ.',
      hi: 'इसका एक भुगतान बैंक के जवाब के इंतज़ार में है। कृपया उसके नतीजे का इंतज़ार करें।',
    },
    { paymentId },
  );

export const nothingDue = () =>
  new Refusal(409, 'nothing_due', {
    en: 'Nothing is due on this account now.',
    gu: 'આ ખાતામાં હવે કોઈ રકમ બાકી નથી.',
    hi: 'इस खाते पर अब कुछ भी बकाया नहीं है।',
  });

export const duesChanged = (due: Paise) =>
  new Refusal(
    409,
    'dues_changed',
    due === 0
      ? nothingDue().text
      : {
          en: `The amount due has come down to ${formatMoney(due)}. Someone may have just paid.`,
          gu: `બાકી રકમ ઘટીને ${formatMoney(due)} થઈ છે. કદાચ કોઈએ હમણાં જ ચુકવણી કરી છે.`,
          hi: `बकाया राशि घटकर ${formatMoney(due)} हो गई है। शायद किसी ने अभी भुगतान किया है।`,
        },
    { amountDue: toRupees(due) },
  );

export const amountTooLarge = (largest: Paise) =>
  new Refusal(
    400,
    'amount_too_large',
    {
      en: `You can pay up to ${formatMoney(largest)} at a time.`,
      gu: `એક વખતમાં વધુમાં વધુ ${formatMoney(largest)} ચૂકવી શકાય.`,
      hi: `एक बार में अधिकतम ${formatMoney(largest)} का भुगतान कर सकते हैं।`,
    },
    { field: 'amount' },
  );

export const providerUnavailable = () =>
  new Refusal(502, 'provider_unavailable', {
    en: 'The payment service is not answering. No money was taken. Please try again.',
    gu: 'ચુકવણી સેવા જવાબ આપતી નથી. કોઈ પૈસા કપાયા નથી. કૃપા કરીને ફરી પ્રયાસ કરો.',
    hi: 'भुगतान सेवा जवाब नहीं दे रही है। कोई पैसा नहीं कटा। कृपया फिर कोशिश करें।',
  });

export const badSignature = () =>
  new Refusal(400, 'bad_signature', {
    en: 'This notice is not signed by the payment service.',
    gu: 'આ સૂચના પર ચુકવણી સેવાની સહી નથી.',
    hi: 'इस सूचना पर भुगतान सेवा के हस्ताक्षर नहीं हैं।',
  });

export const unknownCustomer = () =>
  new Refusal(
    404,
    'not_found',
    {
      en: 'We could not find that customer number. Please check it against your bill.',
      gu: 'આ ગ્રાહક નંબર અમને મળ્યો નથી. કૃપા કરીને તમારા બિલ સાથે સરખાવી જુઓ.',
      hi: 'यह ग्राहक नंबर हमें नहीं मिला। कृपया अपने बिल से मिला लें।',
    },
    { field: 'customerNo' },
  );

export const noDeviceId = () =>
  new Refusal(400, 'no_device_id', {
    en: 'A look-up needs the X-Device-Id header.',
    gu: 'શોધવા માટે X-Device-Id હેડર જરૂરી છે.',
    hi: 'खोजने के लिए X-Device-Id हेडर ज़रूरी है।',
  });
