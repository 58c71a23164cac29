import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';

import Papa from 'papaparse';

import { bestBy, MB, type Fit, type RawRow } from './files';

// Rows from a small chunk die young, which keeps the heap small.
const CHUNK_BYTES = 16 * 1024;
const LONGEST_ROW = MB;
const DELIMITERS = [',', ';', '\t', '|'];

const BAD_QUOTES = 'a quotation mark is not closed, or stands alone inside a quoted cell';
const ENDLESS_ROW = 'the row is longer than 1 MB, or a quotation mark is not closed';

const withPlainBreaks = (text: string) => text.replace(/\r+\n?/g, '\n').replaceAll('\uFEFF', '');

async function* textOf(path: string) {
  const chunks = createReadStream(path, { encoding: 'utf8', highWaterMark: CHUNK_BYTES });
  let endedInReturn = false;
  for await (const chunk of chunks as AsyncIterable<string>) {
    yield withPlainBreaks(endedInReturn ? chunk.replace(/^\n/, '') : chunk);
    endedInReturn = chunk.endsWith('\r');
  }
}

function parsedChunks(path: string, delimiter?: string): AsyncIterable<Papa.ParseResult<string[]>> {
  const text = Readable.from(textOf(path), { highWaterMark: 1 });
  const parsed = new Readable({ objectMode: true, highWaterMark: 1, read: () => text.resume() });
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    chunk: (result) => parsed.push(result) || text.pause(),
    complete: () => parsed.push(null),
    error: (error) => parsed.destroy(error),
  });
  return parsed.on('close', () => text.destroy());
}

const breaksIn = (cells: string[]) =>
  cells.reduce(
    (count, cell) => (cell.includes('\n') ? count + cell.split('\n').length - 1 : count),
    0,
  );

/** Streams the rows of a CSV file, a few hundred at a time. `head` is the text that it starts with. */
export async function* csvRows(path: string, head: string, fit: Fit): AsyncGenerator<RawRow[]> {
  // A title above the header misleads papaparse's own guess.
  const delimiter = bestBy(DELIMITERS, (delimiter) =>
    fit(Papa.parse<string[]>(withPlainBreaks(head), { delimiter }).data),
  );
  let line = 1;
  let unfinishedBytes = 0;
  for await (const { data, errors } of parsedChunks(path, delimiter)) {
    unfinishedBytes = data.length > 0 ? 0 : unfinishedBytes + CHUNK_BYTES;
    if (unfinishedBytes > LONGEST_ROW) {
      yield [{ line, cells: [], damage: ENDLESS_ROW }];
      return;
    }
    if (data.length === 0) continue;
    const damaged = new Set(errors.map(({ row }) => row));
    yield data.map((cells, index) => {
      const row = { line, cells, delimiter, damage: damaged.has(index) ? BAD_QUOTES : undefined };
      line += 1 + breaksIn(cells);
      return row;
    });
  }
}
