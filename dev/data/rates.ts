import type { IsoDate } from '@neeljyot/domain/dates';
import type { Rate } from '@neeljyot/domain/rates';
import type { Segment } from '@neeljyot/domain/vocabulary';

import { monthStart } from './calendar';

const ITEMS = {
  gas: ['SCM', 'Gas', 'ગેસ', 'गैस'],
  fixed: ['bill', 'Fixed charge', 'ફિક્સ ચાર્જ', 'स्थायी शुल्क'],
  tax: ['%', 'VAT', 'વેટ', 'वैट'],
  fee_tax: ['%', 'GST', 'જીએસટી', 'जीएसटी'],
  geyser_point: ['each', 'Geyser point', 'ગીઝર પોઇન્ટ', 'गीज़र पॉइंट'],
  extra_kitchen_point: [
    'each',
    'Extra kitchen point',
    'રસોડાનો વધારાનો પોઇન્ટ',
    'रसोई का अतिरिक्त पॉइंट',
  ],
  temp_disconnection: [
    'each',
    'Temporary disconnection',
    'કામચલાઉ કનેક્શન બંધ',
    'अस्थायी रूप से कनेक्शन बंद',
  ],
  cng: ['kg', 'CNG', 'CNG', 'CNG'],
  deposit: [
    'each',
    'Refundable connection deposit',
    'પરત મળતી કનેક્શન ડિપોઝિટ',
    'वापस मिलने वाली कनेक्शन जमा राशि',
  ],
  reconnection: ['each', 'Reconnection', 'ફરી કનેક્શન', 'दोबारा कनेक्शन'],
  name_transfer: ['each', 'Change of name', 'નામ ફેરબદલ', 'नाम बदलना'],
  meter_test: ['each', 'Meter test', 'મીટરની તપાસ', 'मीटर की जाँच'],
  hose: ['each', 'New rubber tube', 'નવી રબર ટ્યુબ', 'नई रबर ट्यूब'],
} as const;

/** A price and the month, counted from this one, in which it starts. */
type Step = [price: number, month: number];
const LONG_AGO = -40;

const PRICES: [keyof typeof ITEMS, Segment | null, number, ...Step[]][] = [
  ['gas', 'domestic', 46.5, [48.25, -17], [50, -9], [51.5, 2]],
  ['gas', 'commercial', 62, [64.4, -17], [66.75, -9]],
  ['gas', 'industrial', 41.8625, [44.215, -14], [43.675, -5]],
  ['gas', 'noncommercial', 51, [53.5, -9]],
  ['gas', 'yhs', 47.5, [49.25, -9]],
  ['fixed', null, 100],
  ['fixed', 'domestic', 40],
  ['fixed', 'commercial', 250],
  ['fixed', 'industrial', 15_000],
  ['tax', null, 5],
  ['tax', 'industrial', 6],
  ['geyser_point', null, 1350, [1500, -9]],
  ['extra_kitchen_point', null, 1200],
  ['extra_kitchen_point', 'commercial', 2800],
  ['temp_disconnection', null, 250],
  ['temp_disconnection', 'industrial', 5000],
  ['fee_tax', null, 18],
  ['cng', null, 76.5, [80, -4]],
  ['deposit', 'domestic', 5000],
  ['deposit', 'commercial', 15_000],
  ['reconnection', null, 300],
  ['name_transfer', null, 200],
  ['meter_test', null, 350],
  ['hose', 'domestic', 190],
];

export function sampleRates(today: IsoDate): (Rate & { unit: string })[] {
  return PRICES.flatMap(([code, segment, firstPrice, ...changes]) => {
    const [unit, label, labelGu, labelHi] = ITEMS[code];
    const steps: Step[] = [[firstPrice, LONG_AGO], ...changes];
    const item = { code, segment, unit, label, labelGu, labelHi };
    return steps.map(([price, month]) => ({
      ...item,
      price,
      effectiveFrom: monthStart(today, month),
    }));
  });
}
