import { join } from 'node:path';

import sharp from 'sharp';

const STYLE = `
  body { display: flex; gap: 20px; width: max-content; margin: 0; }
  img { width: 412px; border: 2px solid #cbd5e1; border-radius: 28px; }`;

/** Lays screenshots side by side as docs/images/NAME.webp, on a clear ground that suits any theme. */
export async function saveStrip(context, name, shots) {
  const page = await context.newPage();
  const images = shots.map(
    (shot) => `<img src="data:image/png;base64,${shot.toString('base64')}">`,
  );
  await page.setContent(`<!doctype html><style>${STYLE}</style>${images.join('')}`);
  await sharp(await page.screenshot({ fullPage: true, omitBackground: true }))
    .resize({ width: 2600 })
    .webp({ quality: 90, smartSubsample: true })
    .toFile(join(import.meta.dirname, '../../docs/images', `${name}.webp`));
  await page.close();
}
