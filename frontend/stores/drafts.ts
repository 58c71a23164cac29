import * as z from 'zod';

import { savedStore } from './saved-store';

const savedDraft = z.object({
  /** The account that it is about, so that it can go when the account does. */
  customerNo: z.string().nullable(),
  /** Made once, and sent with every try: a try that timed out may have arrived. */
  idempotencyKey: z.string(),
  values: z.custom<object>((values) => typeof values === 'object'),
});
type Draft = z.output<typeof savedDraft>;

export const useDrafts = savedStore('drafts', {
  byName: z.record(z.string(), savedDraft).catch({}),
});

export function saveDraft(name: string, draft: Draft) {
  useDrafts.setState(({ byName }) => ({ byName: { ...byName, [name]: draft } }));
}

export function keepDrafts(keep: (draft: Draft, name: string) => boolean) {
  const kept = Object.entries(useDrafts.getState().byName).filter(([name, draft]) =>
    keep(draft, name),
  );
  useDrafts.setState({ byName: Object.fromEntries(kept) });
}
