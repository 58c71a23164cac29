import { TransactionRollbackError } from 'drizzle-orm';

import type { Context } from '../../context';
import { inTransaction } from '../../db/transaction';

const MOST_NOTES = 1000;

/** What an import did, in the words that the office reads: "3 added, 2 unchanged". */
export class Summary {
  readonly counts = new Map<string, number>();
  readonly notes: string[] = [];

  count(outcome: string, howMany = 1): void {
    this.counts.set(outcome, (this.counts.get(outcome) ?? 0) + howMany);
  }

  note(line: string): void {
    if (this.notes.length < MOST_NOTES) this.notes.push(line);
    else this.notes[MOST_NOTES] = '…and more.';
  }
}

export interface ImportRun {
  path: string;
  dryRun: boolean;
  summary: Summary;
  progress: (line: string) => void;
}

/** One KIND of `office import KIND FILE`. It throws a `Refusal` before writing anything. */
export interface Importer {
  name: string;
  about: string;
  run: (ctx: Context, run: ImportRun) => Promise<void>;
}

/** One transaction. A dry run does the same work and rolls it back, so its counts are the real ones. */
export async function commitUnlessDry(
  ctx: Context,
  { dryRun }: ImportRun,
  work: (tx: Context) => Promise<void>,
): Promise<void> {
  try {
    await inTransaction(ctx, async (tx) => {
      await work(tx);
      if (dryRun) throw new TransactionRollbackError();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
}
