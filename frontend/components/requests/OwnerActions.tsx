import type { ServiceRequest } from '@neeljyot/domain/contracts/requests';
import { formatMoney } from '@neeljyot/domain/money';

import { SendButton } from '@/components/shell/SendButton';
import { ButtonRow } from '@/components/ui/Button';
import { useCancelRequest } from '@/hooks/requests/use-requests';
import { useWords } from '@/hooks/use-words';
import { confirm } from '@/stores/overlays';

interface Props {
  request: ServiceRequest;
  onChangeDate: () => void;
}

export function OwnerActions({ request: { id, fee, payment }, onChangeDate }: Props) {
  const { t } = useWords();
  const cancel = useCancelRequest(id);
  const question = {
    title: t('requests.cancel.question'),
    body:
      payment?.status === 'success'
        ? t('requests.cancel.paid', { amount: formatMoney(fee) })
        : t('requests.cancel.unpaid'),
    confirmLabel: t('requests.cancel.confirm'),
    dismissLabel: t('requests.cancel.keep'),
    isDestructive: true,
  };
  return (
    <ButtonRow>
      <SendButton kind="tonal" label={t('requests.date.change')} onPress={onChangeDate} />
      <SendButton
        kind="dangerTonal"
        label={t('requests.cancel.action')}
        isBusy={cancel.isPending}
        onPress={() => confirm(question, cancel.mutate)}
      />
    </ButtonRow>
  );
}
