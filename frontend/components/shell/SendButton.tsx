import { Button, type ButtonProps } from '@/components/ui/Button';
import { useIsOffline } from '@/stores/connection';

/** A button that writes to the server. It is off while the offline banner shows. */
export function SendButton({ isDisabled, ...button }: ButtonProps) {
  const isOffline = useIsOffline();
  return <Button {...button} isDisabled={isOffline || isDisabled} />;
}
