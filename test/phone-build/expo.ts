import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { EXPO_CLI, EXPO_ENV } from '../../dev/expo';

export const ROOT = join(import.meta.dirname, '../..');
export const APP = join(ROOT, 'frontend');
/** Inside the repository, so that a project copied here finds node_modules. */
export const SCRATCH = join(ROOT, 'dist/phone-check');

/** Runs an Expo command and answers what it printed, or throws its complaint. */
export function expo(cwd: string, args: string[], settings: Record<string, string> = {}): string {
  const env = { ...process.env, ...EXPO_ENV, EXPO_NO_DOTENV: '1', CI: '1', ...settings };
  const { status, stdout, stderr } = spawnSync(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    env: { ...env, NODE_ENV: undefined },
    encoding: 'utf8',
  });
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}
