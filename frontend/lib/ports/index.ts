import type { ComponentType } from 'react';

import type { CrashReporter } from './crash-reporter';
import type { DatePickerProps } from './date-picker';
import type { FileStore } from './file-store';
import type { MapView } from './map-view';
import type { PdfView } from './pdf-view';
import type { PushChannel } from './push-channel';
import type { TokenStore } from './token-store';

/** What the app needs from its platform. An entry point hands in one of each. */
export interface Services {
  crashReporter: CrashReporter;
  files: FileStore;
  PdfView: PdfView;
  push: PushChannel;
  tokenStore: TokenStore;
  /** Null in a build that has no key for a map. */
  MapView: MapView | null;
  /** Resolves when the payer is back in the app, which says nothing about the payment. */
  openPaymentPage: (url: string) => Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
}
