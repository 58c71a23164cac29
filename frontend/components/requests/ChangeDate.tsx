import type { ServiceRequest } from '@neeljyot/domain/contracts/requests';
import { canPrefer, preferredDays } from '@neeljyot/domain/requests';
import { useState } from 'react';

import { Screen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { useChangeRequestDate } from '@/hooks/requests/use-requests';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';

import { PreferredDateCard } from './PreferredDateCard';

export function ChangeDate({ request, onClose }: { request: ServiceRequest; onClose: () => void }) {
  const { t } = useWords();
  const today = useToday();
  const change = useChangeRequestDate(request.id);
  const [chosen, setChosen] = useState(request.preferredDate);
  const date = canPrefer(chosen, today) ? chosen : preferredDays(today).first;
  return (
    <Screen
      title={t('requests.date.change')}
      subtitle={t(`common.requestType.${request.type}`)}
      onBack={onClose}
      footer={
        <SendButton
          label={t('requests.date.save')}
          isBusy={change.isPending}
          isDisabled={date === request.preferredDate}
          onPress={() => change.mutate(date, { onSuccess: onClose })}
        />
      }
    >
      <PreferredDateCard value={date} onChange={setChosen} />
    </Screen>
  );
}
