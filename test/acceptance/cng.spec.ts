import { givenRates } from '../support/given';
import { officeImport } from '../support/office';
import { road, roadsFile } from '../support/roads';
import { expect, test } from './fixtures';

const AHMEDABAD = [72.5873, 23.0258];
const VADODARA = [73.2081, 22.2994];
const KM_NORTH = 1 / 110.74;

// The expressway is straight. The old road runs due south, then due east.
const ROADS = roadsFile([
  road('motorway', AHMEDABAD, VADODARA),
  road('trunk', AHMEDABAD, [AHMEDABAD[0], VADODARA[1]], VADODARA),
]);
const STATIONS = [
  {
    id: 'S/1',
    name: 'Charotar CNG',
    lng: 72.8977,
    lat: 22.6626,
    address: 'Expressway plaza',
    hours: '6 am – 10 pm',
  },
  { id: 'S2', name: 'Borderline CNG', lng: 72.9, lat: VADODARA[1] - 1.99 * KM_NORTH },
  { id: 'S3', name: 'Distant CNG', lng: 72.8, lat: VADODARA[1] - 2.01 * KM_NORTH },
  { id: 'S4', name: 'Vatrak CNG', lng: AHMEDABAD[0], lat: 22.8 },
  { id: 'S5', name: 'Tarapur CNG', lng: AHMEDABAD[0], lat: 22.5, status: 'closed' },
  { id: 'S6', name: 'Alkapuri CNG', lng: 73.25, lat: 22.29 },
];

async function openLocator({ backend, phone }, { roads = true, stations = STATIONS } = {}) {
  await officeImport(backend, 'stations', stations);
  if (roads) await officeImport(backend, 'roads', ROADS);
  await phone.launch();
  await phone.tap(/^CNG/);
}

const rows = (phone) =>
  phone.page
    .getByRole('main')
    .getByRole('button')
    .filter({ hasText: /\w CNG/ });

async function choose(phone, button, typed, city = typed) {
  await phone.tap(button);
  await phone.fill('City or town', typed);
  await phone.tap(city);
}

async function planJourney(phone) {
  await phone.tab('Enroute').click();
  await choose(phone, /^From/, 'અમદાવાદ', 'Ahmedabad');
  await choose(phone, /^To/, 'baroda', 'Vadodara');
}

test('check 9: Enroute lists only the stations within 2 km of the route, in order', async ({
  backend,
  phone,
}) => {
  await openLocator({ backend, phone });
  await planJourney(phone);
  await expect(phone.role('radio', /^By the expressway 103 km/)).toBeChecked();
  await expect(rows(phone)).toHaveText([/^51kmCharotar.*On the route/]);

  await phone.role('radio', /^Without the expressway 144 km/).click();
  await expect(rows(phone)).toHaveText([
    /^25kmVatrak/,
    /^58kmTarapur CNGClosed/,
    /^113kmBorderline.*2 km off the route/,
  ]);
  await expect(phone.text('Longest gap: 88 km')).toBeVisible();
  await expect(phone.text('No open station between Vatrak CNG and Borderline CNG.')).toBeVisible();
  await expect(phone.text('Roads © OpenStreetMap contributors')).toBeVisible();

  await phone.tap('Swap the two places');
  await expect(rows(phone)).toHaveText([/^32kmBorderline/, /Tarapur/, /Vatrak/]);

  await choose(phone, /^To/, 'Bhuj');
  await expect(phone.text(/^Our map has no road between these places/)).toBeVisible();
});

test('without roads the legs are straight, pass the via cities, and say so', async ({
  backend,
  phone,
}) => {
  const stations = [...STATIONS, { id: 'S7', name: 'Cambay CNG', lng: 72.62, lat: 22.32 }];
  await openLocator({ backend, phone }, { roads: false, stations });
  await planJourney(phone);
  await expect(phone.text('This is approximate')).toBeVisible();
  await choose(phone, 'Add a city on the way', 'खंभात', 'Khambhat');
  await expect(rows(phone)).toHaveText([/Vatrak/, /Cambay/]);
  await phone.tap('Via Khambhat. Remove');
  await expect(rows(phone)).toHaveText([/Charotar/]);
});

test('a station is searched for, picked from its row, opened and navigated to', async ({
  backend,
  phone,
  page,
}) => {
  await openLocator({ backend, phone });
  await phone.role('checkbox', 'Open only').click();
  await expect(phone.text('5 stations')).toBeVisible();
  await phone.fill('Station, road or city', 'વડોદરા');
  await expect(rows(phone)).toHaveText([/Alkapuri.*Near Vadodara/]);
  await phone.fill('Station, road or city', 'plaza');
  await phone.tap(/^Charotar/);
  await expect(phone.button('Picked on the map: Charotar CNG')).toBeInViewport();

  await phone.tap('Details');
  await expect(phone.text('6 am – 10 pm')).toBeVisible();
  await page.reload();
  await expect(phone.text('Expressway plaza')).toBeVisible();
  await page.evaluate(() => (globalThis.open = (url) => (globalThis.opened = String(url))));
  await phone.tap('Navigate');
  await expect
    .poll(() => page.evaluate(() => globalThis.opened))
    .toContain('destination=22.6626%2C72.8977');
});

test('a marker picks its row, even far down the list', async ({ backend, phone }) => {
  const crowd = Array.from({ length: 60 }, (_, id) => ({
    id: `C${id}`,
    name: `A${id} CNG`,
    lng: 70,
    lat: 22 + id / 1000,
  }));
  await openLocator({ backend, phone }, { stations: [...crowd, STATIONS[3]] });
  await phone.tap('On the map: Vatrak CNG');
  await expect(phone.heading('Vatrak CNG')).toBeVisible();
  await expect(phone.button(/^Vatrak CNG/)).toBeInViewport();
  await phone.tap('60 stations here. Zoom in');
  await expect(phone.button(/stations here/).nth(1)).toBeVisible();
});

test('Nearby sorts from the phone, or from a city when location is denied', async ({
  backend,
  phone,
  context,
}) => {
  await context.grantPermissions([]);
  await openLocator({ backend, phone });
  await phone.tab('Nearby').click();
  await expect(phone.text('Location is not allowed')).toBeVisible();
  await choose(phone, 'Choose a city', 'Vadodara');
  await expect(rows(phone).first()).toHaveText(/^4.4kmAlkapuri/);

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ longitude: AHMEDABAD[0], latitude: 22.79 });
  await phone.tap(/^Near /);
  await phone.tap('Where I am');
  await expect(rows(phone)).toHaveText([
    /^1.1kmVatrak/,
    /Tarapur/,
    /Charotar/,
    /Distant/,
    /Borderline/,
    /Alkapuri/,
  ]);
});

test('with no server and no map, the saved stations and roads still serve', async ({
  backend,
  phone,
  page,
}) => {
  await openLocator({ backend, phone });
  await planJourney(phone);
  await expect(rows(phone)).toHaveCount(1);

  await page.route(`${backend.url}/**`, (route) => route.abort());
  await page.route('**/drawn-map-*.js', (route) => route.abort());
  await phone.restart('/cng?view=enroute');
  await expect(phone.text('You are offline')).toBeVisible();
  await expect(phone.text('The map did not load. The list still works.')).toBeVisible();
  await expect(phone.role('radio', /^Without the expressway/)).toBeVisible();
  await phone.tap(/Charotar/);
  await expect(phone.heading('CNG station')).toBeVisible();
});

test('check 10: the monthly saving is ₹4,160', async ({ backend, phone }) => {
  await givenRates(backend, { cng: 79 });
  await phone.launch({ at: '/cng' });
  await expect(phone.heading('No stations yet')).toBeVisible();
  await phone.tap('Savings');
  await expect(phone.role('textbox', 'CNG price')).toHaveValue('79');

  await phone.fill('Daily distance', '40');
  await phone.fill('Petrol price', '100');
  await phone.fill('Petrol mileage', '15');
  await phone.tap('More: CNG price');
  await phone.fill('CNG mileage', '25');
  await expect(phone.text('Monthly saving₹4,160.00')).toBeVisible();
  await expect(phone.text('Yearly saving₹49,920.00')).toBeVisible();

  await phone.fill('CNG mileage', '10');
  await expect(phone.text('Monthly loss₹1,600.00')).toBeVisible();
  await phone.fill('CNG mileage', '0');
  await expect(phone.text('It must be more than 0.')).toBeVisible();
  await expect(phone.text('Fill in every figure to see your saving.')).toBeVisible();
});
