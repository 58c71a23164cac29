import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { sum } from '@neeljyot/domain/numbers';

import { APP, expo } from './expo';

const API_URL = 'https://api.neeljyot.example';
const OUTPUT = join(APP, 'dist');

// Hermes has no compiler for Linux on Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

const readJson = (path: string) => JSON.parse(readFileSync(join(OUTPUT, path), 'utf8'));
const bytesIn = (path: string) => statSync(join(OUTPUT, path)).size;

function exportRelease(apiUrl: string) {
  const args = ['export', '--source-maps', ...(canCompile ? [] : ['--no-bytecode'])];
  expo(APP, args, { EXPO_PUBLIC_API_URL: apiUrl });
}

export function checkBundles(): void {
  for (const unsafe of ['', 'http://api.neeljyot.example'])
    assert.throws(() => exportRelease(unsafe), /needs the server's https:\/\/ address/);

  exportRelease(API_URL);
  for (const platform of ['android', 'ios']) {
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    const sources: string[] = readJson(`${bundle}.map`).sources;
    assert.ok(sources.includes('/frontend/index.ts'), 'The map names files from the root');
    const standIns = sources.filter((path) => /^\/(dev|test|bench)\/|@neeljyot\/dev-/.test(path));
    assert.deepEqual(standIns, [], `The ${platform} release holds ${standIns.join(', ')}`);
  }
}

export function androidSizes() {
  const { bundle, assets } = readJson('metadata.json').fileMetadata.android;
  const files = new Set<string>(assets.map(({ path }: { path: string }) => path));
  return { assets: sum([...files].map(bytesIn)), code: bytesIn(bundle), isBytecode: canCompile };
}
