import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import type { Context } from '@neeljyot/backend/context';
import { runOffice } from '@neeljyot/backend/office/program';

/** Runs a real office command in this process, and answers what it printed. */
export async function officeCommand(ctx: Context, args: string[], operator = 'dev') {
  const [out, err] = [new PassThrough(), new PassThrough()];
  const printed = Promise.all([buffer(out), buffer(err)]);
  const exitCode = await runOffice(args, { ctx, operator, out, err });
  out.end();
  err.end();
  const [stdout, stderr] = await printed;
  return { exitCode, stdout: stdout.toString(), stderr: stderr.toString() };
}
