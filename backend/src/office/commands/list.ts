import * as cell from '../../services/tables/cells';
import { parsedAs, type OfficeCommand } from '../command';
import { textRows, type Report } from '../report';

const USUAL_LIMIT = 100;
const WIDEST_PADDING = 48;

function aligned(rows: string[][]): string[] {
  const widths: number[] = [];
  for (const row of rows)
    for (const [column, { length }] of row.entries())
      widths[column] = Math.min(WIDEST_PADDING, Math.max(widths[column] ?? 0, length));
  return rows.map((row) =>
    row
      .map((text, column) => text.replace(/\s/g, ' ').padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}

export const listCommand =
  (reports: Report[]): OfficeCommand =>
  (program, { ctx, say }) => {
    const parent = program.command('list').description('show records on the screen');
    for (const kind of reports) {
      const command = parent
        .command(kind.name)
        .description(kind.about)
        .option(
          '--limit <rows>',
          'the most rows to show',
          parsedAs(cell.number({ min: 1, max: 100_000 })),
          USUAL_LIMIT,
        );
      for (const option of kind.options ?? []) command.addOption(option);
      command.action(async (options: { limit: number }) => {
        const { limit } = options;
        const rows: string[][] = [];
        for await (const row of textRows(ctx, kind, options)) if (rows.push(row) > limit) break;
        if (rows.length === 0) return say('There are none.');
        for (const line of aligned([kind.columns, ...rows.slice(0, limit)])) say(line);
        if (rows.length > limit)
          say(`There are more. Raise --limit, or use "export ${kind.name}".`);
      });
    }
  };
