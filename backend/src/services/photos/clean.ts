import sharp from 'sharp';

import { Refusal } from '../refusal';

export const LARGEST_PHOTO_BYTES = 10 * 1024 * 1024;
const LONGEST_STORED_SIDE = 2000;
// A camera's plain JPEG is shrunk as it is read. Other kinds may be held whole in memory.
const MOST_MEGAPIXELS = { plainJpeg: 64, other: 16 };

// libvips can read SVG, TIFF and more. Strangers' bytes reach only these three of its decoders.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});
// No photo is worked on twice, so a cache would only hold memory.
sharp.cache(false);

const notAPhoto = () =>
  new Refusal(415, 'not_a_photo', {
    en: 'We could not read that photo. Please send a JPEG, PNG or WebP picture.',
    gu: 'અમે આ ફોટો વાંચી શક્યા નથી. કૃપા કરીને JPEG, PNG કે WebP ફોટો મોકલો.',
    hi: 'हम यह फ़ोटो पढ़ नहीं सके। कृपया JPEG, PNG या WebP फ़ोटो भेजें।',
  });

const tooManyPixels = (most: number) =>
  new Refusal(413, 'too_many_pixels', {
    en: `That photo is over ${most} megapixels. Please send a smaller one.`,
    gu: `આ ફોટો ${most} મેગાપિક્સેલથી મોટો છે. કૃપા કરીને નાનો ફોટો મોકલો.`,
    hi: `यह फ़ोटो ${most} मेगापिक्सेल से बड़ी है। कृपया छोटी फ़ोटो भेजें।`,
  });

/** Draws the picture afresh as an upright JPEG, so that nothing else in the file survives. */
export async function cleanPhoto(bytes: Uint8Array): Promise<Buffer> {
  try {
    const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { width, height, format, isProgressive } = await image.metadata();
    const most = MOST_MEGAPIXELS[format === 'jpeg' && !isProgressive ? 'plainJpeg' : 'other'];
    if (width * height > most * 2 ** 20) throw tooManyPixels(most);
    return await image
      .resize(LONGEST_STORED_SIDE, LONGEST_STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (error) {
    throw error instanceof Refusal ? error : notAPhoto();
  }
}
