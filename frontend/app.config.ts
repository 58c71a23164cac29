import type { ExpoConfig } from 'expo/config';

const BRAND = '#0a7ea4';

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
  experiments: { typedRoutes: true, reactCompiler: true },
});
