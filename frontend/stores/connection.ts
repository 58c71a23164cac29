import { create } from 'zustand';

interface Connection {
  hasNetwork: boolean;
  serverAnswers: boolean;
}

export const useConnection = create<Connection>(() => ({ hasNetwork: true, serverAnswers: true }));

export const isOffline = ({ hasNetwork, serverAnswers }: Connection) =>
  !hasNetwork || !serverAnswers;

export const useIsOffline = () => useConnection(isOffline);
