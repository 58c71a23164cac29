import AxeBuilder from '@axe-core/playwright';

import { givenUser } from '../support/given';
import { SUBJECTS, wordsIn } from '../support/words';
import { everyRoute, visit } from './every-route';
import { expect, test } from './fixtures';
import { setTextSize } from './large-text';
import { findLayoutFaults } from './layout-faults';

// Roles, names and colours are the same in every language, so axe, which is slow, runs in one.
const READERS = [
  { language: 'en', width: 320, textSize: 1, runsAxe: true },
  { language: 'hi', width: 320, textSize: 1 },
  { language: 'gu', width: 390, textSize: 1 },
  { language: 'gu', width: 360, textSize: 2 },
];

/** A small phone's, so that a header and a footer that leave no room between them show. */
const HEIGHT = 640;

/** One faulty screen does not hide the faults of those after it. */
const softly = expect.configure({ soft: true });

async function axeFaults(page) {
  const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
  // There are no frames to look into, so axe need not open a second page for each run.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const { language, width, textSize, runsAxe } of READERS) {
  test(`every screen is sound in ${language}, ${width} wide, at ${100 * textSize}% text`, async ({
    phone,
    backend,
    page,
  }) => {
    test.slow();
    const t = wordsIn(language);
    const [consoleErrors, outsideCalls] = [[], []];
    const ownOrigins = [process.env.APP_URL, backend.url];
    page.on(
      'console',
      (message) => message.type() === 'error' && consoleErrors.push(message.text()),
    );
    page.on('request', (request) => {
      if (!ownOrigins.includes(new URL(request.url()).origin)) outsideCalls.push(request.url());
    });

    async function inspect(name: string) {
      await phone.untilLoaded();
      await softly.poll(() => page.evaluate(findLayoutFaults, SUBJECTS), name).toEqual([]);
      if (runsAxe) softly(await axeFaults(page), name).toEqual([]);
    }

    const { user, screens } = await everyRoute(backend);
    await page.setViewportSize({ width, height: HEIGHT });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    if (textSize > 1) await setTextSize(page, textSize);
    await phone.launch({ as: user, language, at: '/settings' });
    await expect(page.locator('html')).toHaveAttribute('lang', language);
    await expect(phone.text(t('auth.signOut'))).toHaveCSS('font-size', `${16 * textSize}px`);

    await phone.tap(t('auth.signOut'));
    await inspect('A dialog');
    await expect(page.locator('[inert] main')).toHaveCount(1);
    await phone.tap(t('common.cancel'));

    await phone.tap(t('emergency.title'));
    await inspect('The emergency sheet');
    await expect(phone.button(/0261 0000101/)).toBeInViewport({ ratio: 1 });
    await page.keyboard.press('Escape');
    await expect(phone.dialog()).toBeHidden();

    await visit(phone, { address: '/accounts/5009876543/requests/new', asVisitor: false });
    await phone
      .button(new RegExp(t('requests.choose')))
      .first()
      .click();
    await inspect('The calendar');

    for (const screen of screens) {
      await visit(phone, screen);
      await inspect(screen.route);
    }
    // The walk ends signed out, where these screens differ.
    for (const address of ['/settings', '/deletion', '/cng', '/information']) {
      await visit(phone, { address, asVisitor: false });
      await inspect(`${address} as a visitor`);
    }

    const factory = await givenUser(backend, 'accounts@suryakiran.example');
    await page.evaluate((token) => localStorage.setItem('session', token), factory.token);
    await phone.restart();
    await expect(phone.text(/^₹\d,\d\d,\d\d,\d{3}/)).toBeVisible();
    await inspect('Crores on Home');
    for (const screen of ['', '/history', '/pay']) {
      await visit(phone, { address: `/accounts/5007700015${screen}`, asVisitor: false });
      await inspect(`Crores on /accounts/[customerNo]${screen}`);
    }

    expect(consoleErrors).toEqual([]);
    expect(outsideCalls).toEqual([]);
  });
}
