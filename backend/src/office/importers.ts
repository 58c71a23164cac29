import type { Importer } from '../services/imports/importer';
import { ratesImport } from '../services/imports/rates';

export const IMPORTERS: Importer[] = [
  // In the order that a new utility loads them.
  ratesImport,
];
