import { applyForConnection } from '@neeljyot/domain/contracts/connections';
import { SEGMENTS } from '@neeljyot/domain/vocabulary';

import type { HeaderProps } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { SelectField } from '@/components/ui/SelectField';
import { useApplicationDraft, type Details } from '@/hooks/connections/use-application-form';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWords } from '@/hooks/use-words';

interface Props extends HeaderProps {
  onDone: (clean: Partial<Details>) => void;
}

const applicant = applyForConnection.body.pick({ name: true, mobile: true });
const premises = applyForConnection.body.pick({ address: true, pincode: true });

export function ApplicantStep({ onDone, ...header }: Props) {
  const { t } = useWords();
  const { values, change } = useApplicationDraft();
  const { form, control, submit } = useCheckedForm(applicant, values);
  const next = () => submit(onDone);

  return (
    <Screen {...header} footer={<Button label={t('common.continue')} onPress={next} />}>
      <Card caption={t('connections.applicant')}>
        <FormField
          control={control}
          name="name"
          label={t('connections.name')}
          hint={t('connections.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('mobile')}
          onChangeText={(name) => change({ name })}
        />
        <FormField
          control={control}
          name="mobile"
          label={t('connections.mobile')}
          hint={t('connections.mobileHint')}
          autoComplete="tel"
          keyboardType="phone-pad"
          onSubmitEditing={next}
          onChangeText={(mobile) => change({ mobile })}
        />
      </Card>
    </Screen>
  );
}

export function PremisesStep({ onDone, ...header }: Props) {
  const { t } = useWords();
  const { values, change } = useApplicationDraft();
  const { control, submit } = useCheckedForm(premises, values);
  const next = () => submit(onDone);

  return (
    <Screen {...header} footer={<Button label={t('common.continue')} onPress={next} />}>
      <Card caption={t('connections.premises')}>
        <SelectField
          label={t('connections.segment')}
          hint={t(`connections.segmentHint.${values.segment}`)}
          options={SEGMENTS.map((value) => ({ value, label: t(`common.segment.${value}`) }))}
          value={values.segment}
          onChange={(segment) => change({ segment })}
        />
        <FormField
          control={control}
          name="address"
          label={t('connections.address')}
          hint={t('connections.addressHint')}
          autoComplete="street-address"
          autoCapitalize="words"
          multiline
          onChangeText={(address) => change({ address })}
        />
        <FormField
          control={control}
          name="pincode"
          label={t('connections.pincode')}
          autoComplete="postal-code"
          keyboardType="number-pad"
          onSubmitEditing={next}
          onChangeText={(pincode) => change({ pincode })}
        />
      </Card>
    </Screen>
  );
}
