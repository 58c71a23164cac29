import { migrate as runOurMigrations } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations as runQueueMigrations } from 'graphile-worker';
import type { Pool } from 'pg';

import { MIGRATIONS_FOLDER } from '../paths';
import { databaseOn } from './connect';

/** Safe when several servers start together: they take turns under one advisory lock. */
export async function migrate(pool: Pool): Promise<void> {
  const connection = await pool.connect();
  try {
    await connection.query(`select pg_advisory_lock(hashtext('neeljyot.migrate'))`);
    await runOurMigrations(databaseOn(connection), { migrationsFolder: MIGRATIONS_FOLDER });
    await runQueueMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  } finally {
    // Closing the connection is what gives up the lock.
    connection.release(true);
  }
}
