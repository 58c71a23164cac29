import type { Writable } from 'node:stream';

import { InvalidArgumentError, type Command } from 'commander';

import type { Context } from '../context';
import { Misread, type Cell } from '../services/tables/cell';

/** What a command is handed. To refuse, it throws a `Refusal`. */
export interface Office {
  ctx: Context;
  /** Prints a line. */
  say: (line: string) => void;
  /** Prints the line that sums up the action, and keeps it in the record. */
  conclude: (line: string) => void;
  /** Prints a line apart from the result, which a script may be reading. */
  progress: (line: string) => void;
  out: Writable;
}

export type OfficeCommand = (program: Command, office: Office) => void;

/** Reads an argument or option as a file's cell would be read. */
export function parsedAs<Value>(cell: Cell<Value>) {
  return (written: string): Value => {
    const value = written.trim() ? cell.read(written.trim()) : new Misread('is empty');
    if (value instanceof Misread) throw new InvalidArgumentError(`It ${value.cause}.`);
    return value;
  };
}

/** Customers' text must not be able to steer a terminal. */
export const printable = (text: string) => text.replace(/[^\P{Cc}\n\t]/gu, ' ');
