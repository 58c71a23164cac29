import { requestSignInCode, verifySignInCode } from '@neeljyot/domain/contracts/auth';
import { useState } from 'react';

import { hasInvitation } from '@/hooks/guests/use-invitations';
import { call } from '@/lib/api/client';
import { beginSession } from '@/stores/session';

import { useCodeFlow } from './use-code-flow';

export function useSignIn() {
  const [signedInAs, setSignedInAs] = useState<'new' | 'invited' | 'known' | null>(null);
  const flow = useCodeFlow({
    send: (body: { mobileOrEmail: string }) => call(requestSignInCode, { body }),
    async verify({ mobileOrEmail: target }, code) {
      const { token, isNew } = await call(verifySignInCode, { body: { target, code } });
      beginSession(token);
      if (isNew) setSignedInAs((await hasInvitation()) ? 'invited' : 'new');
      else setSignedInAs('known');
    },
  });
  return { ...flow, signedInAs };
}
