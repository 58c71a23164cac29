import { getBillPdf, getStatement } from '@neeljyot/domain/contracts/bills';
import { getReceiptPdf, type Payment } from '@neeljyot/domain/contracts/payments';
import type { FinancialYear } from '@neeljyot/domain/financial-year';
import { LANGUAGES, type Language } from '@neeljyot/domain/language';

import { download } from '@/lib/api/client';
import { isWithheld, offlineError } from '@/lib/api/errors';
import type { FileStore } from '@/lib/ports/file-store';
import { folderFor } from '@/lib/private-data';
import { isOffline, useConnection } from '@/stores/connection';

const FORMATS = {
  pdf: { mimeType: 'application/pdf', firstBytes: '%PDF-' },
  csv: { mimeType: 'text/csv', firstBytes: '\xEF\xBB\xBF' },
};

/** A file that the server makes in any language, and that the phone keeps a copy of. */
export interface Issued {
  folder: string;
  name: string;
  format: keyof typeof FORMATS;
  fetch: (lang: Language) => Promise<Uint8Array<ArrayBuffer>>;
}

export const billPdf = (customerNo: string, id: string): Issued => ({
  folder: folderFor(customerNo),
  name: `bill-${customerNo}-${id.slice(0, 8)}`,
  format: 'pdf',
  fetch: (lang) => download(getBillPdf, { params: { id }, query: { lang } }),
});

export const receiptPdf = ({ id, customerNo, outstanding }: Payment): Issued => ({
  // Someone who is not linked sees no dues, and has no folder for the account.
  folder: folderFor(outstanding === null ? null : customerNo),
  name: `receipt-${customerNo}-${id.slice(0, 8)}`,
  format: 'pdf',
  fetch: (lang) => download(getReceiptPdf, { params: { id }, query: { lang } }),
});

export const statementFile = (
  customerNo: string,
  fy: FinancialYear,
  format: Issued['format'],
): Issued => ({
  folder: folderFor(customerNo),
  name: `statement-${customerNo}-${fy}`,
  format,
  fetch: (lang) => download(getStatement, { params: { customerNo }, query: { fy, format, lang } }),
});

// Whoever it is shared with sees the name. Part of it can come from a link, so it is kept plain.
const pathOf = ({ folder, name, format }: Issued, language: Language) =>
  `${folder}/neeljyot-${name.replace(/\W/g, '-')}-${language}.${format}`;

/** Enough for History's two years of monthly bills, receipts and statements. */
const MOST_KEPT_IN_A_FOLDER = 60;

/** Photos share the folder and stay, since a draft's cannot be fetched again. */
async function dropOldest(files: FileStore, folder: string) {
  const documents = (await files.list(folder)).filter((path) => /\.(pdf|csv)$/.test(path));
  for (const path of documents.slice(0, -MOST_KEPT_IN_A_FOLDER)) await files.remove(path);
}

/**
 * Fetches and saves a document, since what it says changes with every payment. When the server
 * cannot be reached it gives a saved copy instead, in another language if there is no other.
 */
export async function obtain(files: FileStore, document: Issued, language: Language) {
  const { mimeType, firstBytes } = FORMATS[document.format];
  try {
    if (isOffline(useConnection.getState())) throw offlineError();
    const bytes = await document.fetch(language);
    // A hotel's sign-in page also answers 200.
    if (String.fromCharCode(...bytes.slice(0, firstBytes.length)) !== firstBytes)
      throw offlineError();
    const path = pathOf(document, language);
    const uri = await files.save(path, bytes, mimeType);
    await dropOldest(files, document.folder);
    return { path, mimeType, uri, isFresh: true };
  } catch (error) {
    for (const path of [language, ...LANGUAGES].map((each) => pathOf(document, each))) {
      if (isWithheld(error)) await files.remove(path);
      const uri = await files.find(path);
      if (uri) return { path, mimeType, uri, isFresh: false };
    }
    throw error;
  }
}
