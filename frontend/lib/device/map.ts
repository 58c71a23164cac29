import { lazy } from 'react';

import { buildSettings } from './build-settings';

/** Without a key, Google's map ends the whole app on Android as soon as it is drawn. */
export const configuredMap = buildSettings.hasMapKey ? lazy(() => import('./google-map')) : null;
