import { hash } from 'node:crypto';

import { DAY } from '@neeljyot/domain/dates';
import { and, eq, lt, not } from 'drizzle-orm';

import type { Context } from '../../context';
import { photos } from '../../db/schema/photos';
import type { Quota } from '../quota';
import { notFound, Refusal } from '../refusal';
import { cleanPhoto } from './clean';

export const UPLOADS_A_USER: Quota = { name: 'photos', limit: 60, per: DAY };
const UNATTACHED_KEPT_FOR = DAY;

const photoMissing = () =>
  new Refusal(
    404,
    'photo_missing',
    {
      en: 'The photo did not reach us. Please add it again.',
      gu: 'ફોટો અમને મળ્યો નથી. કૃપા કરીને ફરી ઉમેરો.',
      hi: 'फ़ोटो हमें नहीं मिली। कृपया फिर से जोड़ें।',
    },
    { field: 'photoId' },
  );

const isTheirs = (userId: string, id: string) =>
  and(eq(photos.id, id), eq(photos.uploadedBy, userId));

/** The same bytes keep their id, so a form that is sent again is still the same form. */
export async function storePhoto({ db, clock }: Context, userId: string, bytes: Uint8Array) {
  const uploadedAt = clock.now();
  const [photo] = await db
    .insert(photos)
    .values({
      uploadedBy: userId,
      erasedWith: userId,
      digest: hash('sha256', bytes, 'base64url'),
      jpeg: await cleanPhoto(bytes),
      uploadedAt,
    })
    .onConflictDoUpdate({ target: [photos.uploadedBy, photos.digest], set: { uploadedAt } })
    .returning({ id: photos.id });
  if (!photo) throw photoMissing();
  return photo;
}

/** Call it in the transaction that makes the record. It answers the id to store there. */
export async function attachPhoto(
  { db }: Context,
  userId: string,
  id: string | undefined,
  { outlivesUser = false } = {},
): Promise<string | null> {
  if (id === undefined) return null;
  const { rowCount } = await db
    .update(photos)
    .set({ isAttached: true, ...(outlivesUser && { erasedWith: null }) })
    .where(isTheirs(userId, id));
  if (!rowCount) throw photoMissing();
  return id;
}

/** A user may read the photos that they uploaded, and the office may read any. */
export async function readPhoto({ db }: Context, id: string, reader: { id: string } | 'office') {
  const [photo] = await db
    .select({ jpeg: photos.jpeg })
    .from(photos)
    .where(reader === 'office' ? eq(photos.id, id) : isTheirs(reader.id, id));
  if (!photo) throw notFound();
  return photo.jpeg;
}

export async function sweepPhotos({ db, clock }: Context): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - UNATTACHED_KEPT_FOR);
  await db.delete(photos).where(and(not(photos.isAttached), lt(photos.uploadedAt, cutoff)));
}
