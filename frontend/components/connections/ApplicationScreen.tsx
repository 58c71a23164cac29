import { inFives } from '@neeljyot/domain/contact';
import type { Connection } from '@neeljyot/domain/contracts/connections';
import { CONNECTION_COURSE } from '@neeljyot/domain/tracking';

import { SavedAt } from '@/components/shell/Loaded';
import { Screen } from '@/components/shell/Screen';
import { Timeline } from '@/components/tracking/Timeline';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { CopyRow } from '@/components/ui/CopyRow';
import { Message } from '@/components/ui/Message';
import { CONNECTION_LOOKS } from '@/constants/connection-looks';
import { useLatest } from '@/hooks/connections/use-tracking';
import { goBack } from '@/hooks/use-back';
import { useWords } from '@/hooks/use-words';
import { forgetApplication, type KnownApplication } from '@/stores/applications';
import { confirm } from '@/stores/overlays';

import { ApplicationFacts } from './ApplicationFacts';

/** A visitor cannot sign out, and may have applied on someone else's phone. */
function ForgetButton({ application }: { application: Connection }) {
  const { t } = useWords();
  const question = {
    title: t('connections.forget.question'),
    body: t('connections.forget.body', { refNo: application.refNo }),
    confirmLabel: t('connections.forget.confirm'),
  };
  const forget = () => {
    goBack();
    forgetApplication(application);
  };
  return (
    <Button
      kind="plain"
      label={t('connections.forget.start')}
      onPress={() => confirm(question, forget)}
    />
  );
}

export function ApplicationScreen({ known }: { known: KnownApplication }) {
  const { t } = useWords();
  const latest = useLatest(known);
  const { refNo, mobile, status, history } = latest.data;
  return (
    <Screen
      title={t('connections.title')}
      isRefreshable
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <SavedAt query={latest} />
      <Message
        {...CONNECTION_LOOKS[status]}
        title={t(`connections.now.${status}.title`)}
        body={t(`connections.now.${status}.body`, {
          mobile: inFives(mobile),
          reason: history.at(-1)?.note,
        })}
      />
      <RowsCard>
        <CopyRow label={t('common.reference')} value={refNo} />
      </RowsCard>
      <Timeline
        course={CONNECTION_COURSE}
        status={status}
        history={history}
        looks={CONNECTION_LOOKS}
        titleOf={(step) => t(`connections.status.${step}`)}
        outlookOf={(step) => (step === 'rejected' ? '' : t(`connections.steps.${step}.body`))}
      />
      <ApplicationFacts details={latest.data} />
      <ForgetButton application={latest.data} />
    </Screen>
  );
}
