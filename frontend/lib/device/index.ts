// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import type { Services } from '@/lib/ports';

import { backendPushChannel } from './backend-push-channel';
import { crashlyticsReporter } from './crashlytics-reporter';
import { documentFiles } from './document-files';
import { configuredMap } from './map';
import { openPaymentPage } from './payment-page';
import { NativePdfView } from './pdf-view';
import { secureTokenStore } from './secure-token-store';
import { SystemDatePicker } from './system-date-picker';

export function phoneServices(): Services {
  return {
    crashReporter: crashlyticsReporter(),
    files: documentFiles,
    push: backendPushChannel(),
    tokenStore: secureTokenStore,
    MapView: configuredMap,
    openPaymentPage,
    // Getters, so that their libraries are first run by a screen and not by the launch.
    get PdfView() {
      return NativePdfView;
    },
    get DatePicker() {
      return SystemDatePicker;
    },
  };
}
