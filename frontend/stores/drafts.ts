import { savedStore } from './saved-store';

export interface Draft {
  /** The account that it is about, so that it can go when the account does. */
  customerNo: string | null;
  /** Made once, and sent with every try: a try that timed out may have arrived. */
  idempotencyKey: string;
  values: object;
}

export const useDrafts = savedStore<{ byName: Record<string, Draft> }>('drafts', { byName: {} });

export function saveDraft(name: string, draft: Draft) {
  useDrafts.setState(({ byName }) => ({ byName: { ...byName, [name]: draft } }));
}

export function keepDrafts(keep: (draft: Draft, name: string) => boolean) {
  const kept = Object.entries(useDrafts.getState().byName).filter(([name, draft]) =>
    keep(draft, name),
  );
  useDrafts.setState({ byName: Object.fromEntries(kept) });
}
