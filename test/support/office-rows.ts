// Rows of the office's files, as a clean export would write them.

let serial = 0;

export const accountRow = (overrides = {}) => ({
  customerNo: String(5_100_000_000 + ++serial),
  segment: 'domestic',
  name: 'Ramesh K Patel',
  address: '12 Shreeji Park, Adajan, Surat',
  areaCode: 'SRT',
  registeredMobile: String(9_700_000_000 + serial),
  lastReading: 1170,
  ...overrides,
});

/** ₹1,617.00 for 30 SCM in November and December 2026. A `total` of its own is all gas. */
export const billRow = ({ customerNo }, overrides = {}) => ({
  billNo: `B-${++serial}`,
  customerNo,
  periodFrom: '2026-11-01',
  periodTo: '2026-12-31',
  issuedOn: '2027-01-03',
  dueDate: '2027-01-18',
  openReading: 1170,
  closeReading: 1200,
  scm: 30,
  total: 1617,
  ...(overrides.total === undefined
    ? { 'line:Gas': 1500, 'line:Fixed charge': 40, 'line:VAT': 77 }
    : { 'line:Gas': overrides.total }),
  ...overrides,
});

export const paymentRow = ({ customerNo }, overrides = {}) => ({
  reference: `CTR-${++serial}`,
  customerNo,
  paidOn: '2027-01-05',
  amount: 1617,
  ...overrides,
});
