import { sum } from '@neeljyot/domain/numbers';

import type { Typeface } from './fonts';
import { INK } from './ink';

export interface Pen {
  pdf: PDFKit.PDFDocument;
  typeface: Typeface;
}

/** Given a width, it knows its height before it is drawn, so a page can break around it. */
export type Block = (
  pen: Pen,
  width: number,
) => { height: number; draw: (x: number, y: number) => void };

/** Blocks one under another. `false` leaves one out. */
export const stack =
  (blocks: (Block | false)[], gap = 0): Block =>
  (pen, width) => {
    const laid = blocks.filter((block) => block !== false).map((block) => block(pen, width));
    return {
      height: sum(laid.map(({ height }) => height + gap)) - gap,
      draw(x, top) {
        let y = top;
        for (const { draw, height } of laid) {
          draw(x, y);
          y += height + gap;
        }
      },
    };
  };

interface ColumnOptions {
  /** Each column's part of the width. They are equal unless this says otherwise. */
  shares?: number[];
  gap?: number;
  isCentred?: boolean;
}

export const columns =
  (
    blocks: Block[],
    { shares = blocks.map(() => 1), gap = 10, isCentred }: ColumnOptions = {},
  ): Block =>
  (pen, width) => {
    const unit = (width - gap * (blocks.length - 1)) / sum(shares);
    const laid = blocks.map((block, index) => ({
      left: sum(shares.slice(0, index)) * unit + gap * index,
      ...block(pen, (shares[index] ?? 0) * unit),
    }));
    const tallest = Math.max(...laid.map(({ height }) => height));
    return {
      height: tallest,
      draw(x, y) {
        for (const { draw, left, height } of laid)
          draw(x + left, isCentred ? y + (tallest - height) / 2 : y);
      },
    };
  };

interface BoxOptions {
  fill?: string;
  edge?: string;
  padding?: [x: number, y: number];
}

const CORNER = 7;

export const box =
  (block: Block, { fill, edge, padding: [padX, padY] = [12, 9] }: BoxOptions): Block =>
  (pen, width) => {
    const inner = block(pen, width - 2 * padX);
    const height = inner.height + 2 * padY;
    return {
      height,
      draw(x, y) {
        const outline = () => pen.pdf.roundedRect(x, y, width, height, CORNER);
        if (fill) outline().fill(fill);
        if (edge) outline().stroke(edge);
        inner.draw(x + padX, y + padY);
      },
    };
  };

const HAIRLINE = 0.75;

export const rule: Block = ({ pdf }, width) => ({
  height: HAIRLINE,
  draw: (x, y) => pdf.rect(x, y, width, HAIRLINE).fill(INK.border),
});
