import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: { main: 'src/main.ts', office: 'src/office/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The domain package is TypeScript source, so it alone is compiled in.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@neeljyot/')),
});
