/** The flame mark, on a 64 × 64 grid, to be filled even-odd. Icons, screens and PDFs all draw it. */
export const FLAME_PATH =
  'M34 3C35 12 41 17.5 46 24C49.5 28.5 52 34 52 41C52 52 43 61 32 61C21 61 12 52 12 41C12 33.5 15 27.5 19.5 23C20 27 21 29.5 23.5 31.5C22.5 20 26 10 34 3Z' +
  'M32 33.5C36.5 38.5 40 42.3 40 46.5C40 51 36.5 54.5 32 54.5C27.5 54.5 24 51 24 46.5C24 42.3 27.5 38.5 32 33.5Z';
