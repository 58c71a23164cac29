import { accountsImport } from '../services/imports/accounts';
import { articleImports } from '../services/imports/articles';
import { billsImport } from '../services/imports/bills';
import { emergencyImport } from '../services/imports/emergency';
import type { Importer } from '../services/imports/importer';
import { paymentsImport } from '../services/imports/payments';
import { ratesImport } from '../services/imports/rates';
import { roadsImport } from '../services/imports/roads';
import { stationsImport } from '../services/imports/stations';
import { statusesImport } from '../services/imports/statuses';

export const IMPORTERS: Importer[] = [
  // In the order that a new utility loads them.
  ratesImport,
  accountsImport,
  billsImport,
  paymentsImport,
  emergencyImport,
  ...articleImports,
  stationsImport,
  statusesImport,
  roadsImport,
];
