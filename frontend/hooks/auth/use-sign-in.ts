import { requestSignInCode, verifySignInCode } from '@neeljyot/domain/contracts/auth';
import { useState } from 'react';

import { call } from '@/lib/api/client';
import { beginSession } from '@/stores/session';

import { useCodeFlow } from './use-code-flow';

export function useSignIn() {
  const [signedInAs, setSignedInAs] = useState<'new' | 'known' | null>(null);
  const flow = useCodeFlow({
    send: (body: { mobileOrEmail: string }) => call(requestSignInCode, { body }),
    async verify({ mobileOrEmail: target }, code) {
      const { token, isNew } = await call(verifySignInCode, { body: { target, code } });
      beginSession(token);
      setSignedInAs(isNew ? 'new' : 'known');
    },
  });
  return { ...flow, signedInAs };
}
