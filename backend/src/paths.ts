import { fileURLToPath } from 'node:url';

// src/ and dist/ sit side by side, so this holds before and after a build.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
