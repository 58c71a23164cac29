import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['domain/**/*.test.ts', 'backend/**/*.test.ts'],
    // Each file has a database of its own, so files can share the modules already loaded.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
