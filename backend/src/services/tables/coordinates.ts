import { toLatinDigits } from '@neeljyot/domain/numbers';

import { Misread, type Cell } from './cell';

/** India's latitudes and longitudes do not overlap, so swapped columns are always caught. */
export const INDIA = { south: 6, north: 38, west: 68, east: 98 };

function degrees(kind: string, compassPoint: string, min: number, max: number): Cell<number> {
  // Degrees never reach a thousand, so a comma can only mark decimals.
  const shape = new RegExp(`^\\+?(\\d+(?:[.,]\\d+)?) ?°? ?${compassPoint}?$`, 'i');
  return {
    sqlType: 'float8',
    read(written) {
      const digits = shape.exec(toLatinDigits(written))?.[1];
      if (!digits) return new Misread('is not in decimal degrees, such as 23.0225');
      const value = Number(Number(digits.replace(',', '.')).toFixed(6));
      return value >= min && value <= max
        ? value
        : new Misread(`is not a ${kind} in India (${min} to ${max}). Are lat and lng swapped?`);
    },
  };
}

export const latitude = degrees('latitude', 'N', INDIA.south, INDIA.north);
export const longitude = degrees('longitude', 'E', INDIA.west, INDIA.east);
