import type { OfficeCommand } from '../command';
import { IMPORTERS } from '../importers';
import { REPORTS } from '../reports';
import { exceptionsCommand } from './exceptions';
import { exportCommand } from './export';
import { importCommand } from './import';
import { listCommand } from './list';
import { meterCommand } from './meter';
import { reconcileCommand } from './reconcile';
import { releaseCommand } from './release';
import { statusCommand } from './status';
import { verifyCommand } from './verify';
import { voidCommand } from './void';
import { withdrawCommand } from './withdraw';

export const COMMANDS: OfficeCommand[] = [
  // In the order that --help shows them.
  importCommand(IMPORTERS),
  listCommand(REPORTS),
  exportCommand(REPORTS),
  statusCommand,
  verifyCommand,
  exceptionsCommand,
  reconcileCommand,
  voidCommand,
  meterCommand,
  releaseCommand,
  withdrawCommand,
];
