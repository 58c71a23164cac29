import type { Segment } from '@neeljyot/domain/vocabulary';

/** How an account stands on the day that it is seeded. */
export type Standing =
  'due' | 'paid' | 'part-paid' | 'overdue' | 'far behind' | 'in credit' | 'new';

export interface SampleAccount {
  customerNo: string;
  segment: Segment;
  name: string;
  address: string;
  areaCode: string;
  registeredMobile: string;
  email?: string;
  lastReading: number;
  /** SCM on its latest bill. The earlier ones follow the seasons. */
  usage: number;
  standing: Standing;
}

const AREA_CODES: Record<string, string> = {
  Surat: 'SRT',
  સુરત: 'SRT',
  Navsari: 'NVS',
  Anand: 'AND',
  Ahmedabad: 'AMD',
  Vadodara: 'VAD',
  રાજકોટ: 'RJK',
  Morbi: 'MRB',
};

type Premises = [
  customerNo: string,
  Segment,
  address: string,
  lastReading: number,
  usage: number,
  Standing,
];

function heldBy(
  holder: Pick<SampleAccount, 'name' | 'registeredMobile' | 'email'>,
  ...held: Premises[]
) {
  return held.map(([customerNo, segment, address, lastReading, usage, standing]): SampleAccount => {
    const areaCode = AREA_CODES[address.split(', ').at(-1) ?? ''] ?? '';
    return { ...holder, customerNo, segment, address, areaCode, lastReading, usage, standing };
  });
}

// Every person, number and address here is invented.
export const SAMPLE_ACCOUNTS: SampleAccount[] = [
  ...heldBy(
    { name: 'Ramesh K Patel', registeredMobile: '9825012345', email: 'ramesh.patel@example.com' },
    ['5001234567', 'domestic', '12 Shreeji Park, Adajan, Surat', 1200, 30, 'due'],
  ),
  ...heldBy({ name: 'Patel Farsan Mart', registeredMobile: '9825012345' }, [
    '5009876543',
    'commercial',
    '4 Station Road, Lunsikui, Navsari',
    18_940,
    259,
    'overdue',
  ]),
  ...heldBy({ name: 'સવિતાબેન પટેલ', registeredMobile: '9825067890' }, [
    '5004511220',
    'domestic',
    'B-7 Tulsi Flats, Vidyanagar, Anand',
    864,
    19,
    'paid',
  ]),
  ...heldBy(
    { name: 'Harshad M Shah', registeredMobile: '9898054321' },
    ['5002100101', 'domestic', '101 Shantiniketan Apartments, Paldi, Ahmedabad', 2310, 34, 'paid'],
    ['5002100102', 'domestic', '102 Shantiniketan Apartments, Paldi, Ahmedabad', 1742, 27, 'due'],
    [
      '5002100201',
      'domestic',
      '201 Shantiniketan Apartments, Paldi, Ahmedabad',
      1988,
      41,
      'part-paid',
    ],
    [
      '5002100202',
      'domestic',
      '202 Shantiniketan Apartments, Paldi, Ahmedabad',
      1105,
      22,
      'far behind',
    ],
    ['5002100301', 'domestic', '301 Shantiniketan Apartments, Paldi, Ahmedabad', 0, 0, 'new'],
    [
      '5002100900',
      'commercial',
      'Shop 3 Mangal Arcade, Navrangpura, Ahmedabad',
      7420,
      112,
      'in credit',
    ],
  ),
  ...heldBy(
    {
      name: 'Suryakiran Vitrified Tiles Private Limited',
      registeredMobile: '9727045678',
      email: 'accounts@suryakiran.example',
    },
    [
      '5007700015',
      'industrial',
      'Survey 148/2, Lakhdhirpur Road, Morbi',
      14_286_500,
      268_400,
      'due',
    ],
  ),
  ...heldBy(
    { name: 'Meena R Desai', registeredMobile: '9909011122' },
    ['5003344556', 'domestic', '27 Gokul Society, Manjalpur, Vadodara', 1530, 26, 'due'],
    ['5003344557', 'domestic', '9 Nandanvan Row Houses, Vesu, Surat', 742, 17, 'part-paid'],
  ),
  ...heldBy({ name: 'ભાવેશભાઈ ત્રિવેદી', registeredMobile: '9426033344' }, [
    '5006120078',
    'domestic',
    'A-12 શ્રીજી કૃપા, કાલાવડ રોડ, રાજકોટ',
    2087,
    38,
    'overdue',
  ]),
  ...heldBy({ name: 'શ્રી અન્નપૂર્ણા સેવા ટ્રસ્ટ', registeredMobile: '9879055566' }, [
    '5008200431',
    'noncommercial',
    '5 મંદિર માર્ગ, કતારગામ, સુરત',
    21_460,
    410,
    'paid',
  ]),
  ...heldBy({ name: 'Sahyog Residency', registeredMobile: '9712077788' }, [
    '5005900264',
    'yhs',
    'Sahyog Residency, Gotri, Vadodara',
    9315,
    185,
    'due',
  ]),
  ...heldBy({ name: 'Imran Y Shaikh', registeredMobile: '9638099900' }, [
    '5001299001',
    'domestic',
    'C-404 Riverview Heights, Rander, Surat',
    3,
    0,
    'new',
  ]),
];
