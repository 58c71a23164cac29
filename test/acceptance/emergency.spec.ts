import { loadContent } from '../../dev/data/content';
import * as given from '../support/given';
import { officeImport } from '../support/office';
import { everyRoute, visit } from './every-route';
import { expect, test } from './fixtures';
import { cutOff, reconnect, untilAllIsSaved } from './offline';

const OPEN = 'Emergency numbers';
const SURAT = 'Call Gas leak control room, 0261 0000101';

const sheet = (phone) => phone.role('dialog', OPEN);

/** Stands in for the phone's dialer. Gives a way to tap a number and learn what was dialled. */
async function installDialer(phone) {
  await phone.page.addInitScript(() =>
    globalThis.navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('tel:')) return;
      globalThis.dialled = event.destination.url;
      event.preventDefault();
    }),
  );
  return async (button) => {
    await phone.tap(button);
    return phone.page.evaluate(() => globalThis.dialled);
  };
}

test.describe(() => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('check 8: offline, every screen opens, lists the saved numbers and dials one', async ({
    phone,
    backend,
    page,
  }) => {
    test.slow();
    const { user, screens } = await everyRoute(backend);
    const dial = await installDialer(phone);
    await phone.launch({ as: user });
    await untilAllIsSaved(phone);
    // A visitor has no account to take the area from.
    for (const button of [OPEN, 'Change area', 'Surat']) await phone.tap(button);
    await cutOff(phone, backend);

    for (const screen of screens)
      await test.step(screen.route, async () => {
        await visit(phone, screen);
        await expect(phone.text('You are offline')).toBeVisible();
        await expect(phone.role('progressbar', 'Loading')).toHaveCount(0);
        expect(new URL(page.url()).pathname).toBe(screen.address);
        // A PDF is saved only once it has been opened.
        if (!/pdf|receipts|statement|not-found/.test(screen.route))
          await expect(
            phone.heading(/This needs the internet|This did not load|There is nothing here/),
            'what the screen reads is saved by save-for-offline.ts',
          ).toHaveCount(0);

        await phone.tap(OPEN);
        expect(await dial(SURAT)).toBe('tel:02610000101');
        await phone.tap('Close');
      });
  });
});

test('a phone that has never been online has the national numbers', async ({ phone, backend }) => {
  const numbers = ['1800 22 99 44', '079-2762 0000'];
  const area = { areaCode: 'AMD', areaName: 'Ahmedabad', label: 'Desk' };
  await officeImport(
    backend,
    'emergency',
    numbers.map((number) => ({ ...area, phone: number })),
  );
  const dial = await installDialer(phone);
  await cutOff(phone, backend);
  await phone.launch();
  await phone.tap(OPEN);
  await expect(sheet(phone)).toContainText(
    /Do you smell gas\?.*112.*101.*108.*once you are online/,
  );
  expect(await dial('Call National emergency, 112')).toBe('tel:112');

  await reconnect(phone, backend);
  await phone.letTimePass(3000);
  await phone.tap('Choose your area for local numbers');
  await phone.tap('Ahmedabad');
  expect(await dial('Call Desk, 1800 22 99 44')).toBe('tel:1800229944');
  expect(await dial('Call Desk, 079-2762 0000')).toBe('tel:07927620000');

  await phone.page.evaluate(() => delete globalThis.URL);
  await phone.tap('Call Fire brigade, 101');
  await expect(sheet(phone)).toContainText('Dial 101 from any phone.');
});

test('the area is the account’s, else where the phone is, else the last choice', async ({
  phone,
  backend,
  context,
}) => {
  await loadContent(backend.ctx, '2027-01-07');
  const { owner } = await given.givenHousehold(backend);
  const shop = await given.givenAccount(backend, { areaCode: 'nvs', address: '4 Station Road' });
  await given.givenLink(backend, owner, shop);
  const expectArea = async (name) => {
    await phone.tap(OPEN);
    await expect(sheet(phone)).toContainText(name);
    await phone.tap('Close');
  };
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 22.28, longitude: 70.77 });

  await phone.launch({ as: owner });
  await expectArea('Surat');
  await phone.tap(OPEN);
  await phone.tap('Change area');
  await phone.tap('Morbi');
  await expect(phone.button(/02822 000101/)).toBeVisible();
  await phone.tap('Close');
  await expectArea('Morbi');
  await phone.tap(/4 Station Road/);
  await expectArea('Navsari');
  await phone.tab('Information').click();
  await expectArea('Navsari');

  await phone.page.evaluate(() => localStorage.removeItem('session'));
  await phone.restart();
  await expectArea('Rajkot');
  await context.clearPermissions();
  await phone.restart();
  await expectArea('Morbi');
});

test('the sheet opens over a dialog, and over a screen that has crashed', async ({
  phone,
  backend,
}) => {
  await loadContent(backend.ctx, '2027-01-07');
  await given.givenRates(backend, { gas: 50 });
  const dial = await installDialer(phone);
  await phone.launch({ as: (await given.givenHousehold(backend)).owner, at: '/settings' });
  await phone.tap(/^Sign out/);
  await phone.tap(OPEN);
  expect(await dial('Call Ambulance, 108')).toBe('tel:108');
  await phone.tap('Close');
  await phone.tap('Cancel');

  // Any screen that shows a price now throws.
  await phone.page.evaluate(() => delete String.prototype.padEnd);
  await phone.tab('Information').click();
  await expect(phone.heading('This screen stopped working')).toBeVisible();
  await phone.tap(OPEN);
  expect(await dial(SURAT)).toBe('tel:02610000101');
});
