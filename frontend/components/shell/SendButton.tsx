import { Button, type ButtonProps } from '@/components/ui/Button';
import { hideToast } from '@/lib/toast';
import { useIsOffline } from '@/stores/connection';

/** A button that writes to the server. It is off while the offline banner shows. */
export function SendButton({ isDisabled, onPress, ...button }: ButtonProps) {
  const isOffline = useIsOffline();
  const send = () => {
    // The last attempt's error must not stand over this one's result.
    hideToast();
    onPress();
  };
  return <Button {...button} onPress={send} isDisabled={isOffline || isDisabled} />;
}
