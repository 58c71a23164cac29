import type { ExpoConfig } from 'expo/config';

const BRAND = '#0a7ea4';

// Optional. With a key, the native projects get Google's map. Without one, `hasMapKey` tells the
// app to show the station lists alone. Set it alike for the native build and for the bundle.
const mapKey = process.env.GOOGLE_MAPS_API_KEY;

export default (): ExpoConfig => ({
  name: 'Neeljyot',
  slug: 'neeljyot',
  version: '1.0.0',
  scheme: 'neeljyot',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.neeljyot' },
  android: {
    package: 'app.neeljyot',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND },
  },
  plugins: [
    'expo-router',
    'expo-secure-store',
    ['react-native-maps', { androidGoogleMapsApiKey: mapKey, iosGoogleMapsApiKey: mapKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'To find the CNG stations and emergency numbers near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'To photograph your meter, or a fault that you are reporting.',
        photosPermission: 'To send a photo of your meter, or of a fault that you are reporting.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: BRAND },
    ],
  ],
  extra: { hasMapKey: Boolean(mapKey) },
  experiments: { typedRoutes: true, reactCompiler: true },
});
