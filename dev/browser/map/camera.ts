import type { Box, Line, Position } from '@neeljyot/domain/geo/line';

export interface Size {
  width: number;
  height: number;
}

/** The middle of the picture on the flat sheet, and how many pixels a degree of latitude takes. */
export interface Camera {
  x: number;
  y: number;
  scale: number;
}

/** A degree of longitude beside one of latitude, in the middle of Gujarat. */
const NARROWING = 0.924;
const SCALES = { least: 8, most: 200_000 };

const flat = ([lng, lat]: Position) => [lng * NARROWING, -lat] as const;

export const pathOf = (lines: Line[]) =>
  lines.map((line) => `M${line.map(flat).join('L')}`).join('');

export function cameraOn([west, south, east, north]: Box, { width, height }: Size): Camera {
  const [x, y] = flat([(west + east) / 2, (south + north) / 2]);
  return { x, y, scale: Math.min(width / (east - west) / NARROWING, height / (north - south)) };
}

export const zoomed = (camera: Camera, factor: number): Camera => ({
  ...camera,
  scale: Math.min(SCALES.most, Math.max(SCALES.least, camera.scale * factor)),
});

export function viewOf({ x, y, scale }: Camera, { width, height }: Size): Box {
  const [across, up] = [width / 2 / scale, height / 2 / scale];
  return [(x - across) / NARROWING, -y - up, (x + across) / NARROWING, -y + up];
}

export function pixelOf(position: Position, camera: Camera, { width, height }: Size) {
  const [x, y] = flat(position);
  return {
    left: (x - camera.x) * camera.scale + width / 2,
    top: (y - camera.y) * camera.scale + height / 2,
  };
}
