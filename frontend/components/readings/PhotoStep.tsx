import type { Estimate, Meter } from '@neeljyot/domain/contracts/readings';
import { HIGH_USE_FACTOR, judgeReading, withoutRedDigits } from '@neeljyot/domain/meter';
import { formatNumber } from '@neeljyot/domain/numbers';
import { useState } from 'react';

import { PhotoField } from '@/components/photos/PhotoField';
import type { HeaderProps } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Facts } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { useKeptPhoto } from '@/hooks/photos/use-photos';
import { READING_FORM, useReadingDraft } from '@/hooks/readings/use-reading-draft';
import { useEstimate } from '@/hooks/readings/use-self-bill';
import { useWords } from '@/hooks/use-words';
import { showError } from '@/lib/toast';

import { DidYouMean, NotSent } from './ReadingNotices';

interface Props extends HeaderProps {
  customerNo: string;
  meter: Meter;
  value: number;
  onEstimate: (estimate: Estimate) => void;
}

/** The photo is optional, unless the reading is high: then it and a confirmation are needed. */
export function PhotoStep({ customerNo, meter, value, onEstimate, ...header }: Props) {
  const { t } = useWords();
  const { values, change } = useReadingDraft(customerNo);
  const hasPhoto = Boolean(useKeptPhoto(values.photo, customerNo));
  const ask = useEstimate(customerNo);
  const [hasTried, setTried] = useState(false);

  const { scm, isHigh } = judgeReading(meter, value);
  const suggestion = withoutRedDigits(meter, value);
  const unconfirmed = values.highConfirmed ? undefined : t('readings.pleaseConfirm');
  const noPhoto = hasPhoto ? undefined : t('readings.pleaseAddPhoto');
  const lacking = unconfirmed ?? noPhoto;

  const next = () => {
    setTried(true);
    // The field that says so may be scrolled out of sight.
    if (isHigh && lacking) return showError(lacking);
    ask.mutate(value, {
      // The server's average may be newer than the one on this phone.
      onSuccess: (estimate) =>
        estimate.isHigh && lacking ? showError(lacking) : onEstimate(estimate),
    });
  };

  return (
    <Screen
      {...header}
      footer={
        <SendButton label={t('readings.seeEstimate')} isBusy={ask.isPending} onPress={next} />
      }
    >
      <NotSent error={ask.error} />
      <Card>
        <Facts
          facts={[
            { label: t('readings.field'), value: String(value) },
            {
              label: t('bills.used'),
              value: t('common.scm', { amount: formatNumber(scm) }),
              isKey: true,
            },
          ]}
        />
        {suggestion !== null ? (
          <DidYouMean reading={suggestion} onAccept={(typed) => change({ typed })} />
        ) : (
          isHigh && (
            <Notice
              tone="orange"
              title={t('readings.high')}
              body={t('readings.highBody', {
                times: HIGH_USE_FACTOR,
                average: formatNumber(meter.averageScm, 1),
              })}
            />
          )
        )}
        {isHigh && (
          <Checkbox
            label={t('readings.confirmHigh', { reading: value })}
            value={values.highConfirmed}
            onChange={(highConfirmed) => change({ highConfirmed })}
            error={hasTried ? unconfirmed : undefined}
          />
        )}
      </Card>
      <Card>
        <PhotoField
          form={READING_FORM}
          customerNo={customerNo}
          label={isHigh ? t('readings.photo') : t('readings.photoOptional')}
          hint={t('readings.photoHint')}
          error={isHigh && hasTried ? noPhoto : undefined}
          isRequired={isHigh}
          value={values.photo}
          onChange={(photo) => change({ photo })}
        />
      </Card>
    </Screen>
  );
}
