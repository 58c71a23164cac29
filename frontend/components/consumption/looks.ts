import type { Direction } from '@neeljyot/domain/consumption/figures';

import { colours, tones } from '@/constants/colours';
import type { Look } from '@/constants/looks';

export const DIRECTION_LOOKS: Record<Direction, Look> = {
  more: { icon: 'trending-up', tone: 'orange' },
  less: { icon: 'trending-down', tone: 'green' },
  same: { icon: 'reorder-two-outline', tone: 'grey' },
};

/** Shared by the plot and its legend. Outlines, not colours alone, tell the kinds apart. */
export const BAR_PAINTS = {
  whole: { fill: colours.brandSoft, stroke: 'none' },
  partial: { fill: colours.brandTint, stroke: colours.brand },
  missing: { fill: 'none', stroke: 'none' },
};
export type BarKind = keyof typeof BAR_PAINTS;

export const CHOSEN_BAR_PAINTS = {
  ...BAR_PAINTS,
  whole: { ...BAR_PAINTS.whole, fill: colours.brandDeep },
  partial: { ...BAR_PAINTS.partial, stroke: colours.brandDeep },
};

export const BAR_OUTLINE = { strokeWidth: 2, strokeDasharray: '4 2' };
export const MISSING_MARK = { r: 4, fill: 'none', stroke: colours.inputBorder, strokeWidth: 1.5 };
export const AVERAGE_LINE = { stroke: tones.orange.text, strokeWidth: 1.5, strokeDasharray: '5 4' };
