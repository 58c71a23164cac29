import * as z from 'zod';
import { create } from 'zustand';

import { savedStore } from './saved-store';

/** Payments started on this phone whose end the payer has not yet seen. */
export const useOpenPayments = savedStore('open-payments', { ids: z.array(z.string()).catch([]) });

const without = (id: string) => useOpenPayments.getState().ids.filter((other) => other !== id);

/** Resolves once the id is on disk, so the system can kill the app at any later moment. */
export async function rememberPayment(id: string): Promise<void> {
  await useOpenPayments.setState({ ids: [id, ...without(id)] });
}

export function forgetPayment(id: string): void {
  useOpenPayments.setState({ ids: without(id) });
}

/** The payment whose page is open in the browser just now. */
export const usePaymentPage = create<{ openFor: string | null }>(() => ({ openFor: null }));

export const markPageOpen = (openFor: string | null) => usePaymentPage.setState({ openFor });

const shownResults = new Set<string>();

/** Notes that a payment's result is in the stack of screens. Returns the way to undo that. */
export function noteResultShown(id: string): () => void {
  shownResults.add(id);
  return () => shownResults.delete(id);
}

export const isResultShown = (id: string) => shownResults.has(id);
