import { userInfo } from 'node:os';

import { systemClock } from '../context';
import { connect } from '../db/connect';
import { migrate } from '../db/migrate';
import { databaseSettings, readSettings } from '../settings';
import { runOffice } from './program';

// npm moves to the project's root, but a file is named from where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');

// A reader such as `head` may stop listening, which is no fault of the command's.
process.stdout.on('error', () => undefined);

const { db, pool } = connect(process.env.DATABASE_URL ?? '');
process.exitCode = await runOffice(process.argv.slice(2), {
  ctx: { db, clock: systemClock },
  operator: process.env.SUDO_USER ?? process.env.USER ?? userInfo().username,
  out: process.stdout,
  err: process.stderr,
  async prepare() {
    readSettings(databaseSettings, process.env);
    await migrate(pool);
  },
});
await pool.end();
