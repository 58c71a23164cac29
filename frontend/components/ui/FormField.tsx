import { describeFieldError } from '@neeljyot/domain/field-errors';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { useWords } from '@/hooks/use-words';

import { TextField, type TextFieldProps } from './TextField';

interface Binding<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  name: Path<Typed>;
}

/** Joins any input to a `useCheckedForm`, with its error in the reader's language. */
export function useFormField<Typed extends FieldValues, Parsed>(binding: Binding<Typed, Parsed>) {
  const { language } = useWords();
  const {
    field,
    fieldState: { error },
  } = useController(binding);
  const message =
    error?.type === 'server' ? error.message : error && describeFieldError(error.message, language);
  return { ...field, error: message };
}

export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Binding<Typed, Parsed> & TextFieldProps) {
  const { ref, value, error, onBlur, onChange } = useFormField({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={error}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        props.onChangeText?.(text);
      }}
    />
  );
}
