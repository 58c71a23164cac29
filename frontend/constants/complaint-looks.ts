import type { ComplaintCategory } from '@neeljyot/domain/complaints';
import type { ComplaintStatus } from '@neeljyot/domain/vocabulary';

import type { IconName, Look } from './looks';

export const CATEGORY_ICONS: Record<ComplaintCategory, IconName> = {
  gas_leak: 'warning-outline',
  supply: 'flame-outline',
  billing: 'document-text-outline',
  meter: 'speedometer-outline',
  payment: 'card-outline',
  service: 'construct-outline',
  pressure: 'speedometer-outline',
  quantity: 'scale-outline',
  overcharging: 'cash-outline',
  availability: 'time-outline',
  staff: 'people-outline',
  other: 'chatbox-ellipses-outline',
};

export const COMPLAINT_LOOKS: Record<ComplaintStatus, Look> = {
  open: { icon: 'paper-plane-outline', tone: 'orange' },
  in_progress: { icon: 'construct-outline', tone: 'blue' },
  resolved: { icon: 'checkmark', tone: 'green' },
  closed: { icon: 'archive-outline', tone: 'grey' },
};
