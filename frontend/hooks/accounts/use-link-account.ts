import { requestLinkCode, verifyLinkCode } from '@neeljyot/domain/contracts/accounts';
import { router } from 'expo-router';

import { useCodeFlow } from '@/hooks/auth/use-code-flow';
import { useWords } from '@/hooks/use-words';
import { call } from '@/lib/api/client';
import { showSuccess } from '@/lib/toast';

export function useLinkAccount() {
  const { t } = useWords();
  return useCodeFlow({
    send: (body: { customerNo: string; mobile: string }) => call(requestLinkCode, { body }),
    async verify({ customerNo }, code) {
      await call(verifyLinkCode, { body: { customerNo, code } });
      showSuccess(t('accounts.link.done'));
      router.dismissTo('/');
    },
  });
}
