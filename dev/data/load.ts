import type { Context } from '@neeljyot/backend/context';

import { officeCommand } from '../server/office';
import { withFile, type Content } from './files';

/** Sample records take the same road as a utility's own: `office import KIND FILE`. */
export async function load(ctx: Context, kind: string, content: Content): Promise<void> {
  const { exitCode, stderr } = await withFile(content, (path) =>
    officeCommand(ctx, ['import', kind, path], 'sample data'),
  );
  if (exitCode !== 0) throw new Error(`The sample ${kind} did not load.\n${stderr}`);
}
