import { buffer } from 'node:stream/consumers';
import { setImmediate as letOthersRun } from 'node:timers/promises';

import { FLAME_PATH } from '@neeljyot/domain/brand';
import { dateFormats } from '@neeljyot/domain/date-format';
import type { Language, Translated } from '@neeljyot/domain/language';
import PDFDocument from 'pdfkit';

import { columns, rule, stack, type Block, type Pen } from './blocks';
import { brandTypeface } from './fonts';
import { INK } from './ink';
import { BOLD, SMALL, type Table } from './parts';
import { text } from './text';

/** What goes under the letterhead. `false` leaves a section out. */
export interface Paper {
  language: Language;
  title: string;
  subtitle: string;
  sections: (Block | Table | false)[];
}

// A4, in points.
const PAGE = { width: 595.28, height: 841.89 };
const MARGIN = 36;
const WIDTH = PAGE.width - 2 * MARGIN;
const FOOTER_TOP = PAGE.height - 44;
const GAP = 12;
const MARK_SIZE = 46;

const NAME: Translated = { en: 'Neeljyot', gu: 'નીલજ્યોત', hi: 'नीलज्योत' };
const TRADE: Translated = {
  en: 'Piped natural gas',
  gu: 'પાઇપ્ડ નેચરલ ગેસ',
  hi: 'पाइप्ड नेचुरल गैस',
};
const smallPrint = (when: string): Translated => ({
  en: `As on ${when}. Made by computer; no signature is needed.`,
  gu: `${when} મુજબ. કમ્પ્યુટરથી બનેલું છે; સહીની જરૂર નથી.`,
  hi: `${when} के अनुसार। कंप्यूटर से बना है; हस्ताक्षर की ज़रूरत नहीं है।`,
});

const flameMark: Block = ({ pdf }) => ({
  height: MARK_SIZE,
  draw(x, y) {
    pdf.roundedRect(x, y, MARK_SIZE, MARK_SIZE, 11).fill(INK.brand);
    pdf
      .save()
      .translate(x + 7, y + 7)
      .scale(0.5);
    pdf.path(FLAME_PATH).fill(INK.onBrand, 'even-odd').restore();
  },
});

function letterhead({ language, title, subtitle }: Paper): Block {
  const sender = stack([
    text(NAME[language], { ...BOLD, size: 21, ink: INK.brandDeep }),
    text(TRADE[language], { ink: INK.secondary }),
  ]);
  const subject = stack([
    text(title, { ...BOLD, size: 21, align: 'right' }),
    text(subtitle, { ink: INK.secondary, align: 'right' }),
  ]);
  const shares = [MARK_SIZE, 150, 305];
  return stack([columns([flameMark, sender, subject], { shares, isCentred: true }), rule], GAP);
}

/** Fills pages from the top. A block is never split; a table breaks between its rows. */
async function flow(pen: Pen, paper: Paper): Promise<void> {
  const top = letterhead(paper)(pen, WIDTH);
  let y = 0;
  const place = ({ draw, height }: ReturnType<Block>) => {
    draw(MARGIN, y);
    y += height;
  };
  const turnPage = () => {
    pen.pdf.addPage().rect(0, 0, PAGE.width, 8).fill(INK.brand);
    y = 28;
    place(top);
    y += GAP;
  };

  turnPage();
  for (const section of paper.sections.filter((each) => each !== false)) {
    const isTable = 'rows' in section;
    const head = (isTable ? section.head : stack([]))(pen, WIDTH);
    for (const [index, block] of (isTable ? section.rows : [section]).entries()) {
      const row = block(pen, WIDTH);
      const overflows = y + (index === 0 ? head.height : 0) + row.height > FOOTER_TOP - GAP / 2;
      if (overflows) turnPage();
      if (overflows || index === 0) place(head);
      place(row);
      if (overflows) await letOthersRun();
    }
    y += GAP;
  }
}

async function addFooters(pen: Pen, note: string): Promise<void> {
  const { count } = pen.pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pen.pdf.switchToPage(page);
    const words = [text(note, SMALL), text(`${page + 1} / ${count}`, { ...SMALL, align: 'right' })];
    stack([rule, columns(words, { shares: [8, 1] })], 6)(pen, WIDTH).draw(MARGIN, FOOTER_TOP);
    await letOthersRun();
  }
}

export async function renderPdf(
  paper: Paper,
  now: Date,
  typeface = brandTypeface,
): Promise<Buffer> {
  const { language, title, subtitle } = paper;
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    // The first version with replacement text for shaped letters.
    pdfVersion: '1.5',
    lang: `${language}-IN`,
    info: { Title: `${title} · ${subtitle}`, Author: NAME.en, CreationDate: now },
    displayTitle: true,
    autoFirstPage: false,
    bufferPages: true,
    // Otherwise every document loads Helvetica, unused.
    font: '',
  });
  const pen = { pdf, typeface };
  await flow(pen, paper);
  await addFooters(pen, smallPrint(dateFormats(language).moment(now))[language]);
  pdf.end();
  return buffer(pdf);
}
