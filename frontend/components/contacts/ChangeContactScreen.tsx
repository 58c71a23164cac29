import { formatContact } from '@neeljyot/domain/contact';
import { email, mobile } from '@neeljyot/domain/contracts/fields';
import type { ContactKind } from '@neeljyot/domain/contracts/people';
import { useState } from 'react';
import * as z from 'zod';

import { CodeScreen } from '@/components/auth/CodeScreen';
import { Screen } from '@/components/shell/Screen';
import { SendButton } from '@/components/shell/SendButton';
import { Card, RowsCard } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useMe } from '@/hooks/auth/use-me';
import { useChangeContact, useContactKind } from '@/hooks/contacts/use-contacts';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useDraft } from '@/hooks/use-draft';
import { useWords } from '@/hooks/use-words';

const FORMS = { mobile: z.object({ value: mobile }), email: z.object({ value: email }) };

const KEYBOARDS = {
  mobile: { keyboardType: 'phone-pad', autoComplete: 'tel' },
  email: { keyboardType: 'email-address', autoComplete: 'email' },
} as const;

interface Props {
  /** Without one, it changes the user's own sign-in. */
  customerNo?: string;
  present: Record<ContactKind, string | null> | undefined;
}

export function ChangeContactScreen({ customerNo, present }: Props) {
  const { t } = useWords();
  const kind = useContactKind();
  const oldValue = present?.[kind];
  const oldSignIn = useMe().data?.[kind];
  const [alsoSignIn, setAlsoSignIn] = useState(false);
  const draft = useDraft(`new-${kind}`, customerNo ?? null, { value: '' });
  const { control, submit, refuseAt } = useCheckedForm(FORMS[kind], draft.values);
  const { request, awaited } = useChangeContact({
    kind,
    customerNo,
    alsoSignIn,
    onSaved: draft.discard,
    onTaken: refuseAt('value'),
  });

  const title = t(`contacts.kind.${kind}.${oldValue === null ? 'add' : 'change'}`);
  if (awaited) {
    const explanation = t('auth.sentTo', { target: formatContact(awaited.details) });
    return <CodeScreen title={title} explanation={explanation} awaited={awaited} />;
  }

  const send = () => submit(({ value }) => request.mutate(value, { onError: refuseAt('value') }));
  return (
    <Screen
      title={title}
      step={{ number: 1, of: 2 }}
      footer={<SendButton label={t('auth.sendCode')} isBusy={request.isPending} onPress={send} />}
    >
      {oldValue ? (
        <RowsCard>
          <Row label={t('contacts.present')} value={formatContact(oldValue)} />
        </RowsCard>
      ) : null}
      <Card>
        <FormField
          control={control}
          name="value"
          label={t(`contacts.kind.${kind}.new`)}
          hint={t('auth.contactHint')}
          {...KEYBOARDS[kind]}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(value) => draft.change({ value })}
          onSubmitEditing={send}
        />
        {customerNo !== undefined && (
          <Checkbox label={t('contacts.alsoSignIn')} value={alsoSignIn} onChange={setAlsoSignIn} />
        )}
      </Card>
      {oldSignIn && (alsoSignIn || !customerNo) ? (
        <Notice tone="orange" body={t('contacts.signInMoves', { old: formatContact(oldSignIn) })} />
      ) : null}
      {!alsoSignIn && (
        <Notice
          tone="grey"
          body={customerNo ? t('contacts.accountOnly') : t('contacts.signInOnly')}
        />
      )}
    </Screen>
  );
}
