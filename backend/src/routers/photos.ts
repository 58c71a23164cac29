import { getPhoto, uploadPhoto } from '@neeljyot/domain/contracts/photos';

import { identify } from '../services/auth/sessions';
import { LARGEST_PHOTO_BYTES } from '../services/photos/clean';
import { readPhoto, storePhoto, UPLOADS_A_USER } from '../services/photos/store';
import { spendQuota } from '../services/quota';
import { bearerToken } from './support/headers';
import { mounter, type Router } from './support/mount';

export const photosRouter: Router = async ({ app, route, ctx }) => {
  route(getPhoto, async ({ user, params, reply }) => {
    const jpeg = await readPhoto(ctx, params.id, user);
    return reply.type('image/jpeg').send(jpeg);
  });

  // In this scope a body is bytes, whatever it claims to be.
  await app.register((scope, _options, ready) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => {
      done(null, body);
    });
    scope.addHook('onRoute', (options) => {
      options.bodyLimit = LARGEST_PHOTO_BYTES;
      options.schema = { ...options.schema, consumes: ['application/octet-stream'] };
    });
    // The usual guard runs after the body is read, which is too late for megabytes.
    scope.addHook('onRequest', async (request) => {
      const { user } = await identify(ctx, bearerToken(request));
      await spendQuota(ctx, UPLOADS_A_USER, user.id);
    });
    mounter(scope, ctx)(uploadPhoto, ({ user, body }) => storePhoto(ctx, user.id, body));
    ready();
  });
};
