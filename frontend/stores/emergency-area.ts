import { create } from 'zustand';

import { usePreferences } from './preferences';

interface AreaClues {
  /** The customer number of the account on screen, or last opened. */
  openAccount: string | null;
  /** It lapses at a restart, so that one look at another town cannot mislead in a later emergency. */
  justChosen: string | null;
}

export const useAreaClues = create<AreaClues>(() => ({ openAccount: null, justChosen: null }));

export function chooseArea(code: string): void {
  useAreaClues.setState({ justChosen: code });
  usePreferences.setState({ emergencyAreaCode: code });
}

export const noteOpenAccount = (openAccount: string) =>
  useAreaClues.setState({ openAccount, justChosen: null });
