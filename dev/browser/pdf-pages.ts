// Loaded beside the library, its worker runs in the page, and no script has to be fetched.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

export interface DrawnPage {
  picture: string;
  text: string;
}

// Enough for zooming in. Many more, and thin strokes vanish when the page is shown whole.
const PIXELS_A_POINT = 1.25 * devicePixelRatio;

async function drawPage(page: PDFPageProxy): Promise<DrawnPage> {
  const viewport = page.getViewport({ scale: PIXELS_A_POINT });
  const { width, height } = viewport;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  await page.render({ canvas, viewport }).promise;
  const { items } = await page.getTextContent();
  const text = items.map((item) => ('str' in item ? item.str : '')).join(' ');
  return { picture: canvas.toDataURL(), text };
}

export async function drawPages(uri: string): Promise<DrawnPage[]> {
  const data = await (await fetch(uri)).arrayBuffer();
  const pdf = await getDocument({ data }).promise;
  try {
    const pages = Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1));
    return await Promise.all(pages.map((page) => page.then(drawPage)));
  } finally {
    await pdf.destroy();
  }
}
