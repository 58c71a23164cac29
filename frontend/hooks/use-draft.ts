import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { keepDrafts, saveDraft, useDrafts } from '@/stores/drafts';

const savedValues = (name: string) => useDrafts.getState().byName[name]?.values;

/** A form's values, kept on the phone until it is sent. A draft is never sent by itself. */
export function useDraft<Values extends object>(
  form: string,
  customerNo: string | null,
  blank: Values,
) {
  const name = `${form}/${customerNo ?? ''}`;
  const saved = useDrafts(({ byName }) => byName[name]);
  const [freshKey, setFreshKey] = useState(randomUUID);
  const idempotencyKey = saved?.idempotencyKey ?? freshKey;

  return {
    values: { ...blank, ...saved?.values },
    idempotencyKey,
    isSaved: saved !== undefined,
    change: (changes: Partial<Values>) =>
      saveDraft(name, { customerNo, idempotencyKey, values: { ...savedValues(name), ...changes } }),
    discard: () => {
      keepDrafts((_, other) => other !== name);
      setFreshKey(randomUUID());
    },
  };
}
