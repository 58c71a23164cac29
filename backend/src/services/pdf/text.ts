import { sum } from '@neeljyot/domain/numbers';
import { splitByScript } from '@neeljyot/domain/scripts';

import type { Block, Pen } from './blocks';
import type { Weight } from './fonts';
import { INK } from './ink';

export interface TextStyle {
  size?: number;
  weight?: Weight;
  ink?: string;
  align?: keyof typeof INDENT;
}

/** The part of a line's spare room that goes before it. */
const INDENT = { left: 0, centre: 0.5, right: 1 };

const BODY: Required<TextStyle> = { size: 12, weight: 'regular', ink: INK.text, align: 'left' };

// Both in font sizes. They leave room for vowel signs above and below the letters.
const LEADING = 1.45;
const BASELINE = 1.06;

const letters = new Intl.Segmenter();

function widthOf({ pdf, typeface }: Pen, line: string, { size, weight }: typeof BODY): number {
  return sum(
    splitByScript(line).map((run) =>
      pdf.font(typeface(run.script, weight), size).widthOfString(run.text),
    ),
  );
}

/** Breaks between words, and inside one only when it is wider than a whole line. */
function wrap(content: string, width: number, measure: (text: string) => number): string[] {
  if (measure(content) <= width) return [content];
  const pieces = content
    .split(/(?<= )/)
    .flatMap((word) =>
      measure(word) <= width ? [word] : Array.from(letters.segment(word), ({ segment }) => segment),
    );
  const lines = [];
  let line = '';
  for (const piece of pieces) {
    if (line && measure(line + piece) > width) {
      lines.push(line.trim());
      line = '';
    }
    line += piece;
  }
  return [...lines, line.trim()];
}

/**
 * Shaping merges and reorders letters, so search and copy must be told the real ones. Poppler places
 * that text by the axes and font size in force where its span ends, and pdfkit leaves the axes
 * upside down and no font set. Without both put right, the lines come out in no useful order.
 */
function readingAs(actual: string, size: number, pdf: Pen['pdf'], draw: () => void) {
  const turnOver = () => pdf.save().transform(1, 0, 0, -1, 0, pdf.page.height);
  turnOver().markContent('Span', { actual });
  turnOver();
  draw();
  const [anyFont = ''] = Object.keys(pdf.page.fonts as object);
  pdf.restore().addContent(`/${anyFont} ${size} Tf`).endMarkedContent().restore();
}

function drawLine({ pdf, typeface }: Pen, line: string, x: number, y: number, style: typeof BODY) {
  const runs = splitByScript(line);
  const draw = () => {
    pdf.x = x;
    for (const run of runs) {
      pdf.font(typeface(run.script, style.weight), style.size);
      pdf.text(run.text, pdf.x, y, { lineBreak: false, baseline: 'alphabetic' });
    }
  };
  if (runs.every(({ script }) => script === 'latin')) draw();
  else readingAs(line, style.size, pdf, draw);
}

/** Text in any mix of our scripts. pdfkit's own wrapping cannot align a line of several fonts. */
export const text =
  (content: string, look: TextStyle = {}): Block =>
  (pen, width) => {
    const style = { ...BODY, ...look };
    const measure = (line: string) => widthOf(pen, line, style);
    const lines = wrap(content.replace(/[\s\p{Cc}]+/gu, ' ').trim(), width, measure);
    return {
      height: lines.length * style.size * LEADING,
      draw(x, y) {
        pen.pdf.fillColor(style.ink);
        lines.forEach((line, index) => {
          const indent = (width - measure(line)) * INDENT[style.align];
          drawLine(pen, line, x + indent, y + (index * LEADING + BASELINE) * style.size, style);
        });
      },
    };
  };

/** An amount or a reading. Broken over two lines it would be misread, so it shrinks to fit. */
export const figure =
  (content: string, look: TextStyle = {}): Block =>
  (pen, width) => {
    const style = { ...BODY, ...look };
    const fit = Math.min(1, (width - 1) / widthOf(pen, content, style));
    const { draw } = text(content, { ...style, size: style.size * fit })(pen, width);
    const drop = (1 - fit) * style.size * BASELINE;
    return { height: style.size * LEADING, draw: (x, y) => draw(x, y + drop) };
  };
