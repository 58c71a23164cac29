import { request } from 'node:http';

import { attachPhoto } from '@neeljyot/backend/services/photos/store';
import { DAY } from '@neeljyot/domain/dates';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { givenUser } from '../support/given';
import { simultaneously } from '../support/http';
import { givenPhoto, picture } from '../support/photos';
import { useBackend } from './use-backend';

const backend = useBackend();

/** Announces a body and never sends it, so an answer proves that none was waited for. */
const statusBeforeBody = (length: number, headers = {}) =>
  new Promise((resolve, reject) => {
    const upload = request(`${backend.url}/photos`, {
      method: 'POST',
      headers: { 'content-length': length, 'content-type': 'image/jpeg', ...headers },
    });
    upload.on('error', reject).on('response', ({ statusCode }) => {
      resolve(statusCode);
      upload.destroy();
    });
    upload.flushHeaders();
  });

const stored = async (...ids: string[]) =>
  (await backend.query('select id from photos where id = any($1)', [ids])).map(({ id }) => id);

test.each(['jpeg', 'png', 'webp'])('a %s is taken, whatever it is labelled', async (format) => {
  const user = (await givenUser(backend)).withHeaders({ 'content-type': 'application/json' });
  const sent = await user.post('/photos', await picture(3000, 1500).toFormat(format).toBuffer());
  const { headers, body } = await user.get(`/photos/${sent.body.id}`);
  expect(headers.get('content-type')).toBe('image/jpeg');
  expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 2000, height: 1000 });
});

test('a photo loses its metadata and stays upright', async () => {
  const user = await givenUser(backend);
  const sideways = await picture()
    .withExif({ IFD0: { Artist: 'Ramesh' }, IFD3: { GPSLatitude: '21/1 10/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(sideways.includes('Ramesh')).toBe(true);

  const { body } = await user.get(`/photos/${(await user.post('/photos', sideways)).body.id}`);
  const { width, height, exif } = await sharp(body).metadata();
  expect({ width, height, exif }).toEqual({ width: 480, height: 640, exif: undefined });
});

test.each([
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', () => picture().gif().toBuffer()],
  ['a TIFF', () => picture().tiff().toBuffer()],
  ['a PDF', () => Buffer.from('%PDF-1.7')],
  ['half a JPEG', async () => (await picture().jpeg().toBuffer()).subarray(0, 1200)],
  ['an empty file', () => Buffer.alloc(0)],
])('%s is refused, naming what is taken', async (_, make) => {
  const user = (await givenUser(backend)).withHeaders({ 'content-type': 'image/jpeg' });
  const { status, body } = await user.post('/photos', await make());
  expect([status, body.code]).toEqual([415, 'not_a_photo']);
  expect(body.message).toContain('JPEG, PNG or WebP');
});

test.each([
  ['JPEG', picture(9000, 8000).jpeg({ optimiseCoding: false })],
  ['PNG', picture(5000, 4000).png()],
])('a small %s of too many pixels is refused', async (_, image) => {
  const vast = await image.toBuffer();
  const { status, body } = await (await givenUser(backend)).post('/photos', vast);
  expect([status, body.code]).toEqual([413, 'too_many_pixels']);
});

test('a stranger, 10 MB and a byte, and one upload too many are refused unread', async () => {
  const user = await givenUser(backend);
  const session = { authorization: `Bearer ${user.token}` };
  expect(await statusBeforeBody(1000)).toBe(401);
  expect(await statusBeforeBody(10 * 1024 * 1024 + 1, session)).toBe(413);

  const largest = Buffer.concat([await picture().jpeg().toBuffer()], 10 * 1024 * 1024);
  expect((await user.post('/photos', largest)).status).toBe(200);
  await simultaneously(58, () => user.post('/photos', Buffer.from('x')));
  expect(await statusBeforeBody(1000, session)).toBe(429);
});

test('only its uploader can see or attach a photo, and they get the same id again', async () => {
  const [user, other] = [await givenUser(backend), await givenUser(backend)];
  const bytes = await picture().jpeg().toBuffer();
  const { id } = (await user.post('/photos', bytes)).body;
  expect((await user.post('/photos', bytes)).body.id).toBe(id);
  expect((await other.post('/photos', bytes)).body.id).not.toBe(id);

  expect((await other.get(`/photos/${id}`)).status).toBe(404);
  expect((await backend.visitor.get(`/photos/${id}`)).status).toBe(401);
  await expect(attachPhoto(backend.ctx, other.id, id)).rejects.toMatchObject({ status: 404 });
});

test('unattached photos go after a day, and all but a bill’s go with their user', async () => {
  const user = await givenUser(backend);
  const ids = await simultaneously(3, () => givenPhoto(user));
  const [, attached, billed] = ids;
  await attachPhoto(backend.ctx, user.id, attached);
  await attachPhoto(backend.ctx, user.id, billed, { outlivesUser: true });

  await backend.runScheduled('sweep_photos');
  expect(await stored(...ids)).toHaveLength(3);
  backend.clock.advance(DAY);
  await backend.runScheduled('sweep_photos');
  expect((await stored(...ids)).sort()).toEqual([attached, billed].sort());
  await backend.query('delete from users where id = $1', [user.id]);
  expect(await stored(...ids)).toEqual([billed]);
});

test('the API’s description says that an upload is raw bytes', async () => {
  const { paths } = (await backend.visitor.get('/openapi.json')).body;
  expect(paths['/photos'].post.requestBody.content).toHaveProperty(['application/octet-stream']);
});
