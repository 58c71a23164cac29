// Runs before each test file. It replaces native code only: every library's JavaScript is real.
import 'react-native-gesture-handler/jestSetup';

import { NativeModules } from 'react-native';

import { device } from './device';
import { EXPO_MODULES } from './expo-modules';
import { NATIVE_MODULES } from './native-modules';
import { connectSystemEvents } from './system-events';

Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(NATIVE_MODULES));
connectSystemEvents();

const expo = jest.requireMock('expo-modules-core');
for (const way of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const usual = expo[way];
  expo[way] = (name) =>
    name in EXPO_MODULES ? Object.assign(new expo.NativeModule(), EXPO_MODULES[name]) : usual(name);
}

// What a phone's engine has that Node lacks, and the other way round.
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.HermesInternal = {
  enablePromiseRejectionTracker: ({ onUnhandled }) => (device.onUnhandledRejection = onUnhandled),
};
for (const name of ['PluralRules', 'Segmenter', 'ListFormat', 'RelativeTimeFormat', 'Locale'])
  delete Intl[name];
delete Array.prototype.toSorted;
delete Object.groupBy;

// Metro's `require.context`.
jest.mock('@/routes', () => {
  const folder = `${__dirname}/../../../frontend/app`;
  const files = require('node:fs').readdirSync(folder, { recursive: true });
  const keys = () => files.filter((file) => file.endsWith('.tsx')).map((file) => `./${file}`);
  return { routes: Object.assign((key) => require(`${folder}/${key}`), { keys }) };
});

// Notes every store, so that ending the app can empty its memory.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const stores = [];
  const create = (initial) => {
    if (!initial) return create;
    stores.push(zustand.create(initial));
    return stores.at(-1);
  };
  return { ...zustand, create, stores };
});
