import { seedIfEmpty } from '../../dev/data/seed';
import { expect, test } from './fixtures';
import { cutOff, untilAllIsSaved } from './offline';

test.beforeEach(({ backend }) => seedIfEmpty(backend.ctx));

test('a visitor reads the rates of each segment, and searches the questions', async ({ phone }) => {
  await phone.launch();
  await phone.tap(/^Information/);
  await phone.tap(/^Rate Card/);
  await expect(phone.button('Gas From 1 Mar 2027 ₹51.50 per SCM')).toBeVisible();
  await expect(phone.button('CNG Since 1 Sep 2026 ₹80.00 per kg')).toBeVisible();
  await phone.role('radio', 'Industrial').click();
  await expect(phone.heading('Announced changes')).toBeHidden();
  await expect(phone.button(/^VAT .* 6%$/)).toBeVisible();
  await phone.tap('Gas Since 1 Aug 2026 ₹43.675 per SCM');
  await expect(phone.text('₹44.215')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap(/^FAQs/);
  await phone.fill('Search the questions', 'zebra');
  await expect(phone.heading('No question matches')).toBeVisible();
  await phone.fill('Search the questions', ' GEYSER gas?');
  await expect(phone.button(/\?$/)).toHaveText([/point for a geyser/, /higher than usual/]);
  await phone.tap(/higher than usual/);
  await expect(phone.text(/^Most homes use more gas in winter/)).toBeVisible();
});

test('offline, a new language reaches every feed, and an announced price begins', async ({
  phone,
  backend,
  page,
}) => {
  await phone.launch();
  await untilAllIsSaved(phone);
  await cutOff(phone, backend);
  await page.clock.setSystemTime('2027-02-28T18:31:00Z');
  await phone.restart();
  await phone.tab('ગુજરાતી').click();

  await phone.tab('માહિતી').click();
  await expect(phone.text('ગેસ, પ્રતિ SCM')).toBeVisible();
  await expect(phone.text('₹51.50')).toBeVisible();
  await phone.tap(/^સમાચાર/);
  await expect(phone.text('ઘરવપરાશના ગેસનો નવો ભાવ')).toBeVisible();
  await phone.tap(/Yearly meter checks/);
  await expect(phone.text('હાલ અંગ્રેજીમાં છે')).toBeVisible();

  await phone.tap('ઇમરજન્સી નંબર');
  await phone.tap(/વિસ્તાર પસંદ કરો/);
  await phone.tap('રાજકોટ');
  await expect(phone.button(/ગેસ લીકેજ કંટ્રોલ રૂમ, 0281 0000101/)).toBeVisible();
});
