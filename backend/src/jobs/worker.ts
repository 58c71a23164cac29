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

export function startWorker(ctx: ServerContext, pool: Pool) {
  const scheduled = TASKS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : [],
  );
  return run({ ...workerOptions(ctx, pool), parsedCronItems: parseCronItems(scheduled) });
}

/** Runs the jobs that are due, then returns. */
export function drainQueue(ctx: ServerContext, pool: Pool): Promise<void> {
  return runOnce(workerOptions(ctx, pool));
}
