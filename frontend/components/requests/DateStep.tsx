import { requestNote } from '@neeljyot/domain/contracts/requests';
import { describeFieldError } from '@neeljyot/domain/field-errors';
import { LONGEST_REQUEST_NOTE } from '@neeljyot/domain/requests';

import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import type { RequestForm } from '@/hooks/requests/use-request-form';
import { useWords } from '@/hooks/use-words';

import { PreferredDateCard } from './PreferredDateCard';

export function DateStep({ title, form }: { title: string; form: RequestForm }) {
  const { t, language } = useWords();
  const { answers, change } = form;
  const fault = requestNote.safeParse(answers.note).error?.issues[0];
  return (
    <Screen
      title={title}
      step={{ number: 2, of: 3 }}
      onBack={() => change({ step: 'service' })}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={fault !== undefined}
          onPress={() => change({ step: 'review' })}
        />
      }
    >
      <PreferredDateCard
        value={answers.preferredDate}
        onChange={(preferredDate) => change({ preferredDate })}
      />
      <Card>
        <TextField
          multiline
          label={t('requests.note.label')}
          hint={t('requests.note.hint', { most: LONGEST_REQUEST_NOTE })}
          error={fault && describeFieldError(fault.message, language)}
          value={answers.note}
          onChangeText={(note) => change({ note })}
        />
      </Card>
    </Screen>
  );
}
