import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

const ENTRY_POINTS = { main: 'src/main.ts', office: 'src/office/main.ts' };
// `npm run office` builds its own entry first: a TypeScript loader would cost it 50 MB.
const [only] = process.argv.slice(2);

const { outputFiles } = await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: only ? { [only]: ENTRY_POINTS[only] } : ENTRY_POINTS,
  outdir: 'dist',
  write: false,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The domain package is TypeScript source, so it alone is compiled in.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@neeljyot/')),
});

// Replaced whole, and only when changed: another command may be starting, or the disk be read-only.
for (const { path, text } of outputFiles) {
  if (text === (await readFile(path, 'utf8').catch(() => null))) continue;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(`${path}.${process.pid}`, text);
  await rename(`${path}.${process.pid}`, path);
}
