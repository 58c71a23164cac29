// Drives the real app, on the real phone services, as its user would.
import { format } from 'node:util';

import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { DeviceEventEmitter, Linking } from 'react-native';

import { createApp } from '@/create-app';
import { phoneServices } from '@/lib/device';
import { buildSettings } from '@/lib/device/build-settings';
import { queryClient } from '@/lib/query/client';

import { NOW, TOKEN } from '../../memory-server/fixtures';
import { device, resetDevice } from './device';
import { moveApp } from './system-events';

export { device, screen };

export const linkTo = (path: string) => `neeljyot:/${path}`;

const tick = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Lets the app run until it has stopped asking the server for things. */
async function settle() {
  for (let quiet = 0, turn = 0; quiet < 3; turn++) {
    if (turn === 100) throw new Error('The app never stops making requests');
    const asked = device.server.received.length;
    await tick(5);
    quiet = device.server.received.length === asked ? quiet + 1 : 0;
  }
}

export async function happen(event: () => unknown) {
  await act(async () => void event());
  await settle();
}

export async function letTimePass(milliseconds: number) {
  await tick(milliseconds);
  await settle();
}

export async function launch(path?: string) {
  device.launchLink = path ? linkTo(path) : null;
  Linking.getInitialURL = async () => device.launchLink;
  render(createElement(createApp(buildSettings.apiUrl, phoneServices())));
  await settle();
}

export function launchSignedIn(path?: string) {
  const preferences = { version: 1, state: { deviceId: 'this-phone' } };
  device.disk.storage.set('preferences', JSON.stringify(preferences));
  device.disk.keychain.set('session', TOKEN);
  return launch(path);
}

/** Ends the app as the system does: memory is lost, and nothing more reaches the disk. */
export async function kill() {
  const { disk } = device;
  device.disk = { storage: new Map(), keychain: new Map(), files: new Map() };
  await cleanupAsync();
  queryClient.clear();
  for (const store of jest.requireMock('zustand').stores) store.setState(store.getInitialState());
  // On Android the router restores its screens for as long as it is given the same routes.
  const bundle = jest.requireMock('@/routes');
  bundle.routes = Object.assign(bundle.routes.bind(null), bundle.routes);
  moveApp('active');
  await tick(5);
  jest.clearAllTimers();
  device.disk = disk;
}

/** With several names, the taps follow one another faster than the server answers. */
export const tap = (...names: (string | RegExp)[]) =>
  happen(() => names.forEach((name) => fireEvent.press(screen.getByRole('button', { name }))));

export const type = (label: string | RegExp, text: string) =>
  happen(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const pressBack = () => happen(() => DeviceEventEmitter.emit('hardwareBackPress'));

export const nativeViews = (name = /./) =>
  screen.root.findAll(({ type }) => typeof type === 'string' && name.test(type));

expect.extend({
  toShow(view: typeof screen, words: string) {
    const shown = view.queryAllByText(/./).map(({ children }) => children.join(''));
    return {
      pass: shown.some((text) => text.includes(words)),
      message: () => `Expected ${this.isNot ? 'no ' : ''}"${words}" among: ${shown.join(' | ')}`,
    };
  },
});

const FROM_MODAL_LIBRARY = 'InteractionManager has been deprecated';

let complaints: string[];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
  resetDevice();
  complaints = [];
  for (const level of ['error', 'warn'] as const)
    jest.spyOn(console, level).mockImplementation((...said) => complaints.push(format(...said)));
});

afterEach(async () => {
  await kill();
  expect(complaints.filter((said) => !said.startsWith(FROM_MODAL_LIBRARY))).toEqual([]);
});
