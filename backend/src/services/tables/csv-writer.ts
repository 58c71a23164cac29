import Papa from 'papaparse';

// Without it, Excel reads Gujarati as Western text.
export const BYTE_ORDER_MARK = '\uFEFF';
// A negative amount is the one such start that must stay as it is.
const FORMULA = /^(?!-\d+(\.\d+)?$)\s*[=+\-@\t]/;
// A spreadsheet that splits at these would otherwise start a new cell, and perhaps a formula, there.
const OTHER_DELIMITERS = /[;\t]/;

/** Rows for a spreadsheet, in which no text can become a formula. */
export const csvLines = (rows: string[][]) =>
  `${Papa.unparse(rows, { escapeFormulae: FORMULA, quotes: (value: string) => OTHER_DELIMITERS.test(value) })}\r\n`;
