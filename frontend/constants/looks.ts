import type Ionicons from '@expo/vector-icons/Ionicons';
import type { BillStatus, PaymentStatus, Segment } from '@neeljyot/domain/vocabulary';

import type { Tone } from './colours';

export type IconName = keyof typeof Ionicons.glyphMap;

/** How a status is drawn. Its words are in the locale files, under the same name. */
export interface Look {
  icon: IconName;
  tone: Tone;
}

export const BILL_LOOKS: Record<BillStatus, Look> = {
  unpaid: { icon: 'document-text-outline', tone: 'orange' },
  part: { icon: 'pie-chart-outline', tone: 'blue' },
  paid: { icon: 'checkmark-circle-outline', tone: 'green' },
};

export const PAYMENT_LOOKS: Record<PaymentStatus, Look> = {
  initiated: { icon: 'ellipsis-horizontal', tone: 'grey' },
  pending: { icon: 'time-outline', tone: 'orange' },
  success: { icon: 'checkmark', tone: 'green' },
  failed: { icon: 'close', tone: 'red' },
};

export const SEGMENT_ICONS: Record<Segment, IconName> = {
  domestic: 'home-outline',
  commercial: 'storefront-outline',
  industrial: 'business-outline',
  noncommercial: 'school-outline',
  yhs: 'flame-outline',
};
