import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Backend } from '../support/backend';

type Name = string | RegExp;

/** The app as its user meets it: by the words on the screen. */
export class Phone {
  private readonly unanswered = new Set();

  constructor(
    readonly page: Page,
    private readonly backend: Backend,
  ) {
    // An uncaught error in the app fails the test at once, with the app's own stack.
    page.on('pageerror', (error) => {
      throw error;
    });
    page.on('request', (request) => this.unanswered.add(request));
    page.on('requestfinished', (request) => this.unanswered.delete(request));
    page.on('requestfailed', (request) => this.unanswered.delete(request));
  }

  /** Installs and opens the app, at the server's time; `as` is a user who is already signed in. */
  async launch({ as = undefined, at = '/', language = 'en' } = {}) {
    await this.page.clock.install({ time: this.backend.clock.now() });
    const preferences = JSON.stringify({ version: 1, state: { language, deviceId: randomUUID() } });
    const stored = as
      ? { preferences, session: as.token }
      : language === 'en'
        ? {}
        : { preferences };
    await this.page.addInitScript(
      ({ apiUrl, stored }) => {
        globalThis.testApiUrl = apiUrl;
        if (localStorage.length === 0) Object.assign(localStorage, stored);
      },
      { apiUrl: this.backend.url, stored },
    );
    await this.restart(at);
  }

  /** A cold start, which keeps only what is in the phone's storage. */
  async restart(at = '/') {
    this.unanswered.clear();
    await this.page.goto(process.env.APP_URL + at);
  }

  /** No skeleton is showing, and no call is under way. */
  async untilLoaded() {
    const pending = async () =>
      (await this.page.getByRole('progressbar').count()) + this.unanswered.size;
    await expect.poll(pending, { intervals: [25] }).toBe(0);
  }

  /** Waits for calls under way first, since a jump of the clock would time them out. */
  async letTimePass(milliseconds: number) {
    await expect.poll(() => this.unanswered.size).toBe(0);
    this.backend.clock.advance(milliseconds);
    await this.page.clock.fastForward(milliseconds);
  }

  /** The next write to `path` reaches the server, and its answer never comes back. */
  loseNextAnswer(path: string) {
    const deliverThenTimeOut = (route) => route.fetch().then(() => route.abort('timedout'));
    return this.page.route(this.backend.url + path, deliverThenTimeOut, { times: 1 });
  }

  role(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button = (name: Name) => this.role('button', name);
  heading = (name: Name) => this.role('heading', name);
  tab = (name: Name) => this.role('tab', name);

  /** Text on the screen that is in front: not in a toast, and not on a screen behind it. */
  text(text: Name) {
    return this.page.getByRole('main').getByText(text, { exact: true });
  }

  toast = () => this.page.getByRole('status');
  dialog = () => this.page.getByRole('dialog');

  tap = (name: Name) => this.button(name).click();
  fill = (label: Name, text: string) => this.role('textbox', label).fill(text);

  async enterCode(code: string) {
    await this.role('textbox', '6-digit code').first().fill(code);
    await this.tap('Verify');
  }

  async enterCodeSentTo(contact: string) {
    await expect(this.button('Verify')).toBeVisible();
    await this.enterCode(this.backend.outbox.lastCodeFor(contact));
  }

  /** Taps a button that leads to the provider's page, and returns that page. */
  async openPaymentPage(button: Name) {
    const opened = this.page.waitForEvent('popup');
    await this.tap(button);
    return opened;
  }

  async pay(button: Name, choice = 'Pay successfully') {
    const provider = await this.openPaymentPage(button);
    const closed = provider.waitForEvent('close');
    await provider.getByRole('button', { name: choice }).dispatchEvent('click');
    await closed;
  }
}
