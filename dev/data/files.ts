import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Papa from 'papaparse';

/** A file's own text or bytes, or rows to be written as CSV. */
export type Content = string | Uint8Array | object[];

const toCsv = (rows: object[]) =>
  Papa.unparse(rows, { columns: [...new Set(rows.flatMap((row) => Object.keys(row)))] });

/** Puts the content in a file that lasts as long as `use` does. */
export async function withFile<Result>(content: Content, use: (path: string) => Promise<Result>) {
  const folder = await mkdtemp(join(tmpdir(), 'neeljyot-'));
  try {
    const path = join(folder, 'sample.csv');
    await writeFile(path, Array.isArray(content) ? toCsv(content) : content);
    return await use(path);
  } finally {
    await rm(folder, { recursive: true });
  }
}
