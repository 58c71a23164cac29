import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { FileStore } from '@/lib/ports/file-store';
import { folderFor } from '@/lib/private-data';

export const JPEG = 'image/jpeg';

// Enough to read a meter, and small enough to upload within the timeout on a weak signal.
const LONGEST_SIDE = 1400;
const QUALITY = 0.7;

async function shrink({ uri, width, height }: ImagePickerAsset) {
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    editor.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await editor.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY, base64: true });
  editor.release();
  image.release();
  return saved;
}

/** Keeps a picked photo as a small JPEG among its account's files, and answers its path. */
export async function keepPhoto(
  files: FileStore,
  customerNo: string | null,
  picked: ImagePickerAsset,
): Promise<string> {
  const { uri, base64 = '' } = await shrink(picked);
  const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
  const path = `${folderFor(customerNo)}/${randomUUID()}.jpg`;
  await files.save(path, bytes, JPEG);
  await Promise.allSettled([picked.uri, uri].map((copy) => files.removeTemporary(copy)));
  return path;
}
