import type { Context } from '../context';
import { statement } from '../db/statement';

/** Names a kind of background work and the payload that it takes. `jobs/tasks.ts` runs it. */
export interface Job<Payload> {
  name: string;
  /** Call it inside the transaction that causes the job, so that both happen or neither. */
  enqueue(ctx: Context, ...payloads: Payload[]): Promise<void>;
}

const addJobs = statement<[specs: string]>(`
  select from graphile_worker.add_jobs(array(
    select json_populate_recordset(null::graphile_worker.job_spec, $1)))`);

/** A job that throws is tried again after ever longer waits: 12 attempts span about a day. */
export function defineJob<Payload>(name: string, attempts = 12): Job<Payload> {
  return {
    name,
    async enqueue(ctx, ...payloads) {
      const spec = (payload: Payload) => ({ identifier: name, payload, max_attempts: attempts });
      await addJobs(ctx, JSON.stringify(payloads.map(spec)));
    },
  };
}

/** The queue would keep a job that has had its last try, and its payload, for ever. */
export const dropAbandoned = statement<[]>(`
  select 1 from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where attempts >= max_attempts))`);

/**
 * Left alone, the queue waits four hours for a server that was killed. No job that can be tried
 * again takes even one minute, so a lock this old belongs to a server that is gone.
 */
export const freeOrphanedJobs = statement<[]>(`
  select graphile_worker.force_unlock_workers(array(
    select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '3 minutes'))`);
