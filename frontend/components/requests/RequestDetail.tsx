import type { Account } from '@neeljyot/domain/contracts/accounts';
import type { ServiceRequest } from '@neeljyot/domain/contracts/requests';
import { isOwnersToChange } from '@neeljyot/domain/requests';
import { REQUEST_COURSE } from '@neeljyot/domain/tracking';
import { router } from 'expo-router';

import { GetHelp } from '@/components/complaints/GetHelp';
import { Timeline } from '@/components/tracking/Timeline';
import { Card, RowsCard } from '@/components/ui/Card';
import { CopyRow } from '@/components/ui/CopyRow';
import { Pill } from '@/components/ui/Pill';
import { LinkRow, Row } from '@/components/ui/Row';
import { REQUEST_ICONS, REQUEST_LOOKS } from '@/constants/request-looks';
import { useRequestWords } from '@/hooks/requests/use-request-words';
import { useWords } from '@/hooks/use-words';

import { DayHeadline } from './DayHeadline';
import { FeeCard } from './FeeCard';
import { OwnerActions } from './OwnerActions';
import { Preparations } from './Preparations';
import { RequestNotice } from './RequestNotice';

interface Props {
  account: Account;
  request: ServiceRequest;
  onChangeDate: () => void;
}

export function RequestDetail({ account, request, onChangeDate }: Props) {
  const { t } = useWords();
  const { day, pill } = useRequestWords(request);
  const { type, status, history, payment, reference, note } = request;
  const isPaid = payment?.status === 'success';
  const feeState = payment?.refund === 'refunded' ? 'refunded' : isPaid ? 'paid' : 'total';

  return (
    <>
      <Card>
        <DayHeadline icon={REQUEST_ICONS[type]} {...day}>
          <Pill {...pill} />
        </DayHeadline>
        {isOwnersToChange(status) && payment?.status !== 'pending' && (
          <OwnerActions request={request} onChangeDate={onChangeDate} />
        )}
      </Card>
      <RequestNotice account={account} request={request} />
      <Timeline
        course={REQUEST_COURSE}
        status={status}
        history={history}
        looks={REQUEST_LOOKS}
        titleOf={(event) =>
          event === 'awaiting_payment' ? t('requests.made') : t(`requests.status.${event}`)
        }
        outlookOf={(step) =>
          step === 'awaiting_payment' || step === 'cancelled' ? '' : t(`requests.outlook.${step}`)
        }
      />
      {status === 'scheduled' && (
        <Card caption={t('requests.prepare')}>
          <Preparations type={type} />
        </Card>
      )}
      <FeeCard quote={request} totalLabel={t(`requests.fee.${feeState}`)}>
        {isPaid && (
          <LinkRow
            icon="receipt-outline"
            label={t('requests.viewReceipt')}
            onPress={() => router.push(`/payments/${payment.id}`)}
          />
        )}
      </FeeCard>
      <RowsCard caption={t('requests.yours')}>
        <CopyRow label={t('common.reference')} value={reference} />
        <Row label={t('requests.address')} hint={account.address} />
        {note !== '' && <Row label={t('requests.note.yours')} hint={note} />}
      </RowsCard>
      <GetHelp category="service" subject={request} />
    </>
  );
}
