import { t } from 'i18next';

import { routes } from '@/routes';

import * as the from '../memory-server/fixtures';
import { launch, launchSignedIn, nativeViews, screen } from './phone';

const DUE = '₹1,617';
const PDF_PAGES = Symbol('a PDF');
const ofAccount = `?customerNo=${the.CUSTOMER_NO}`;

interface Visit {
  /** Words that only the loaded screen has, or the key of such words. */
  expected: string | typeof PDF_PAGES;
  params?: Record<string, string>;
  query?: string;
  isVisitor?: boolean;
}

const VISITS: Record<string, Visit> = {
  '/': { expected: DUE },
  '/+not-found': { expected: 'common.nothingHere' },
  '/accounts/[customerNo]': { expected: DUE },
  '/accounts/[customerNo]/bills/[id]': { params: the.bill, expected: the.bill.billNo },
  '/accounts/[customerNo]/bills/[id]/pdf': { params: the.bill, expected: PDF_PAGES },
  '/accounts/[customerNo]/consumption': { expected: '30 SCM' },
  '/accounts/[customerNo]/contacts': { expected: '@example.org' },
  '/accounts/[customerNo]/contacts/[kind]': {
    params: { kind: 'email' },
    expected: 'auth.sendCode',
  },
  '/accounts/[customerNo]/dues': { expected: DUE },
  '/accounts/[customerNo]/guests': { expected: 'tenant' },
  '/accounts/[customerNo]/guests/invite': { expected: 'Invite' },
  '/accounts/[customerNo]/history': { expected: DUE },
  '/accounts/[customerNo]/pay': { expected: 'payments.amount' },
  '/accounts/[customerNo]/reading': { expected: '1200' },
  '/accounts/[customerNo]/requests': { expected: 'common.requestType.geyser_point' },
  '/accounts/[customerNo]/requests/[id]': { params: the.request, expected: the.request.reference },
  '/accounts/[customerNo]/requests/new': { expected: '₹1,180' },
  '/accounts/[customerNo]/statement': { query: '?fy=2025', expected: PDF_PAGES },
  '/articles/[kind]/[id]': { params: { ...the.article, kind: 'news' }, expected: the.article.body },
  '/cng': { expected: the.station.name },
  '/cng/place': { query: '?slot=near', expected: 'Ahmedabad' },
  '/cng/savings': { expected: 'Petrol' },
  '/cng/stations/[id]': { params: the.station, expected: the.station.address },
  '/complaints': { query: ofAccount, expected: 'complaints.category.meter' },
  '/complaints/[id]': { params: the.complaint, query: ofAccount, expected: the.complaint.text },
  '/complaints/new': { query: ofAccount, expected: 'complaints.question' },
  '/connections': { isVisitor: true, expected: 'Apply' },
  '/connections/[refNo]': { isVisitor: true, params: the.connection, expected: 'Track' },
  '/connections/new': { isVisitor: true, expected: 'Mobile' },
  '/connections/track': { isVisitor: true, expected: 'Track' },
  '/deletion': { expected: 'delet' },
  '/information': { expected: the.article.title },
  '/information/faqs': { expected: the.article.title },
  '/information/news': { expected: the.article.title },
  '/information/rates': { expected: '₹50' },
  '/information/rates/[code]': { params: { code: 'cng' }, expected: '₹80' },
  '/information/safety': { expected: the.article.title },
  '/link-account': { expected: 'common.customerNo' },
  '/payments/[id]': { params: the.payment, expected: the.payment.reference },
  '/privacy': { expected: 'Privacy' },
  '/quick-pay': { isVisitor: true, expected: 'payments.quick.find' },
  '/receipts/[id]': { params: the.payment, expected: PDF_PAGES },
  '/settings': { expected: 'auth.signOut' },
  '/sign-in': { isVisitor: true, expected: 'auth.newHere' },
  '/sign-in-details/[kind]': { params: { kind: 'mobile' }, expected: 'auth.sendCode' },
  '/updates': { expected: DUE },
};

/** A browser shows such text. A phone does not. */
const textOutsideText = () =>
  nativeViews()
    .filter(({ type }) => !/Text|TSpan/.test(type))
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));

/** VoiceOver reads an `accessible` view as one thing, and cannot reach a control inside it. */
const buriedControls = () =>
  nativeViews()
    .filter(({ props }) => props.accessible)
    .flatMap((group) =>
      group.findAll(
        (view) =>
          view !== group &&
          typeof view.type === 'string' &&
          (view.props.onClick || view.type === 'TextInput'),
      ),
    )
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label'] ?? props.role);

test('every file in the routes folder is visited', () => {
  const paths = routes
    .keys()
    .filter((file) => !/_layout|\+native-intent/.test(file))
    .map((file) => file.replace(/^\.|\/\([\w-]+\)|(\/index)?\.tsx$/g, '') || '/');
  expect(Object.keys(VISITS).sort()).toEqual(paths.sort());
});

test.each(Object.entries(VISITS))('%s renders', async (route, visit) => {
  const params = { customerNo: the.CUSTOMER_NO, ...visit.params };
  const path = route.replace(/\[(\w+)\]/g, (_, name) => params[name]) + (visit.query ?? '');
  await (visit.isVisitor ? launch(path) : launchSignedIn(path));

  if (visit.expected === PDF_PAGES) expect(nativeViews(/PdfView/)[0]?.props.path).toMatch(/\.pdf$/);
  else expect(screen).toShow(t(visit.expected));
  expect(screen.getByRole('button', { name: t('emergency.title') })).toBeOnTheScreen();
  expect(textOutsideText()).toEqual([]);
  expect(buriedControls()).toEqual([]);
});
