import { open, stat } from 'node:fs/promises';

import { formatNumber } from '@neeljyot/domain/numbers';

import { officeRefusal } from '../office-refusal';

export const MB = 1024 * 1024;

/** One row of a sheet as text. `damage` says why it cannot be split into cells. */
export interface RawRow {
  line: number;
  cells: string[];
  delimiter?: string;
  damage?: string;
}

/** The share of the needed columns, from 0 to 1, that a header in these top rows names. */
export type Fit = (top: string[][]) => number;

export function bestBy<Item>(items: readonly Item[], score: (item: Item) => number) {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Refuses a file that is missing or too large, before any of it is read. */
export async function checkFile(
  path: string,
  largestBytes: number,
  advice = 'Split it',
): Promise<void> {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw officeRefusal(`There is no file at ${path}.`);
  if (file.size > largestBytes)
    throw officeRefusal(
      `The file is larger than ${formatNumber(largestBytes / MB)} MB. ${advice}.`,
    );
}

export async function firstBytes(path: string, length: number): Promise<Buffer> {
  const file = await open(path);
  try {
    const { buffer, bytesRead } = await file.read({ buffer: Buffer.alloc(length) });
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}
