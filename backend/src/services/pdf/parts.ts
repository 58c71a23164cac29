import { formatMoney, type Paise } from '@neeljyot/domain/money';

import { box, columns, rule, stack, type Block } from './blocks';
import { INK, TONES, type Tone } from './ink';
import { figure, text, type TextStyle } from './text';

export const BOLD = { weight: 'bold' } as const;
export const SMALL = { size: 10.5, ink: INK.secondary } as const;
const CAPTION = { ...SMALL, ...BOLD, ink: INK.brandText } as const;

export const caption = (words: string) => text(words, CAPTION);

export const amount = (paise: Paise, style?: TextStyle) =>
  figure(formatMoney(paise), { align: 'right', ...style });

/** A label, perhaps with a smaller second line. */
export const hinted = ({ label, hint }: { label: string; hint?: string }) =>
  stack([text(label), hint !== undefined && text(hint, SMALL)]);

/** Labels at the left and their values at the right. A pair without a value is left out. */
export const pairs = (list: [label: string, value: string | null | undefined][]) =>
  stack(
    list.map(([label, value]) =>
      value
        ? columns([text(label, { ink: INK.secondary }), text(value, { ...BOLD, align: 'right' })], {
            shares: [2, 3],
          })
        : false,
    ),
    3,
  );

interface Fact {
  label: string;
  value: string;
  look?: keyof typeof FACT_LOOKS;
}

const FACT_LOOKS = {
  plain: { fill: INK.inset, label: INK.secondary, value: INK.text },
  tinted: { fill: INK.brandTint, label: INK.secondary, value: INK.brandText },
  solid: { fill: INK.brandDeep, label: INK.onBrand, value: INK.onBrand },
};

/** A few figures side by side, each in its own box. */
export const facts = (list: Fact[]) =>
  columns(
    list.map(({ label, value, look = 'plain' }) => {
      const inks = FACT_LOOKS[look];
      const words = [
        figure(label, { ...SMALL, ink: inks.label }),
        figure(value, { ...BOLD, size: 18, ink: inks.value }),
      ];
      return box(stack(words), { fill: inks.fill });
    }),
    { gap: 6 },
  );

export function notice(tone: Tone, title: string, body: string): Block {
  const heading = text(title, { ...BOLD, size: 13, ink: TONES[tone].ink });
  return box(
    columns([heading, text(body, { align: 'right' })], { shares: [1, 3], isCentred: true }),
    {
      ...TONES[tone],
      padding: [12, 6],
    },
  );
}

/** Rows that may run over several pages, under a head that each of those pages repeats. */
export interface Table {
  head: Block;
  rows: Block[];
}

interface Column {
  heading: string;
  share: number;
  align?: 'right';
}

export function table(layout: Column[], rows: Block[][]): Table {
  const shares = layout.map(({ share }) => share);
  const line = (cells: Block[], fill?: string) =>
    box(columns(cells, { shares }), { fill, padding: [12, 4.5] });
  const headings = layout.map(({ heading, align }) =>
    text(heading, { ...CAPTION, align: align ?? 'left' }),
  );
  return {
    head: line(headings, INK.brandTint),
    rows: rows.map((cells) => stack([line(cells), rule])),
  };
}

/** The usual table: what it is for, and how much. */
export const amountsTable = (what: string, howMuch: string, rows: Block[][]) =>
  table(
    [
      { heading: what, share: 3 },
      { heading: howMuch, share: 1, align: 'right' },
    ],
    rows,
  );
