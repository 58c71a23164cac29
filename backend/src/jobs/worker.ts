import { EventEmitter } from 'node:events';

import { Logger, parseCronItems, run, runOnce, type RunnerOptions } from 'graphile-worker';
import type { Pool } from 'pg';

import type { ServerContext } from '../context';
import { TASKS, type Task } from './tasks';

function workerOptions(ctx: ServerContext, pgPool: Pool): RunnerOptions {
  const runner = (task: Task) => async (payload: unknown) => {
    try {
      await task.run(ctx, payload);
    } catch (err) {
      ctx.log.error({ err, task: task.name }, 'A job failed');
      // The queue stores this message, so it must not be one that can quote a customer.
      throw new Error(`${task.name} failed`, { cause: err });
    }
  };
  return {
    pgPool,
    concurrency: 4,
    noHandleSignals: true,
    taskList: Object.fromEntries(TASKS.map((task) => [task.name, runner(task)])),
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error')
        ctx.log.error({ err: new Error(message) }, 'The job queue had a fault');
    }),
  };
}

export async function startWorker(ctx: ServerContext, pool: Pool) {
  // They go first, so that a backlog of messages cannot hold up the sweep.
  const options = { maxAttempts: 1, priority: -1 };
  const scheduled = TASKS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options }] : [],
  );
  const parsedCronItems = parseCronItems(scheduled);
  const events = new EventEmitter();
  // A worker whose very first look at the queue fails keeps that failure, and never runs a job.
  const firstLook = new Promise((resolve, reject) => {
    events.once('job:start', resolve).once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }: { error: Error }) => reject(error));
  });
  const starting = run({ ...workerOptions(ctx, pool), parsedCronItems, events });
  const [worker] = await Promise.all([starting, firstLook]);
  return worker;
}

/** Runs the jobs that are due, then returns. */
export function drainQueue(ctx: ServerContext, pool: Pool): Promise<void> {
  return runOnce(workerOptions(ctx, pool));
}
