import { LONGEST_COMPLAINT, type ComplaintCategory } from '@neeljyot/domain/complaints';
import { complaintText } from '@neeljyot/domain/contracts/complaints';
import { countCharacters } from '@neeljyot/domain/contracts/fields';
import { formatNumber } from '@neeljyot/domain/numbers';

import { PhotoField } from '@/components/photos/PhotoField';
import type { HeaderProps } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { IconButton } from '@/components/ui/Button';
import { Card, RowsCard } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { LinkRow, Row } from '@/components/ui/Row';
import { CATEGORY_ICONS } from '@/constants/complaint-looks';
import { useStations } from '@/hooks/cng/use-stations';
import type { ComplaintForm } from '@/hooks/complaints/use-complaint-form';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWords } from '@/hooks/use-words';
import { describeError, hasCode } from '@/lib/api/errors';
import { useIsOffline } from '@/stores/connection';
import { confirm } from '@/stores/overlays';

import { LeakReminder } from './GasLeak';

function ChosenStation({ id, onPress }: { id: string | null; onPress: () => void }) {
  const { t } = useWords();
  const station = useStations().data?.find((each) => each.id === id);
  return (
    <LinkRow
      icon="location-outline"
      label={station?.name ?? t(id ? 'complaints.station.label' : 'complaints.station.question')}
      hint={t(id ? 'complaints.change' : 'complaints.station.optional')}
      onPress={onPress}
    />
  );
}

/** Why it has not gone. It stays after the toast has left. */
function NotSent({ error }: { error: Error | null }) {
  const { t } = useWords();
  if (useIsOffline() || hasCode(error, 'offline'))
    return <Notice tone="blue" icon="save-outline" body={t('complaints.draft.kept')} />;
  return error && <Notice tone="red" body={describeError(error)} />;
}

function DeleteDraft({ onDelete }: { onDelete: () => void }) {
  const { t } = useWords();
  const question = {
    title: t('complaints.draft.question'),
    body: t('complaints.draft.questionBody'),
    confirmLabel: t('complaints.draft.delete'),
    dismissLabel: t('complaints.draft.keep'),
    isDestructive: true,
  };
  return (
    <IconButton
      icon="trash-outline"
      label={t('complaints.draft.delete')}
      onPress={() => confirm(question, onDelete)}
    />
  );
}

interface Props extends HeaderProps {
  form: ComplaintForm;
  category: ComplaintCategory;
  onChange: (what: 'category' | 'station') => void;
}

export function DetailsStep({ form, category, onChange, ...header }: Props) {
  const { t } = useWords();
  const { draft, answers } = form;
  const { text, photo, stationId, start } = answers;
  const checked = useCheckedForm(complaintText, { text });

  // Nothing is cut off at the limit: the field says so at once, and the writer chooses what goes.
  const type = (typed: string) => {
    draft.change({ text: typed });
    if ([text, typed].some((each) => countCharacters(each) > LONGEST_COMPLAINT))
      void checked.form.trigger();
  };

  return (
    <Screen
      {...header}
      action={draft.holdsWork && !form.isSending && <DeleteDraft onDelete={form.abandon} />}
      footer={
        <SendButton
          label={t('complaints.send')}
          isBusy={form.isSending}
          onPress={() => checked.submit((words) => form.send(category, words.text))}
        />
      }
    >
      {category === 'gas_leak' && <LeakReminder />}
      <NotSent error={form.error} />
      <RowsCard>
        <LinkRow
          icon={CATEGORY_ICONS[category]}
          label={t(`complaints.category.${category}`)}
          hint={t('complaints.change')}
          onPress={() => onChange('category')}
        />
        {draft.customerNo === null && (
          <ChosenStation id={stationId} onPress={() => onChange('station')} />
        )}
        {start.about !== undefined && <Row label={t('complaints.about')} value={start.about} />}
      </RowsCard>
      <Card>
        <FormField
          control={checked.control}
          name="text"
          label={t('complaints.text')}
          hint={t('complaints.counter', {
            used: formatNumber(countCharacters(text)),
            most: formatNumber(LONGEST_COMPLAINT),
          })}
          multiline
          readOnly={form.isSending}
          onChangeText={type}
        />
      </Card>
      <Card>
        <PhotoField
          form={draft.name}
          customerNo={draft.customerNo}
          label={t('complaints.photo')}
          value={photo}
          onChange={(path) => draft.change({ photo: path })}
        />
      </Card>
    </Screen>
  );
}
