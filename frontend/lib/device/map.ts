import Constants from 'expo-constants';
import { lazy } from 'react';

/** Without a key, Google's map ends the whole app on Android as soon as it is drawn. */
export const configuredMap = Constants.expoConfig?.extra?.hasMapKey
  ? lazy(() => import('./google-map'))
  : null;
