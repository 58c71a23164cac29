import { estimateReading, type Estimate } from '@neeljyot/domain/contracts/readings';
import { dateFormats } from '@neeljyot/domain/date-format';
import type { IsoDate } from '@neeljyot/domain/dates';
import { formatMoney } from '@neeljyot/domain/money';

import { Refusal } from '../refusal';

export const lowReading = (lastReading: number) =>
  new Refusal(
    400,
    'low_reading',
    {
      en: `The reading cannot be lower than the last one, ${lastReading}.`,
      gu: `રીડિંગ છેલ્લા રીડિંગ ${lastReading} કરતાં ઓછું ન હોઈ શકે.`,
      hi: `रीडिंग पिछली रीडिंग ${lastReading} से कम नहीं हो सकती।`,
    },
    { field: 'value', lastReading },
  );

export const highReading = ({ suggestion }: Estimate) =>
  new Refusal(
    400,
    'high_reading',
    {
      en: 'This is far more gas than usual. Please confirm the reading and add a photo of the meter.',
      gu: 'આ વપરાશ સામાન્ય કરતાં ઘણો વધારે છે. કૃપા કરીને રીડિંગની ખાતરી કરો અને મીટરનો ફોટો ઉમેરો.',
      hi: 'यह खपत सामान्य से बहुत ज़्यादा है। कृपया रीडिंग की पुष्टि करें और मीटर की फ़ोटो जोड़ें।',
    },
    { suggestion },
  );

export const notYet = (nextOn: IsoDate) =>
  new Refusal(
    409,
    'already_billed',
    {
      en: `This period already has its bill. You can send the next reading from ${dateFormats('en').date(nextOn)}.`,
      gu: `આ સમયગાળાનું બિલ બની ગયું છે. હવે પછીનું રીડિંગ ${dateFormats('gu').date(nextOn)} થી મોકલી શકશો.`,
      hi: `इस अवधि का बिल बन चुका है। अगली रीडिंग ${dateFormats('hi').date(nextOn)} से भेज सकेंगे।`,
    },
    { nextOn },
  );

export const noRate = () =>
  new Refusal(409, 'no_rate', {
    en: 'Today’s gas price is not published yet, so we cannot make a bill. Please try again later.',
    gu: 'આજનો ગેસનો ભાવ હજી જાહેર થયો નથી, એટલે બિલ બની શકે તેમ નથી. કૃપા કરીને પછી પ્રયાસ કરો.',
    hi: 'आज का गैस का दाम अभी जारी नहीं हुआ है, इसलिए बिल नहीं बन सकता। कृपया बाद में कोशिश करें।',
  });

export function estimateChanged(estimate: Estimate): Refusal {
  const total = formatMoney(estimate.total);
  const text = {
    en: `The total is now ${total}. No bill was made. Please check it and confirm again.`,
    gu: `કુલ રકમ હવે ${total} છે. બિલ બન્યું નથી. કૃપા કરીને તપાસીને ફરી ખાતરી કરો.`,
    hi: `कुल राशि अब ${total} है। बिल नहीं बना है। कृपया जाँचकर फिर से पुष्टि करें।`,
  };
  const details = { estimate: estimateReading.response.encode(estimate) };
  return new Refusal(409, 'estimate_changed', text, details);
}
