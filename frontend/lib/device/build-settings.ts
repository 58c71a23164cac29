import Constants from 'expo-constants';

interface BuildSettings {
  apiUrl: string;
  hasMapKey: boolean;
  hasFirebase: boolean;
}

/** What app.config.ts found when this build was made. */
export const buildSettings = Constants.expoConfig?.extra as BuildSettings;
