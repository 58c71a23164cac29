import type { RequestEvent } from '@neeljyot/domain/contracts/requests';
import type { RequestType } from '@neeljyot/domain/vocabulary';

import type { IconName, Look } from './looks';

export const REQUEST_ICONS: Record<RequestType, IconName> = {
  geyser_point: 'water-outline',
  extra_kitchen_point: 'restaurant-outline',
  temp_disconnection: 'pause-circle-outline',
};

export const REQUEST_LOOKS: Record<RequestEvent, Look> = {
  awaiting_payment: { icon: 'card-outline', tone: 'orange' },
  submitted: { icon: 'paper-plane-outline', tone: 'blue' },
  scheduled: { icon: 'calendar-outline', tone: 'blue' },
  completed: { icon: 'checkmark', tone: 'green' },
  cancelled: { icon: 'close', tone: 'red' },
  fee_paid: { icon: 'checkmark', tone: 'green' },
  date_changed: { icon: 'calendar-outline', tone: 'grey' },
  refund_started: { icon: 'arrow-undo-outline', tone: 'blue' },
  refunded: { icon: 'checkmark', tone: 'green' },
  refund_failed: { icon: 'alert', tone: 'orange' },
};
