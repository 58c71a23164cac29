// Redraws the app's icons from the flame mark: npx tsx dev/draw-icons.ts
import { FLAME_PATH } from '@neeljyot/domain/brand';
import sharp from 'sharp';

import { colours } from '../frontend/constants/colours';

const GRADIENT = `
  <linearGradient id="g" x2="1" y2="1">
    <stop stop-color="${colours.brand}"/><stop offset="1" stop-color="${colours.brandDeep}"/>
  </linearGradient>
  <rect x="-64" y="-64" width="192" height="192" fill="url(#g)"/>`;

async function draw(name: string, { size = 1024, margin = 0, background = '' }) {
  const box = `${-margin} ${-margin} ${64 + 2 * margin} ${64 + 2 * margin}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${box}">
    ${background}<path d="${FLAME_PATH}" fill="${colours.onBrand}" fill-rule="evenodd"/></svg>`;
  const image = sharp(Buffer.from(svg));
  await (background ? image.removeAlpha() : image).toFile(`frontend/assets/${name}.png`);
}

await draw('icon', { margin: 16, background: GRADIENT });
await draw('favicon', { size: 64, margin: 8, background: GRADIENT });
// Android masks an adaptive icon to its middle two thirds.
await draw('adaptive-icon', { margin: 36 });
await draw('splash', { size: 512 });
