import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type * as z from 'zod';

import { isRefusal } from '@/lib/api/errors';

/** A form that is checked by the same schema as the route that it is sent to. */
export function useCheckedForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
) {
  const form = useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
  return {
    form,
    control: form.control,
    submit: (send: (values: Parsed) => void) => void form.handleSubmit((values) => send(values))(),
    /** Puts the server's refusal beside the field that it names, or else beside `field`. */
    refuseAt: (field: Path<Typed>) => (error: unknown) => {
      if (!isRefusal(error)) return;
      const named = error.body.field ?? '';
      const at = named in form.getValues() ? (named as Path<Typed>) : field;
      form.setError(at, { type: 'server', message: error.message });
    },
  };
}
