import { LANGUAGES } from '@neeljyot/domain/language';

const AREAS = [
  ['SRT', '0261', 21.17, 72.83, { en: 'Surat', gu: 'સુરત', hi: 'सूरत' }],
  ['NVS', '02637', 20.95, 72.93, { en: 'Navsari', gu: 'નવસારી', hi: 'नवसारी' }],
  ['AND', '02692', 22.56, 72.95, { en: 'Anand', gu: 'આણંદ', hi: 'आणंद' }],
  ['AMD', '02717', 23.03, 72.58, { en: 'Ahmedabad', gu: 'અમદાવાદ', hi: 'अहमदाबाद' }],
  ['VAD', '0265', 22.31, 73.18, { en: 'Vadodara', gu: 'વડોદરા', hi: 'वडोदरा' }],
  ['RJK', '0281', 22.3, 70.8, { en: 'Rajkot', gu: 'રાજકોટ', hi: 'राजकोट' }],
  ['MRB', '02822', 22.82, 70.84, { en: 'Morbi', gu: 'મોરબી', hi: 'मोरबी' }],
] as const;

const DESKS = [
  { en: 'Gas leak control room', gu: 'ગેસ લીકેજ કંટ્રોલ રૂમ', hi: 'गैस रिसाव कंट्रोल रूम' },
  { en: 'Damaged pipeline', gu: 'પાઇપલાઇન તૂટે ત્યારે', hi: 'पाइपलाइन टूटने पर' },
];

/** No subscriber's number starts with 0, and no mobile's with 2, so these can ring nobody. */
const deadLine = (stdCode: string, desk: number) =>
  `${stdCode} ${String(101 + desk).padStart(11 - stdCode.length, '0')}`;

export const SAMPLE_EMERGENCY_NUMBERS = AREAS.flatMap(([areaCode, stdCode, lat, lng, names]) =>
  DESKS.flatMap((labels, desk) =>
    LANGUAGES.map((language) => ({
      areaCode,
      areaName: names[language],
      label: labels[language],
      phone: deadLine(stdCode, desk),
      lat,
      lng,
      language,
    })),
  ),
);
