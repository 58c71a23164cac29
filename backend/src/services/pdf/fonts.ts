import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Script } from '@neeljyot/domain/scripts';
import { create, type Font } from 'fontkit';

import { remembering } from '../tables/remembering';

export type Weight = 'regular' | 'bold';

/** Chooses the font for a run of text. */
export type Typeface = (script: Script, weight: Weight) => PDFKit.Mixins.PDFFontSource;

const FILES: Record<Script, Record<Weight, string>> = {
  latin: {
    regular: 'nunito-sans/400Regular/NunitoSans_400Regular.ttf',
    bold: 'nunito-sans/700Bold/NunitoSans_700Bold.ttf',
  },
  gujarati: {
    regular: 'noto-sans-gujarati/400Regular/NotoSansGujarati_400Regular.ttf',
    bold: 'noto-sans-gujarati/600SemiBold/NotoSansGujarati_600SemiBold.ttf',
  },
  devanagari: {
    regular: 'noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf',
    bold: 'noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf',
  },
};

const packages = createRequire(import.meta.url);

/**
 * Parsing a font and shaping its words cost many times more than drawing a bill, and pdfkit does
 * both afresh for each document. This font is parsed once, and remembers the words it has shaped.
 * pdfkit rescales a shaped word in place to 1,000 units an em, so only such fonts can share one.
 */
const parsed = remembering((file): Font => {
  const font = create(readFileSync(packages.resolve(`@expo-google-fonts/${file}`))) as Font;
  const layout = remembering((word) => font.layout(word));
  return Object.assign(Object.create(font) as Font, { layout });
});

// pdfkit takes a parsed font, which its separately published types have yet to say.
export const brandTypeface: Typeface = (script, weight) =>
  parsed(FILES[script][weight]) as unknown as PDFKit.Mixins.PDFFontSource;
