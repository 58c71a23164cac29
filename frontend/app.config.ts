// The native projects are generated from this. docs/phone-builds.md lists its settings.
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import reasons from './locales/permissions.json';
import { version } from './package.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const BRAND = '#0a7ea4';

/** Libraries ask for these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WAKE_LOCK',
];

const ALWAYS: Plugins = [
  ['expo-router', { sitemap: false }],
  ['expo-localization', { supportedLocales: Object.keys(reasons), supportsRTL: false }],
  // Its backup rules also keep our data out of a transfer to a new phone, as `allowBackup` does not.
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-location',
    { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
  ],
  ['expo-image-picker', { microphonePermission: false }],
  '@config-plugins/react-native-blob-util',
  '@config-plugins/react-native-pdf',
];

// Firebase's Swift packages need dynamic frameworks, with which Google's map cannot be linked.
const FIREBASE: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    {
      ios: {
        useFrameworks: 'static',
        forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics', 'react-native-maps'],
      },
    },
  ],
];

function readSettings(env: Record<string, string | undefined>) {
  const { EXPO_PUBLIC_API_URL: apiUrl = '', BUILD_NUMBER: buildNumber = '1' } = env;
  // Expo sets NODE_ENV when it bundles a release. Other commands need no address.
  if (env.NODE_ENV === 'production' && !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))) {
    throw new Error(
      `A release needs the server's https:// address in EXPO_PUBLIC_API_URL, which is "${apiUrl}".`,
    );
  }
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`BUILD_NUMBER must be a whole number above 0, and is "${buildNumber}".`);
  }
  return { apiUrl, buildNumber, mapKey: env.GOOGLE_MAPS_API_KEY };
}

function findFirebase(projectRoot: string, home: string) {
  const files = {
    android: `${home}/google-services.json`,
    ios: `${home}/GoogleService-Info.plist`,
  };
  const missing = Object.values(files).filter((file) => !existsSync(join(projectRoot, file)));
  if (missing.length === 1) {
    throw new Error(`Crash reports need both of Firebase's files. ${missing.join()} is missing.`);
  }
  return missing.length === 0 ? files : undefined;
}

/** `home` is the way to this folder from the project that is being built. */
export default function appConfig({ projectRoot }: ConfigContext, home = '.'): ExpoConfig {
  const { apiUrl, buildNumber, mapKey } = readSettings(process.env);
  const firebase = findFirebase(projectRoot, home);

  const splash = { image: `${home}/assets/splash.png`, imageWidth: 120, backgroundColor: BRAND };
  const map = { androidGoogleMapsApiKey: mapKey, iosGoogleMapsApiKey: mapKey };
  const plugins: Plugins = [...ALWAYS, ['expo-splash-screen', splash]];
  if (mapKey) plugins.push(['react-native-maps', map]);
  if (firebase) plugins.push(...FIREBASE);

  return {
    name: 'Neeljyot',
    slug: 'neeljyot',
    version,
    scheme: 'neeljyot',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    primaryColor: BRAND,
    icon: `${home}/assets/icon.png`,
    locales: Object.fromEntries(Object.entries(reasons).map(([code, ios]) => [code, { ios }])),
    ios: {
      bundleIdentifier: 'app.neeljyot',
      buildNumber,
      googleServicesFile: firebase?.ios,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...reasons.en, NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: {
      package: 'app.neeljyot',
      versionCode: Number(buildNumber),
      googleServicesFile: firebase?.android,
      adaptiveIcon: { foregroundImage: `${home}/assets/adaptive-icon.png`, backgroundColor: BRAND },
      allowBackup: false,
      permissions: ['android.permission.CAMERA'],
      blockedPermissions: UNUSED_PERMISSIONS,
    },
    plugins,
    // Not inlined in the bundle, where Metro's cache could keep an earlier build's address.
    extra: { apiUrl, hasMapKey: Boolean(mapKey), hasFirebase: Boolean(firebase) },
    experiments: { typedRoutes: true, reactCompiler: true },
  };
}
