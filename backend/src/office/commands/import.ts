import { formatNumber } from '@neeljyot/domain/numbers';

import { Summary, type Importer } from '../../services/imports/importer';
import type { OfficeCommand } from '../command';

function describe({ counts }: Summary): string {
  const parts = [...counts].map(([outcome, count]) => `${formatNumber(count)} ${outcome}`);
  return parts.join(', ') || 'the file has no rows';
}

export const importCommand =
  (importers: Importer[]): OfficeCommand =>
  (program, { ctx, say, conclude, progress }) => {
    const parent = program.command('import').description('check a whole file, then load it');
    for (const { name, about, run } of importers)
      parent
        .command(name)
        .description(about)
        .argument('<file>')
        .option('--dry-run', 'say what would change, and change nothing', false)
        .action(async (path: string, { dryRun }: { dryRun: boolean }) => {
          const summary = new Summary();
          await run(ctx, { path, dryRun, summary, progress });
          conclude(`${dryRun ? 'Dry run of' : 'Imported'} ${name}: ${describe(summary)}.`);
          for (const note of summary.notes) say(note);
          if (dryRun) say('Nothing was changed.');
        });
  };
