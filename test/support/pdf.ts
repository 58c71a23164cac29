import { inflateSync } from 'node:zlib';

import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Each page's pieces of text, with where they stand, and all of it as one line. */
export async function readPdf(bytes: Buffer) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    pages.push(
      items
        .filter(({ str }) => str.trim())
        .map(({ str, width, transform: [, , , , x, y] }) => ({
          str,
          left: x,
          right: x + width,
          y,
        })),
    );
  }
  await pdf.destroy();
  return { pages, text: pages.flatMap((page) => page.map(({ str }) => str.trim())).join(' ') };
}

const ESCAPES = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };

/** The real letters behind shaped lines, which a reader copies and which pdf.js passes over. */
export function shapedLines(bytes: Buffer): string[] {
  const streams = [
    ...bytes.toString('latin1').matchAll(/FlateDecode\s*>>\nstream\n(.*?)\nendstream/gs),
  ];
  const content = streams.map(([, data]) =>
    inflateSync(Buffer.from(data, 'latin1')).toString('latin1'),
  );
  return [...content.join('').matchAll(/\/ActualText \(((?:\\.|[^\\)])*)\)/gs)].map(
    ([, literal]) => {
      const plain = literal.replace(/\\(.)/gs, (_, sign) => ESCAPES[sign] ?? sign);
      return new TextDecoder('utf-16be').decode(Buffer.from(plain, 'latin1'));
    },
  );
}
