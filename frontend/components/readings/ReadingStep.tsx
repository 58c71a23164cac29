import type { Meter } from '@neeljyot/domain/contracts/readings';
import { describeFieldError } from '@neeljyot/domain/field-errors';
import { judgeReading, parseReading, withoutRedDigits } from '@neeljyot/domain/meter';
import { formatNumber } from '@neeljyot/domain/numbers';
import { useState } from 'react';

import type { HeaderProps } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useReadingDraft } from '@/hooks/readings/use-reading-draft';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';

import { MeterDrawing } from './MeterDrawing';
import { CarriedGas, DidYouMean, LowReading } from './ReadingNotices';

interface Props extends HeaderProps {
  customerNo: string;
  /** Which account's meter this is. */
  place: string;
  meter: Meter;
  onDone: () => void;
}

export function ReadingStep({ customerNo, place, meter, onDone, ...header }: Props) {
  const { t, language, dates } = useWords();
  const today = useToday();
  const { values, change } = useReadingDraft(customerNo);
  const [hasTried, setTried] = useState(false);

  const value = parseReading(values.typed);
  const verdict = value === null ? null : judgeReading(meter, value);
  const isUsable = verdict?.isLow === false;
  // On the way to 1220 one types 122, which is no mistake yet.
  const looksFinished = hasTried || String(value).length >= String(meter.lastReading).length;
  const isLow = verdict?.isLow === true && looksFinished;
  const suggestion = value === null ? null : withoutRedDigits(meter, value);

  const error = isLow
    ? t('readings.low', { reading: meter.lastReading })
    : value === null && hasTried
      ? describeFieldError('reading', language)
      : undefined;
  const type = (typed: string) => {
    setTried(false);
    change({ typed, typedOn: today, highConfirmed: false });
  };
  const next = () => (isUsable ? onDone() : setTried(true));

  return (
    <Screen {...header} footer={<Button label={t('common.continue')} onPress={next} />}>
      {value !== null && values.typedOn !== null && values.typedOn < today && (
        <Notice tone="blue" body={t('readings.oldDraft', { date: dates.date(values.typedOn) })} />
      )}
      <Card caption={place}>
        <MeterDrawing
          black={suggestion ?? value ?? meter.lastReading}
          red={redDigits(value, suggestion)}
        />
        <TextField
          isLarge
          label={t('readings.field')}
          value={values.typed}
          onChangeText={type}
          onSubmitEditing={next}
          error={error}
          keyboardType="number-pad"
          maxLength={20}
        />
        {suggestion !== null && <DidYouMean reading={suggestion} onAccept={type} />}
        <Facts
          facts={[
            {
              label: meter.lastReadOn
                ? t('readings.lastOn', { date: dates.day(meter.lastReadOn) })
                : t('readings.last'),
              value: String(meter.lastReading),
            },
            {
              label: t('bills.used'),
              value: isUsable ? t('common.scm', { amount: formatNumber(verdict.scm) }) : '–',
              isKey: true,
            },
          ]}
        />
      </Card>
      <CarriedGas meter={meter} />
      {isLow ? (
        <LowReading customerNo={customerNo} />
      ) : (
        <Notice tone="grey" icon="receipt-outline" body={t('readings.whatFollows')} />
      )}
    </Screen>
  );
}

/** The typed digits that the suggestion leaves out. */
const redDigits = (value: number | null, suggestion: number | null) =>
  suggestion === null ? undefined : String(value).slice(String(suggestion).length);
