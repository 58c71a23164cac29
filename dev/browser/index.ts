import { registerRootComponent } from 'expo';
import { lazy } from 'react';

import { createApp } from '@/create-app';
import { backendPushChannel } from '@/lib/device/backend-push-channel';
import { openPaymentPage } from '@/lib/device/payment-page';

import { withLocalPush } from '../phone/local-push-channel';
import { cachedFiles } from './cached-files';
import { consoleReporter } from './console-reporter';
import { localTokenStore } from './local-token-store';
import { MonthCalendar } from './month-calendar';
import { makePageAccessible } from './page-access';
import { BrowserPdfView } from './pdf-view';
import { inPhoneFrame } from './phone-frame';

declare global {
  /** Browser tests set this, so that one export can talk to each test's own server. */
  var testApiUrl: string | undefined;
}

const App = createApp(
  globalThis.testApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000',
  {
    crashReporter: consoleReporter,
    files: cachedFiles,
    PdfView: BrowserPdfView,
    push: withLocalPush(backendPushChannel()),
    tokenStore: localTokenStore,
    MapView: lazy(() => import('./map/drawn-map')),
    openPaymentPage,
    DatePicker: MonthCalendar,
  },
);

makePageAccessible();
registerRootComponent(inPhoneFrame(App, process.env.EXPO_PUBLIC_DESK_URL));
