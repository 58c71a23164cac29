import * as auth from '@neeljyot/domain/contracts/auth';

import { closeSession } from '../services/auth/sessions';
import { finishSignIn, startSignIn } from '../services/auth/sign-in';
import { saveLanguage } from '../services/auth/users';
import { addressOf, bearerToken } from './support/headers';
import { DONE, type Router } from './support/mount';

export const authRouter: Router = ({ route, ctx }) => {
  route(auth.requestSignInCode, async ({ body, language, request }) => {
    await startSignIn(ctx, { target: body.mobileOrEmail, language, address: addressOf(request) });
    return DONE;
  });

  route(auth.verifySignInCode, ({ body, language }) => finishSignIn(ctx, { ...body, language }));

  route(auth.signOut, async ({ request }) => {
    await closeSession(ctx, bearerToken(request));
    return DONE;
  });

  route(auth.getMe, ({ user }) => user);

  route(auth.setLanguage, async ({ user, body }) => {
    await saveLanguage(ctx, user.id, body.language);
    return { ...user, ...body };
  });
};
