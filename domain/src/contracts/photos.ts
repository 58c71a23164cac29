import * as z from 'zod';

import { byId, id } from './fields';
import { contract } from './route';

export const uploadPhoto = contract({
  method: 'POST',
  path: '/photos',
  summary: 'Upload a JPEG, PNG or WebP as raw bytes. The same bytes answer the same id again',
  access: 'user',
  body: z.instanceof(Uint8Array),
  response: z.object({ id }),
});

export const getPhoto = contract({
  method: 'GET',
  path: '/photos/:id',
  summary: 'A photo, as a JPEG, for the user who uploaded it',
  access: 'user',
  params: byId,
});
