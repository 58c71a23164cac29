import { hashKey, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { hasCode } from '@/lib/api/errors';

interface Steps<Details> {
  send: (details: Details) => Promise<unknown>;
  verify: (details: Details, code: string) => Promise<unknown>;
}

/** A code that is on its way, as `CodeScreen` needs it. */
export interface AwaitedCode {
  verify: (code: string) => Promise<unknown>;
  resend: () => Promise<unknown>;
  /** Back to the form, to correct the details. */
  cancel: () => void;
}

/** Give some details, then prove them with a code: sign-in, linking and contact changes. */
export function useCodeFlow<Details>({ send, verify }: Steps<Details>) {
  const [details, setDetails] = useState<Details | null>(null);
  const [lastSentFor, setLastSentFor] = useState<Details | null>(null);
  const request = useMutation({
    mutationFn: send,
    onSettled(_, error, sentFor) {
      // After going back and forward again, the earlier code is still the one to type, unless
      // the details were corrected: nothing has gone to the new ones.
      const isSame = hashKey([sentFor]) === hashKey([lastSentFor ?? sentFor]);
      if (error && !(isSame && hasCode(error, 'code_just_sent'))) return;
      setDetails(sentFor);
      setLastSentFor(sentFor);
    },
  });

  const awaited: (AwaitedCode & { details: Details }) | null =
    details === null
      ? null
      : {
          details,
          verify: (code) => verify(details, code),
          resend: () => send(details),
          cancel: () => setDetails(null),
        };
  return { request, awaited };
}
