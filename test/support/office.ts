import { withFile, type Content } from '../../dev/data/files';
import { officeCommand } from '../../dev/server/office';
import type { Backend } from './backend';

/** `npm run office -- …args`, in this process. Answers `{ exitCode, stdout, stderr }`. */
export const office = ({ ctx }: Backend, ...args: string[]) =>
  officeCommand({ db: ctx.db, clock: ctx.clock }, args, 'clerk');

export const officeImport = (
  backend: Backend,
  kind: string,
  content: Content,
  ...flags: string[]
) => withFile(content, (path) => office(backend, 'import', kind, path, ...flags));
