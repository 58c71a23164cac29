import type { ChargeLine } from '@neeljyot/domain/rates';

import { remembering } from '../tables/remembering';

type Usual = [name: string, gu: string, hi: string, code?: string];

// Each pattern is for a whole name, in lower case, without a closing "charges", "fee" or "amount".
const USUAL: Usual[] = [
  ['(natural |piped )?gas( consumption| usage)?|png|consumption', 'ગેસ', 'गैस', 'gas'],
  ['fixed|standing', 'ફિક્સ ચાર્જ', 'स्थायी शुल्क', 'fixed'],
  ['min(imum)?( usage| bill)?', 'લઘુતમ ચાર્જ', 'न्यूनतम शुल्क', 'fixed'],
  ['meter rent(al)?', 'મીટર ભાડું', 'मीटर किराया'],
  ['vat|value added tax', 'વેટ', 'वैट', 'tax'],
  ['gst', 'જીએસટી', 'जीएसटी', 'tax'],
  ['cgst', 'સીજીએસટી', 'सीजीएसटी', 'tax'],
  ['sgst', 'એસજીએસટી', 'एसजीएसटी', 'tax'],
  ['igst', 'આઈજીએસટી', 'आईजीएसटी', 'tax'],
  ['tax(es)?', 'કર', 'कर', 'tax'],
  ['cess', 'સેસ', 'उपकर', 'tax'],
  ['(late|delayed)( payment)?( surcharge)?|lpc|dpc', 'લેટ ફી', 'विलंब शुल्क'],
  ['interest', 'વ્યાજ', 'ब्याज'],
  ['penalty', 'દંડ', 'जुर्माना'],
  ['rebate|discount', 'વળતર', 'छूट'],
  ['subsidy', 'સબસિડી', 'सब्सिडी'],
  ['adjustments?', 'સુધારો', 'समायोजन'],
  ['round(ed|ing)? ?off|rounding', 'રાઉન્ડ-ઑફ', 'राउंड-ऑफ़'],
  ['(security )?deposit', 'ડિપોઝિટ', 'जमा राशि'],
  ['service', 'સેવા ચાર્જ', 'सेवा शुल्क'],
  ['maintenance', 'જાળવણી ચાર્જ', 'रखरखाव शुल्क'],
  ['others?|misc(ellaneous)?', 'અન્ય ચાર્જ', 'अन्य शुल्क'],
];

const CHARGES = USUAL.map(([name, labelGu, labelHi, code]) => ({
  pattern: new RegExp(`^(${name})( (charge|fee|amount)s?)?$`),
  meaning: { labelGu, labelHi, code },
}));

export type Meaning = Pick<ChargeLine, 'labelGu' | 'labelHi' | 'code'>;

/** Without case or punctuation, so that "Round-Off" is "round off" and "V.A.T." is "vat". */
export const plainName = remembering((label) =>
  label
    .toLowerCase()
    .replaceAll('.', '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim(),
);

/** What a name that billing systems commonly use means. Any other name means nothing. */
export const usualCharge = remembering(
  (name): Meaning => CHARGES.find(({ pattern }) => pattern.test(plainName(name)))?.meaning ?? {},
);
