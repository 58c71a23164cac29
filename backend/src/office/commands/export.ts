import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { counted } from '../../services/office-refusal';
import { BYTE_ORDER_MARK, csvLines } from '../../services/tables/csv-writer';
import { printable, type OfficeCommand } from '../command';
import { withPhotosBeside } from '../photos';
import { textRows, type Report } from '../report';

const ROWS_A_WRITE = 500;

/** The file appears whole or not at all, and only its owner can read it. */
async function save(text: AsyncIterable<string>, file: string) {
  const unfinished = `${file}.part`;
  try {
    await pipeline(text, createWriteStream(unfinished, { mode: 0o600 }));
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}

export const exportCommand =
  (reports: Report[]): OfficeCommand =>
  (program, { ctx, out, conclude }) => {
    const parent = program.command('export').description('write records as CSV for a spreadsheet');
    for (const kind of reports) {
      const command = parent
        .command(kind.name)
        .description(kind.about)
        .argument('[file]', 'where to write, in place of standard output');
      for (const option of kind.options ?? []) command.addOption(option);
      command.action(async (file: string | undefined, options: unknown) => {
        const source = file ? withPhotosBeside(file, kind) : kind;
        let count = 0;
        async function* csv() {
          yield BYTE_ORDER_MARK;
          const waiting: string[][] = [kind.columns];
          for await (const row of textRows(ctx, source, options)) {
            if (++count % ROWS_A_WRITE === 0) yield csvLines(waiting.splice(0));
            waiting.push(row.map(printable));
          }
          yield csvLines(waiting);
        }
        if (!file) return pipeline(csv, out, { end: false });
        await save(csv(), file);
        conclude(`Wrote ${counted(count, 'row')} to ${file}.`);
      });
    }
  };
