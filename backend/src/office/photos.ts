import { mkdir, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { readPhoto } from '../services/photos/store';
import type { Report } from './report';

/**
 * A report's `photo` column holds photo ids. On its way to `readings.csv`, each photo is written
 * to `readings-photos/` beside it, and the column names that file.
 */
export function withPhotosBeside(csvFile: string, kind: Report): Report {
  if (!kind.columns.includes('photo')) return kind;
  const { dir, name } = parse(csvFile);
  const folder = `${name}-photos`;

  return {
    ...kind,
    async *rows(ctx, options) {
      for await (const row of await kind.rows(ctx, options)) {
        if (typeof row.photo !== 'string') {
          yield row;
          continue;
        }
        const photo = `${folder}/${row.photo}.jpg`;
        await mkdir(join(dir, folder), { recursive: true, mode: 0o700 });
        await writeFile(join(dir, photo), await readPhoto(ctx, row.photo, 'office'), {
          mode: 0o600,
        });
        yield { ...row, photo };
      }
    },
  };
}
