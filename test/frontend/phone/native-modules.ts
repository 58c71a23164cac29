// The native halves of React Native and of the libraries that are not Expo's.
import { device } from './device';
import { sendRequestOn } from './network';

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const emitter = { addListener() {}, removeListeners() {} };

export const NATIVE_MODULES = {
  Networking: { ...emitter, abortRequest() {}, sendRequest: sendRequestOn[process.env.EXPO_OS] },
  RNCAsyncStorage: {
    getAllKeys: (done) => done(null, [...device.disk.storage.keys()]),
    multiGet(keys, done) {
      const pairs = keys.map((key) => [key, device.disk.storage.get(key) ?? null]);
      done(null, pairs);
    },
    multiSet(pairs, done) {
      for (const [key, value] of pairs) device.disk.storage.set(key, value);
      done(null);
    },
    multiRemove(keys, done) {
      for (const key of keys) device.disk.storage.delete(key);
      done(null);
    },
  },
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: async () => ({ type: 'cellular', isConnected: true }),
  },
  RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: SAFE_AREA }) },
  NativeRNFBTurboApp: {
    ...emitter,
    NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
  },
  NativeRNFBTurboCrashlytics: {
    isCrashlyticsCollectionEnabled: true,
    isErrorGenerationOnJSCrashEnabled: true,
    setAttribute: async () => {},
    recordErrorPromise: async (report) => device.crashReports.push(report),
    crashWithStackPromise: async (report) => device.crashReports.push(report),
  },
  ReactNativeBlobUtil: { ...emitter, fetchBlob() {}, fetchBlobForm() {}, getConstants: () => ({}) },
  RNMapsAirModule: {},
  RNCDatePicker: { open: () => new Promise((resolve) => (device.closeDateDialog = resolve)) },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};
