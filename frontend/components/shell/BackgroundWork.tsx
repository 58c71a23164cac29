import { useForgetLostAccounts } from '@/hooks/accounts/use-accounts';
import { useTellServerTheLanguage } from '@/hooks/auth/use-me';
import { useNoteOpenAccount } from '@/hooks/emergency/use-emergency-area';
import { useSaveForOffline } from '@/hooks/offline/use-save-for-offline';
import { usePaymentWatcher } from '@/hooks/payments/use-payment-watcher';
import { usePushMessages } from '@/hooks/updates/use-push-messages';

/** What goes on whichever screen is open. It draws nothing, so its changes redraw no screen. */
export function BackgroundWork() {
  useForgetLostAccounts();
  useNoteOpenAccount();
  usePaymentWatcher();
  usePushMessages();
  useSaveForOffline();
  useTellServerTheLanguage();
  return null;
}
