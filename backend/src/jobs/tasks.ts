import type { ServerContext } from '../context';
import { dropExpiredRows } from '../services/housekeeping';
import { deliver, deliveryJob } from '../services/messages';
import { sweepPayments } from '../services/payments/follow-up';
import { refundJob, sendRefund } from '../services/payments/refunds';
import { erasePersonalData } from '../services/people/deletion';
import { sweepPhotos } from '../services/photos/store';
import { freeOrphanedJobs, type Job } from '../services/queue';
import { dropOldUpdates } from '../services/updates/inbox';

export interface Task {
  name: string;
  run(ctx: ServerContext, payload: unknown): Promise<unknown>;
  /** A crontab pattern, in UTC. One server runs each turn, however many there are. */
  schedule?: string;
}

const handle = <Payload>(
  { name }: Job<Payload>,
  run: (ctx: ServerContext, payload: Payload) => Promise<unknown>,
): Task => ({ name, run });

/** All the work that happens outside a request. */
export const TASKS: Task[] = [
  handle(deliveryJob, deliver),
  handle(refundJob, sendRefund),
  { name: 'sweep_payments', run: sweepPayments, schedule: '* * * * *' },
  { name: 'free_orphaned_jobs', run: (ctx) => freeOrphanedJobs(ctx), schedule: '* * * * *' },
  { name: 'sweep_photos', run: sweepPhotos, schedule: '20 * * * *' },
  { name: 'erase_personal_data', run: erasePersonalData, schedule: '30 20 * * *' },
  { name: 'drop_old_updates', run: dropOldUpdates, schedule: '45 20 * * *' },
  { name: 'drop_expired_rows', run: dropExpiredRows, schedule: '0 21 * * *' },
];
