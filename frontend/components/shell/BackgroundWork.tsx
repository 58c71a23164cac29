import { useForgetLostAccounts } from '@/hooks/accounts/use-accounts';
import { useTellServerTheLanguage } from '@/hooks/auth/use-me';
import { usePaymentWatcher } from '@/hooks/payments/use-payment-watcher';

/** What goes on whichever screen is open. It draws nothing, so its changes redraw no screen. */
export function BackgroundWork() {
  useForgetLostAccounts();
  usePaymentWatcher();
  useTellServerTheLanguage();
  return null;
}
