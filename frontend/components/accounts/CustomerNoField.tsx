import type { Control, FieldValues, Path } from 'react-hook-form';

import { FormField } from '@/components/ui/FormField';
import { useWords } from '@/hooks/use-words';

interface Props<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  name: Path<Typed>;
  onSubmitEditing: () => void;
}

export function CustomerNoField<Typed extends FieldValues, Parsed>(props: Props<Typed, Parsed>) {
  const { t } = useWords();
  return (
    <FormField
      {...props}
      label={t('common.customerNo')}
      hint={t('accounts.customerNoHint')}
      keyboardType="number-pad"
      autoComplete="off"
    />
  );
}
