import type { ConnectionStatus } from '@neeljyot/domain/vocabulary';

import type { Look } from './looks';

export const CONNECTION_LOOKS: Record<ConnectionStatus, Look> = {
  received: { icon: 'paper-plane-outline', tone: 'blue' },
  survey: { icon: 'clipboard-outline', tone: 'blue' },
  approved: { icon: 'thumbs-up-outline', tone: 'green' },
  installed: { icon: 'flame-outline', tone: 'green' },
  rejected: { icon: 'close', tone: 'red' },
};
