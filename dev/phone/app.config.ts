// Lets this file import another TypeScript file.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import appConfig from '../../frontend/app.config';

const DEV_API = 'http://localhost:4000';

/** The real app's config, but allowed to reach `npm run dev` without TLS. */
export default function devConfig(context: ConfigContext): ExpoConfig {
  const { ios, extra, ...config } = appConfig(context, '../../frontend');
  const infoPlist = {
    ...ios?.infoPlist,
    NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
  };
  return {
    ...config,
    name: 'Neeljyot Dev',
    ios: { ...ios, infoPlist },
    extra: extra?.apiUrl ? extra : { ...extra, apiUrl: DEV_API },
    experiments: { reactCompiler: true },
  };
}
